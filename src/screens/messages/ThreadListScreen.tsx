import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header } from '../../components/Header';
import { MembershipGate } from '../../components/MembershipGate';
import { PlayerCodeButton } from '../../components/PlayerCodeButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/ui';
import { useMe } from '../../lib/queries/me';
import { useThreads, useUnreadCount } from '../../lib/queries/threads';
import { useLocalState, useQueueEntries } from '../../lib/session/sessionContext';
import { spacing } from '../../theme';
import { ThreadListSkeleton } from './skeletons';
import { ThreadRow } from './ThreadRow';
import { buildThreadSummaries } from './threadSummaries';
import { UndeliverableMessages, useUndeliverableEntries } from './UndeliverableMessages';

export function ThreadListScreen() {
  const { t } = useTranslation();
  const hasClub = useMe().memberships.length > 0;
  const hasUndeliverableMessages = useUndeliverableEntries().length > 0;
  const count = useUnreadCount();
  const overline = count > 0 ? t('messages.unreadCount', { count }) : t('messages.yourClubs');

  return (
    <Screen>
      <Header
        title={t('common.tabs.Messages')}
        overline={hasClub ? overline : t('common.appName')}
        trailing={<PlayerCodeButton />}
      />
      {hasClub || hasUndeliverableMessages ? (
        <ThreadList />
      ) : (
        <MembershipGate membership={null}>{() => null}</MembershipGate>
      )}
    </Screen>
  );
}

function ThreadList() {
  const { t } = useTranslation();
  const { memberships } = useMe();
  const threadsQuery = useThreads();
  const entries = useQueueEntries();
  const drafts = useLocalState((state) => state.drafts);

  return (
    <QueryContent
      query={threadsQuery}
      skeleton={<ThreadListSkeleton rowCount={memberships.length} />}
    >
      {(threads) => (
        <ScrollContent onRefresh={threadsQuery.refetch}>
          {buildThreadSummaries({ memberships, threads, entries, drafts }).map((summary) => (
            <ThreadRow key={summary.membership.id} summary={summary} />
          ))}
          {memberships.length > 0 && (
            <Text variant="caption" color="textTertiary" align="center" style={styles.hint}>
              {t('messages.listHint')}
            </Text>
          )}
          <UndeliverableMessages />
        </ScrollContent>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
});
