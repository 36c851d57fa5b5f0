import { useEffect } from 'react';

import { useAnnouncement } from '../../components/ui';
import { useIsVisible } from '../../components/useIsVisible';
import type { Membership } from '../../lib/api/types';
import { getMessagesKey, useMessages } from '../../lib/queries/messages';
import { dropOlderPages, getItems } from '../../lib/queries/pagination';
import { useMarkRead } from '../../lib/queries/readMarks';
import { useQueueEntries, useSession } from '../../lib/session/sessionContext';
import { applyPendingMessages } from '../../lib/write-queue/applyPending';

/** Returns the stored and the queued messages, newest first, and marks the club's as read. */
export function useConversation(membership: Membership) {
  const { clubId, threadId } = membership;
  const { queryClient } = useSession();
  const query = useMessages(membership);
  const messages = applyPendingMessages(threadId, getItems(query.data), useQueueEntries());

  const isVisible = useIsVisible();
  const lastReply = messages.find(({ sender }) => sender === 'club');
  const unreadReply = isVisible && lastReply?.readAt === null ? lastReply : null;
  useMarkRead(threadId, unreadReply?.id ?? null);
  useAnnouncement(unreadReply?.body);

  useEffect(() => () => dropOlderPages(queryClient, getMessagesKey(clubId)), [queryClient, clubId]);

  return { query, messages };
}
