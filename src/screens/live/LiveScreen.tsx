import { useTranslation } from 'react-i18next';

import { ClubHeader } from '../../components/ClubHeader';
import { Screen } from '../../components/Screen';

export function LiveScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ClubHeader title={t('common.tabs.Live')} />
    </Screen>
  );
}
