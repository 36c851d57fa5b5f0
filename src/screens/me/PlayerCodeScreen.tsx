import { useTranslation } from 'react-i18next';

import { ClubHeader } from '../../components/ClubHeader';
import { Screen } from '../../components/Screen';

export function PlayerCodeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ClubHeader title={t('common.playerCode')} />
    </Screen>
  );
}
