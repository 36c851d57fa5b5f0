import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { StatusBanner } from '../../components/StatusBanner';
import { StateMessage } from '../../components/ui';
import type { Membership } from '../../lib/api/types';
import { getPaginationState } from '../../lib/queries/queryState';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';
import { MutedBar } from './MutedBar';
import { ThreadSkeleton } from './skeletons';
import { useConversation } from './useConversation';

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
            pagination={getPaginationState(query)}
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
