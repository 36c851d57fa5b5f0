import { ApiError } from '../lib/api/apiError';
import type { Problem } from '../lib/api/types';
import type { AttendanceWrite, MessageWrite, VoteWrite } from '../lib/write-queue/types';

export function buildAttendanceWrite(isAttending: boolean, eventId = 'event-1'): AttendanceWrite {
  return { kind: 'attendance', clubId: 'club-1', eventType: 'tournament', eventId, isAttending };
}

export function buildVoteWrite(optionIndex: number, pollId = 'poll-1'): VoteWrite {
  return { kind: 'vote', clubId: 'club-1', pollId, optionIndex };
}

export function buildMessageWrite(id: string, threadId = 'thread-1'): MessageWrite {
  return { kind: 'message', threadId, id, body: `Body of ${id}` };
}

export function buildApiError(status: number, code: Problem['code']): ApiError {
  return new ApiError({ status, problem: { title: code, status, code, detail: '', errors: null } });
}
