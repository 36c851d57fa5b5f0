import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSelectClub } from '../lib/queries/memberships';
import { Button } from './ui';

/** Selects the club and goes to its schedule. */
export function OpenClubButton({ clubId, onOpen }: { clubId: string; onOpen?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectClub = useSelectClub();

  function openClub() {
    onOpen?.();
    selectClub(clubId);
    navigation.navigate('Home', { screen: 'Schedule' }, { pop: true });
  }

  return <Button label={t('account.club.open')} onPress={openClub} />;
}
