import { useMutation, type QueryClient } from '@tanstack/react-query';

import type { Membership } from '../api/types';
import { useLocalState, useSession } from '../session/sessionContext';
import { updateCachedMe, useMe } from './me';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

/** Returns the membership that the club switcher has selected, or null when there is none. */
export function useSelectedMembership(): Membership | null {
  const { memberships } = useMe();
  const selectedClubId = useLocalState((state) => state.selectedClubId);
  return (
    memberships.find(({ clubId }) => clubId === selectedClubId) ??
    memberships.find(({ status }) => status === 'active') ??
    memberships[0] ??
    null
  );
}

export function useMembership(clubId: string): Membership | null {
  return useMe().memberships.find((membership) => membership.clubId === clubId) ?? null;
}

export function useSelectClub(): (clubId: string) => void {
  const { localState } = useSession();
  return (selectedClubId) => localState.setState({ selectedClubId });
}

export function storeMembership(queryClient: QueryClient, membership: Membership): void {
  updateCachedMe(queryClient, (me) => ({
    ...me,
    memberships: me.memberships.some(({ id }) => id === membership.id)
      ? me.memberships.map((other) => (other.id === membership.id ? membership : other))
      : [...me.memberships, membership],
  }));
}

export function useJoinClub() {
  const { api, queryClient } = useSession();
  const selectClub = useSelectClub();
  return useMutation({
    mutationFn: (code: string) => api.post('/memberships/join', { body: { code } }),
    onSuccess: (membership) => {
      storeMembership(queryClient, membership);
      selectClub(membership.clubId);
    },
  });
}

export function useLeaveClub(membership: Membership) {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () => api.delete('/memberships/{id}', { id: membership.id }),
    onSuccess: () => {
      updateCachedMe(queryClient, (me) => ({
        ...me,
        memberships: me.memberships.filter(({ id }) => id !== membership.id),
      }));
      void refreshQueries(queryClient, queryKeys.threads);
    },
  });
}
