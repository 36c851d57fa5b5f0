import { useEffect } from 'react';

import { ApiError } from '../api/apiError';
import type { MemberSession } from '../session/memberSession';
import { useIsOffline, useLocalState, useSession } from '../session/sessionContext';
import { refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

/** Records that the member has read the thread up to `messageId`, unless that is null. */
export function useMarkRead(threadId: string, messageId: string | null): void {
  const { localState } = useSession();
  useEffect(() => {
    if (messageId === null) return;
    localState.setState(({ unsentReadMarks }) => ({
      unsentReadMarks: { ...unsentReadMarks, [threadId]: messageId },
    }));
  }, [localState, threadId, messageId]);
}

/** Keeps the mark only when no response arrives. After a refusal, the thread is unread again. */
async function sendReadMark(session: MemberSession, threadId: string, messageId: string) {
  const { api, queryClient, localState } = session;
  try {
    await api.put('/threads/{id}/read', { id: threadId, body: { messageId } });
  } catch (error) {
    if (error instanceof ApiError && (error.status === null || error.status === 401)) return;
  }
  await refreshQueries(queryClient, queryKeys.threads);
  const { [threadId]: latestMessageId, ...unsentReadMarks } = localState.getState().unsentReadMarks;
  if (latestMessageId === messageId) localState.setState({ unsentReadMarks });
}

/** Sends the read marks whenever the app is online, including those that were made offline. */
export function useSendReadMarks(): void {
  const session = useSession();
  const unsentReadMarks = useLocalState((state) => state.unsentReadMarks);
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return;
    for (const [threadId, messageId] of Object.entries(unsentReadMarks)) {
      void sendReadMark(session, threadId, messageId);
    }
  }, [session, unsentReadMarks, isOffline]);
}
