import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Membership } from '../api/types';
import type { MemberSession } from '../session/memberSession';
import { useSession } from '../session/sessionContext';
import { useMe } from './me';
import { getMessagesOptions } from './messages';
import { getNewsOptions } from './news';
import { getPlacementsOptions, getRankingsOptions } from './results';
import { getEventListOptions } from './schedule';

function prefetchClub({ api, queryClient }: MemberSession, membership: Membership): void {
  const { clubId, club } = membership;
  void queryClient.prefetchInfiniteQuery(
    getEventListOptions(api, clubId, 'tournament', 'upcoming'),
  );
  void queryClient.prefetchInfiniteQuery(getEventListOptions(api, clubId, 'cash', 'upcoming'));
  void queryClient.prefetchInfiniteQuery(getNewsOptions(api, clubId));
  void queryClient.prefetchInfiniteQuery(getMessagesOptions(api, membership));
  if (club.publishesRankings) {
    void queryClient.prefetchInfiniteQuery(getPlacementsOptions(api, clubId));
    void queryClient.prefetchInfiniteQuery(getRankingsOptions(api, { clubId, season: null }));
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
      if (membership.status === 'active') prefetchClub(session, membership);
    }
  }, [session, memberships, isConnected]);
}
