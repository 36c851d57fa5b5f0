import type { Membership, Thread } from '../../lib/api/types';
import { applyPendingMessages, type ThreadMessage } from '../../lib/write-queue/applyPending';
import type { QueueEntry } from '../../lib/write-queue/types';

type PreviewKind = 'paused' | 'empty' | 'club' | 'own' | 'draft' | 'pending' | 'failed';

export interface ThreadSummary {
  membership: Membership;
  unreadCount: number;
  lastSentAt: string | null;
  preview: { kind: PreviewKind; text: string };
}

interface Sources {
  memberships: Membership[];
  threads: Thread[];
  entries: QueueEntry[];
  drafts: Record<string, string>;
}

/** Picks what most needs the member's attention. `messages` are newest first. */
function getPreview(
  messages: ThreadMessage[],
  draft: string,
  unreadCount: number,
): ThreadSummary['preview'] {
  const failedMessage = messages.find(({ deliveryState }) => deliveryState === 'failed');
  if (failedMessage) return { kind: 'failed', text: failedMessage.body };
  if (draft.trim() !== '' && unreadCount === 0) return { kind: 'draft', text: draft };

  const [message] = messages;
  if (!message) return { kind: 'empty', text: '' };
  if (message.sender === 'club') return { kind: 'club', text: message.body };
  return { kind: message.deliveryState === 'pending' ? 'pending' : 'own', text: message.body };
}

function summarizeThread(membership: Membership, sources: Sources): ThreadSummary {
  if (membership.status !== 'active') {
    return { membership, unreadCount: 0, lastSentAt: null, preview: { kind: 'paused', text: '' } };
  }
  const { threadId } = membership;
  const thread = sources.threads.find(({ id }) => id === threadId);
  const unreadCount = thread?.unreadCount ?? 0;
  const storedMessages = thread?.lastMessage ? [thread.lastMessage] : [];
  const messages = applyPendingMessages(threadId, storedMessages, sources.entries);
  return {
    membership,
    unreadCount,
    lastSentAt: messages[0]?.sentAt ?? null,
    preview: getPreview(messages, sources.drafts[threadId] ?? '', unreadCount),
  };
}

/** Returns one summary per membership, with the most recent conversation first. */
export function buildThreadSummaries(sources: Sources): ThreadSummary[] {
  const getSortKey = ({ lastSentAt }: ThreadSummary) => (lastSentAt ? Date.parse(lastSentAt) : 0);
  return sources.memberships
    .map((membership) => summarizeThread(membership, sources))
    .sort((a, b) => getSortKey(b) - getSortKey(a));
}
