import { useMutation, useQuery } from '@tanstack/react-query';

import type { Membership, Schemas } from '../api/types';
import { useLocalState, useSession } from '../session/sessionContext';
import { storeMembership } from './memberships';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

/** The API's largest page. A member has one thread per club. */
const MAX_THREAD_COUNT = 200;

/** The threads of the active memberships. One with an unsent read mark has no unread messages. */
export function useThreads() {
  const { api } = useSession();
  const unsentReadMarks = useLocalState((state) => state.unsentReadMarks);
  return useQuery({
    queryKey: queryKeys.threads,
    queryFn: async ({ signal }) =>
      (await api.get('/threads', { query: { limit: MAX_THREAD_COUNT }, signal })).items,
    select: (threads) =>
      threads.map((thread) =>
        thread.id in unsentReadMarks ? { ...thread, unreadCount: 0 } : thread,
      ),
  });
}

export function useUnreadCount(): number {
  return useThreads().data?.reduce((sum, { unreadCount }) => sum + unreadCount, 0) ?? 0;
}

export function useSetMessagesMuted({ id }: Membership) {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (messagesMuted: boolean) =>
      api.patch('/memberships/{id}', { id, body: { messagesMuted } }),
    onSuccess: (membership) => storeMembership(queryClient, membership),
  });
}

export function useReportThread() {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (body: Schemas['ReportInput']) => api.post('/reports', { body }),
    onSuccess: () => void refreshQueries(queryClient, queryKeys.threads),
  });
}
