import { useTranslation } from 'react-i18next';

import { ClubHeader } from '../../components/ClubHeader';
import { MembershipGate } from '../../components/MembershipGate';
import { Screen } from '../../components/Screen';
import { useSelectedMembership } from '../../lib/queries/memberships';
import { NewsFeed } from './NewsFeed';

export function NewsScreen() {
  const { t } = useTranslation();
  const membership = useSelectedMembership();
  return (
    <Screen>
      <ClubHeader title={t('common.tabs.News')} />
      <MembershipGate membership={membership}>
        {({ clubId }) => <NewsFeed clubId={clubId} />}
      </MembershipGate>
    </Screen>
  );
}
