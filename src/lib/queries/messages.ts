import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import type { Me, Membership, Message, Page, Thread } from '../api/types';
import { useSession } from '../session/sessionContext';
import { cursorPagination, getItems } from './pagination';
import { patchQuery, refreshQueries } from './queryClient';
import { queryKeys } from './queryKeys';

type MessagePages = InfiniteData<Page<Message>>;

export function getMessagesKey(clubId: string) {
  return queryKeys.club(clubId, 'threads');
}

export function getMessagesOptions(api: ApiClient, { clubId, threadId }: Membership) {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: getMessagesKey(clubId),
    queryFn: ({ pageParam, signal }) =>
      api.get('/threads/{id}/messages', { id: threadId, query: { cursor: pageParam }, signal }),
  });
}

/** The thread's messages, newest first. */
export function useMessages(membership: Membership) {
  return useInfiniteQuery(getMessagesOptions(useSession().api, membership));
}

/** The socket and a write's response can both deliver one message, and in either order. */
function insertMessage(data: MessagePages, message: Message): MessagePages {
  const [firstPage, ...olderPages] = data.pages;
  if (!firstPage || getItems(data).some(({ id }) => id === message.id)) return data;

  const newerMessages = firstPage.items.filter(({ sentAt }) => sentAt > message.sentAt);
  const olderMessages = firstPage.items.slice(newerMessages.length);
  const belongsToOlderPage = olderMessages.length === 0 && firstPage.nextCursor !== null;
  if (belongsToOlderPage) return data;

  const items = [...newerMessages, message, ...olderMessages];
  return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
}

function updateLastMessage(thread: Thread, message: Message): Thread {
  const isNewest = !thread.lastMessage || thread.lastMessage.sentAt <= message.sentAt;
  return thread.id === message.threadId && isNewest ? { ...thread, lastMessage: message } : thread;
}

/** Adds a message that the server has stored to its thread, and refetches the unread counts. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  const membership = queryClient
    .getQueryData<Me>(queryKeys.me)
    ?.memberships.find(({ threadId }) => threadId === message.threadId);
  if (!membership) return;

  patchQuery<MessagePages>(queryClient, getMessagesKey(membership.clubId), (data) =>
    insertMessage(data, message),
  );
  queryClient.setQueryData<Thread[]>(queryKeys.threads, (threads) =>
    threads?.map((thread) => updateLastMessage(thread, message)),
  );
  void refreshQueries(queryClient, queryKeys.threads);
}
