import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipGate } from '../../components/MembershipGate';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusBanner } from '../../components/StatusBanner';
import { StateMessage } from '../../components/ui';
import type { Membership } from '../../lib/api/types';
import { useMeQuery } from '../../lib/queries/me';

interface Props {
  membership: Membership | null;
  children: (clubId: string) => ReactNode;
}

/** Shows results only to an active member of a club that publishes them. */
export function RankingsGate({ membership, children }: Props) {
  return (
    <MembershipGate membership={membership}>
      {({ club }) =>
        club.publishesRankings ? children(club.id) : <NotPublishedMessage clubName={club.name} />
      }
    </MembershipGate>
  );
}

function NotPublishedMessage({ clubName }: { clubName: string }) {
  const { t } = useTranslation();
  const meQuery = useMeQuery();
  return (
    <>
      <StatusBanner query={meQuery} />
      <ScrollContent onRefresh={meQuery.refetch}>
        <StateMessage
          icon="eye-off-outline"
          tone="neutral"
          title={t('errors.codes.rankings_not_published')}
          message={t('results.notPublishedMessage', { club: clubName })}
        />
      </ScrollContent>
    </>
  );
}
