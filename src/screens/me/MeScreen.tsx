import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StatusBanner } from '../../components/StatusBanner';
import { ListGroup, ListRow, SectionLabel } from '../../components/ui';
import { useMeQuery } from '../../lib/queries/me';
import { AccountActions } from './AccountActions';
import { MeLayout } from './MeLayout';
import { MyClubs } from './MyClubs';
import { PushPermissionBanner } from './notifications/PushPermissionBanner';
import { PlayerCodeCard } from './PlayerCodeCard';

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meQuery = useMeQuery();

  return (
    <MeLayout onRefresh={meQuery.refetch}>
      <PlayerCodeCard />
      <StatusBanner query={meQuery} isRounded />
      <PushPermissionBanner />
      <SectionLabel label={t('account.myClubs')} />
      <MyClubs />
      <ListGroup>
        <ListRow
          icon="trophy-outline"
          title={t('account.results')}
          onPress={() => navigation.navigate('Results')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('account.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="language-outline"
          title={t('account.preferences.title')}
          onPress={() => navigation.navigate('Preferences')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('account.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <SectionLabel label={t('account.accountSection')} />
      <AccountActions />
    </MeLayout>
  );
}
