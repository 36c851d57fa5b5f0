import type { Problem } from '../api/types';

export interface AttendanceWrite {
  kind: 'attendance';
  clubId: string;
  eventType: 'tournament' | 'cash';
  eventId: string;
  isAttending: boolean;
}

export interface VoteWrite {
  kind: 'vote';
  clubId: string;
  pollId: string;
  optionIndex: number;
}

export interface MessageWrite {
  kind: 'message';
  threadId: string;
  /** The message's UUID, by which the server recognizes a repeat. */
  id: string;
  body: string;
}

/** Every write is idempotent, so it is safe to send again after a lost response. */
export type Write = AttendanceWrite | VoteWrite | MessageWrite;

/** Entries are persisted: a change to this shape needs a new version in `queueStorage.ts`. */
export interface QueueEntry {
  id: number;
  write: Write;
  /** An RFC 3339 timestamp on the phone's clock. */
  createdAt: string;
  /** Only a message can be `failed`. It then stays stored and is skipped until it is retried. */
  status: 'pending' | 'failed';
  /** The code of the refusal that failed the entry, if the response carried one. */
  errorCode: Problem['code'] | null;
}
