import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../adapters/types';
import type { Me, Thread } from '../api/types';
import { patchQuery } from './queryClient';
import { queryKeys, type ClubQueryKey } from './queryKeys';

function canAccess(me: Me, [, clubId, resource]: ClubQueryKey): boolean {
  const membership = me.memberships.find((candidate) => candidate.clubId === clubId);
  if (membership?.status !== 'active') return false;
  return resource !== 'results' || membership.club.publishesRankings;
}

/** The thread list spans all clubs, and holds each one's last message. */
function removeInaccessibleThreads(queryClient: QueryClient, me: Me): void {
  const isAccessible = ({ clubId }: Thread) => canAccess(me, queryKeys.club(clubId, 'threads'));
  if (queryClient.getQueryData<Thread[]>(queryKeys.threads)?.every(isAccessible) ?? true) return;
  patchQuery<Thread[]>(queryClient, queryKeys.threads, (threads) => threads.filter(isAccessible));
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
    removeInaccessibleThreads(queryClient, me);
  });
}
