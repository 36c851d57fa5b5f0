import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusBanner } from '../../components/StatusBanner';
import { StateMessage } from '../../components/ui';
import type { Membership } from '../../lib/api/types';
import type { PaginationState, QueryState } from '../../lib/queries/queryState';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';
import { MutedBar } from './MutedBar';
import { ThreadSkeleton } from './skeletons';
import { useConversation } from './useConversation';

/** Presents a history that has not loaded as the page before the queued messages. */
function getFirstPageState({ isFetching, error, refetch }: QueryState<unknown>): PaginationState {
  return {
    hasNextPage: true,
    isFetching,
    isFetchingNextPage: isFetching,
    isFetchNextPageError: error !== null,
    fetchNextPage: refetch,
  };
}

export function Conversation({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const { club, threadId, messagesMuted } = membership;
  const { query, messages } = useConversation(membership);
  const listRef = useRef<MessageListHandle>(null);

  return (
    <>
      {messages.length > 0 ? (
        <>
          <StatusBanner query={query} />
          <MessageList
            ref={listRef}
            clubName={club.name}
            messages={messages}
            pagination={query.data ? query : getFirstPageState(query)}
          />
        </>
      ) : (
        <QueryContent query={query} skeleton={<ThreadSkeleton />}>
          {() => (
            <ScrollContent onRefresh={query.refetch}>
              <StateMessage
                icon="chatbubbles-outline"
                title={t('messages.emptyTitle')}
                message={t(messagesMuted ? 'messages.emptyMutedMessage' : 'messages.emptyMessage', {
                  club: club.name,
                })}
              />
            </ScrollContent>
          )}
        </QueryContent>
      )}
      {messagesMuted ? (
        <MutedBar membership={membership} />
      ) : (
        <Composer threadId={threadId} onSent={() => listRef.current?.scrollToLatest()} />
      )}
    </>
  );
}
