import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, SectionLabel, Text } from '../../components/ui';
import { useMe } from '../../lib/queries/me';
import { useQueueEntries } from '../../lib/session/sessionContext';
import type { QueueEntry } from '../../lib/write-queue/types';
import { spacing } from '../../theme';
import { FailedMessageActions } from './FailedMessageActions';

/** Returns the queued messages that no thread shows, because their membership is not active. */
export function useUndeliverableEntries(): QueueEntry[] {
  const activeThreadIds = useMe()
    .memberships.filter(({ status }) => status === 'active')
    .map(({ threadId }) => threadId);
  return useQueueEntries(
    (write) => write.kind === 'message' && !activeThreadIds.includes(write.threadId),
  );
}

/** Lets the member copy, retry or delete those messages. Renders nothing when there is none. */
export function UndeliverableMessages() {
  const { t } = useTranslation();
  const entries = useUndeliverableEntries();
  if (entries.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('messages.undeliverableTitle')} />
      <Text variant="caption" color="textTertiary" style={styles.hint}>
        {t('messages.undeliverableHint')}
      </Text>
      {entries.map((entry) => (
        <UndeliverableMessage key={entry.id} entry={entry} />
      ))}
    </>
  );
}

function UndeliverableMessage({ entry }: { entry: QueueEntry }) {
  const { t } = useTranslation();
  if (entry.write.kind !== 'message') return null;

  return (
    <Card>
      <Text selectable>{entry.write.body}</Text>
      {entry.status === 'failed' ? (
        <FailedMessageActions entry={entry} />
      ) : (
        <Text variant="caption" color="warning" align="right">
          {t('messages.delivery.pending')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.xs } });
