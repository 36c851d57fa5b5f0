import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../adapters/types';
import type { Me } from '../api/types';
import { queryKeys, type ClubQueryKey } from './queryKeys';

function canAccess(me: Me, [, clubId, resource]: ClubQueryKey): boolean {
  const membership = me.memberships.find((candidate) => candidate.clubId === clubId);
  if (membership?.status !== 'active') return false;
  return resource !== 'results' || membership.club.publishesRankings;
}

/** Removes a club's cached content whenever `GET /me` shows that the member has lost access to it. */
export function watchClubAccess(queryClient: QueryClient): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || !matchQuery({ queryKey: queryKeys.me }, event.query as Query)) return;
    const me = event.query.state.data as Me;
    queryClient.removeQueries({
      queryKey: queryKeys.allClubContent,
      predicate: ({ queryKey }) => !canAccess(me, queryKey as ClubQueryKey),
    });
  });
}
