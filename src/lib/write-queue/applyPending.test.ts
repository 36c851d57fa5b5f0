import {
  buildAttendanceWrite,
  buildMessageWrite,
  buildVoteWrite,
} from '../../testing/queueFixtures';
import type { Message, Poll } from '../api/types';
import { applyPendingAttendance, applyPendingMessages, applyPendingVote } from './applyPending';
import type { QueueEntry, Write } from './types';

const createdAt = '2027-01-12T20:15:00.000Z';

function buildEntry(write: Write, status: QueueEntry['status'] = 'pending'): QueueEntry {
  return { id: 1, write, createdAt, status, errorCode: null };
}

describe('applyPendingAttendance', () => {
  it.each([
    { isStored: false, isQueued: true, expectedCount: 11 },
    { isStored: true, isQueued: false, expectedCount: 9 },
    { isStored: true, isQueued: true, expectedCount: 10 },
  ])(
    'counts $expectedCount when the server has $isStored and the queue $isQueued',
    ({ isStored, isQueued, expectedCount }) => {
      const event = { id: 'event-1', isAttending: isStored, attendeeCount: 10 };

      expect(applyPendingAttendance(event, [buildEntry(buildAttendanceWrite(isQueued))])).toEqual({
        id: 'event-1',
        isAttending: isQueued,
        attendeeCount: expectedCount,
        isPending: true,
      });
    },
  );

  it("ignores another event's write", () => {
    const event = { id: 'event-2', isAttending: false, attendeeCount: 10 };

    expect(applyPendingAttendance(event, [buildEntry(buildAttendanceWrite(true))])).toEqual({
      ...event,
      isPending: false,
    });
  });
});

describe('applyPendingVote', () => {
  const entries = [buildEntry(buildVoteWrite(1))];
  const poll: Poll = {
    id: 'poll-1',
    postId: 'post-1',
    question: 'Which day?',
    options: ['Friday', 'Saturday'],
    closesAt: null,
    myOptionIndex: null,
    voteCounts: null,
  };

  it('selects a first vote without inventing counts', () => {
    expect(applyPendingVote(poll, entries)).toEqual({ ...poll, myOptionIndex: 1, isPending: true });
  });

  it('moves a changed vote', () => {
    const votedPoll = { ...poll, myOptionIndex: 0, voteCounts: [5, 2] };

    expect(applyPendingVote(votedPoll, entries).voteCounts).toEqual([4, 3]);
  });

  it('does not count a vote that the server already has', () => {
    const votedPoll = { ...poll, myOptionIndex: 1, voteCounts: [5, 2] };

    expect(applyPendingVote(votedPoll, entries).voteCounts).toEqual([5, 2]);
  });

  it("ignores another poll's vote", () => {
    expect(applyPendingVote({ ...poll, id: 'poll-2' }, entries).isPending).toBe(false);
  });
});

describe('applyPendingMessages', () => {
  function buildMessage(id: string, readAt: string | null = null): Message {
    return { id, threadId: 'thread-1', sender: 'member', body: id, sentAt: createdAt, readAt };
  }

  it('lists queued and stored messages newest first, each with its delivery state', () => {
    const messages = [buildMessage('second'), buildMessage('first', createdAt)];
    const entries = [
      buildEntry(buildMessageWrite('third'), 'failed'),
      buildEntry(buildMessageWrite('fourth')),
    ];

    expect(applyPendingMessages('thread-1', messages, entries)).toMatchObject([
      { id: 'fourth', deliveryState: 'pending' },
      { id: 'third', deliveryState: 'failed', entry: entries[0] },
      { id: 'second', deliveryState: 'sent' },
      { id: 'first', deliveryState: 'read' },
    ]);
  });

  it('shows a message once when its response was lost', () => {
    const entries = [buildEntry(buildMessageWrite('first'))];

    expect(applyPendingMessages('thread-1', [buildMessage('first')], entries)).toMatchObject([
      { id: 'first', deliveryState: 'sent' },
    ]);
  });

  it("ignores another thread's message", () => {
    const entries = [buildEntry(buildMessageWrite('first', 'thread-2'))];

    expect(applyPendingMessages('thread-1', [], entries)).toEqual([]);
  });
});
