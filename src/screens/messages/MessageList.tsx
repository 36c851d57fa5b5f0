import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { loadNextPage, PageLoader } from '../../components/PageLoader';
import { Chip, IconButton } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { PaginationState } from '../../lib/queries/queryState';
import type { ThreadMessage } from '../../lib/write-queue/applyPending';
import { spacing } from '../../theme';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';

/** Up to this scroll offset the list follows new messages. Beyond it, it keeps its position. */
const MAX_FOLLOW_OFFSET = 120;

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface Props {
  ref: Ref<MessageListHandle>;
  clubName: string;
  /** Newest first. */
  messages: ThreadMessage[];
  pagination: PaginationState;
}

/** The list is inverted, so the latest message stays above the composer as the keyboard opens. */
export function MessageList({ ref, clubName, messages, pagination }: Props) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<ThreadMessage>>(null);
  const [isAtLatest, setIsAtLatest] = useState(true);

  function scrollToLatest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  function renderMessage({ item: message, index }: { item: ThreadMessage; index: number }) {
    const previousMessage = messages[index + 1];
    const startsDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt);
    const continuesGroup = !startsDay && previousMessage.sender === message.sender;
    return (
      <View style={continuesGroup ? styles.groupedRow : styles.row}>
        {startsDay && (
          <View accessible role="heading" style={styles.dayLabel}>
            <Chip label={formatDay(message.sentAt)} />
          </View>
        )}
        <MessageBubble message={message} clubName={clubName} />
        {message.entry?.status === 'failed' && (
          <FailedMessageActions key={message.entry.id} entry={message.entry} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        inverted
        data={messages}
        keyExtractor={(message) => message.id}
        getItemType={(message) => message.sender}
        renderItem={renderMessage}
        ListFooterComponent={<PageLoader pagination={pagination} />}
        maintainVisibleContentPosition={{ disabled: isAtLatest }}
        onScroll={({ nativeEvent }) =>
          setIsAtLatest(nativeEvent.contentOffset.y <= MAX_FOLLOW_OFFSET)
        }
        onEndReached={() => loadNextPage(pagination)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Android draws the indicator of an inverted list on the left edge.
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {!isAtLatest && (
        <View style={styles.latestButton}>
          <IconButton
            variant="floating"
            icon="chevron-down"
            label={t('messages.showLatest')}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  row: { paddingTop: 10 },
  groupedRow: { paddingTop: spacing.xs },
  dayLabel: { alignSelf: 'center', marginTop: 6, marginBottom: spacing.md },
  latestButton: { position: 'absolute', right: spacing.xl, bottom: spacing.md },
});
