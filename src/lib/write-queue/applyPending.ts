import type { Message, Poll } from '../api/types';
import type { QueueEntry } from './types';

export type WithPending<T> = T & { isPending: boolean };

interface AttendableEvent {
  id: string;
  isAttending: boolean;
  attendeeCount: number;
}

export type DeliveryState = 'pending' | 'sent' | 'read' | 'failed';

export interface ThreadMessage extends Message {
  deliveryState: DeliveryState;
  /** The queue's entry, for Retry and Delete. Null once the server has the message. */
  entry: QueueEntry | null;
}

/** Returns `event` as it will be once the member's queued attendance has reached the server. */
export function applyPendingAttendance<T extends AttendableEvent>(
  event: T,
  entries: QueueEntry[],
): WithPending<T> {
  for (const { write } of entries) {
    if (write.kind !== 'attendance' || write.eventId !== event.id) continue;
    const { isAttending } = write;
    const attendeeCount = event.attendeeCount - Number(event.isAttending) + Number(isAttending);
    return { ...event, isAttending, attendeeCount, isPending: true };
  }
  return { ...event, isPending: false };
}

/** Returns `poll` with the member's queued vote. Counts that the server withheld stay null. */
export function applyPendingVote(poll: Poll, entries: QueueEntry[]): WithPending<Poll> {
  for (const { write } of entries) {
    if (write.kind !== 'vote' || write.pollId !== poll.id) continue;
    const voteCounts = poll.voteCounts?.map(
      (count, index) =>
        count - Number(index === poll.myOptionIndex) + Number(index === write.optionIndex),
    );
    return {
      ...poll,
      myOptionIndex: write.optionIndex,
      voteCounts: voteCounts ?? null,
      isPending: true,
    };
  }
  return { ...poll, isPending: false };
}

/**
 * Returns the thread's queued messages followed by `messages`, both newest first. A message that is
 * in both, because its response was lost, appears once, as the server has it.
 */
export function applyPendingMessages(
  threadId: string,
  messages: Message[],
  entries: QueueEntry[],
): ThreadMessage[] {
  const storedIds = new Set(messages.map(({ id }) => id));

  const queuedMessages = entries.flatMap((entry): ThreadMessage[] => {
    const { write, createdAt: sentAt, status: deliveryState } = entry;
    if (write.kind !== 'message' || write.threadId !== threadId || storedIds.has(write.id)) {
      return [];
    }
    const { id, body } = write;
    return [{ id, threadId, sender: 'member', body, sentAt, readAt: null, deliveryState, entry }];
  });

  const storedMessages = messages.map((message): ThreadMessage => ({
    ...message,
    deliveryState: message.readAt === null ? 'sent' : 'read',
    entry: null,
  }));

  return [...queuedMessages.reverse(), ...storedMessages];
}
