import type { Write } from '../write-queue/types';
import type { ApiClient } from './client';

/** Sends a queued write, and resolves with the write's target as the server now has it. */
export async function sendWrite(api: ApiClient, write: Write) {
  switch (write.kind) {
    case 'attendance': {
      const { eventType, eventId, isAttending } = write;
      const body = { eventType, eventId, isAttending };
      return { ...write, attendance: await api.put('/attendance', { body }) };
    }
    case 'vote': {
      const body = { optionIndex: write.optionIndex };
      return { ...write, poll: await api.put('/polls/{id}/vote', { id: write.pollId, body }) };
    }
    case 'message': {
      const options = { id: write.threadId, body: { id: write.id, body: write.body } };
      return { ...write, message: await api.post('/threads/{id}/messages', options) };
    }
  }
}

export type ConfirmedWrite = Awaited<ReturnType<typeof sendWrite>>;
