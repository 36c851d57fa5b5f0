import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Membership } from '../api/types';
import type { MemberSession } from '../session/memberSession';
import { useSession } from '../session/sessionContext';
import { useMe } from './me';
import { getMessagesOptions } from './messages';
import { getNewsOptions } from './news';
import type { ClubResource } from './queryKeys';
import { getPlacementsOptions, getRankingsOptions } from './results';
import { getEventListOptions } from './schedule';

const CLUB_RESOURCES: ClubResource[] = ['schedule', 'news', 'threads', 'results'];

/** Fetches the part of `resource` that must open offline, unless it is cached and fresh. */
export function prefetchClubResource(
  { api, queryClient }: MemberSession,
  membership: Membership,
  resource: ClubResource,
): void {
  const { clubId, club, status } = membership;
  if (status !== 'active') return;

  switch (resource) {
    case 'schedule':
      for (const eventType of ['tournament', 'cash'] as const) {
        void queryClient.prefetchInfiniteQuery(
          getEventListOptions(api, clubId, eventType, 'upcoming'),
        );
      }
      break;
    case 'news':
      void queryClient.prefetchInfiniteQuery(getNewsOptions(api, clubId));
      break;
    case 'threads':
      void queryClient.prefetchInfiniteQuery(getMessagesOptions(api, membership));
      break;
    case 'results':
      if (!club.publishesRankings) break;
      void queryClient.prefetchInfiniteQuery(getPlacementsOptions(api, clubId));
      void queryClient.prefetchInfiniteQuery(getRankingsOptions(api, { clubId, season: null }));
      break;
  }
}

/**
 * Caches every active club's content whenever the app connects, so that a screen that the member
 * has not opened is still there at a venue with no signal.
 */
export function usePrefetchClubContent(): void {
  const session = useSession();
  const { memberships } = useMe();
  const isConnected = useStore(session.socket.store, (state) => state.isConnected);

  useEffect(() => {
    if (!isConnected) return;
    for (const membership of memberships) {
      for (const resource of CLUB_RESOURCES) prefetchClubResource(session, membership, resource);
    }
  }, [session, memberships, isConnected]);
}
