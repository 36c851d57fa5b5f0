import type { Membership, Message, Schemas, Thread } from '../lib/api/types';
import { ProblemResponse, type FakeRequest } from './fakeApi';
import { paginate } from './paginate';
import type { TestApp } from './testApp';

/** By default, a message from the club that the member has read. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${overrides.body ?? 'default'}`,
    threadId: 'thread-oslo',
    sender: 'club',
    body: 'Welcome to the club!',
    sentAt: '2027-01-12T17:42:00.000Z',
    readAt: '2027-01-12T17:45:00.000Z',
    ...overrides,
  };
}

/** Serves the threads of `app.me`, and applies messages, read marks, muting and reports to them. */
export class MessageServer {
  /** Oldest first. */
  readonly messages: Message[];

  private readonly app: TestApp;

  constructor(app: TestApp, messages: Message[] = []) {
    const { api } = app;
    this.app = app;
    this.messages = messages;

    api.handle('get', '/threads', () => ({ items: this.listThreads(), nextCursor: null }));
    api.handle('get', '/threads/{id}/messages', ({ id, query }) =>
      paginate(this.listMessages(id), query.cursor),
    );
    api.handle('post', '/threads/{id}/messages', (request) => this.storeMemberMessage(request));
    api.handle('put', '/threads/{id}/read', ({ id }) => this.markRead(id, 'club'));
    api.handle('patch', '/memberships/{id}', ({ id, body }) =>
      Object.assign(this.getMembership('id', id), body),
    );
    api.handle('post', '/reports', ({ body }) => ({
      ...body,
      id: 'report-1',
      profileId: app.me.profile.id,
      text: body.text ?? null,
      createdAt: new Date().toISOString(),
    }));
  }

  /** Stores an unread message from the club, and sends no socket event. */
  addClubMessage(body: string): Message {
    const message = buildMessage({ body, sentAt: new Date().toISOString(), readAt: null });
    this.messages.push(message);
    return message;
  }

  storeMemberMessage({ id: threadId, body }: FakeRequest<Schemas['MessageInput']>): Message {
    const storedMessage = this.messages.find(({ id }) => id === body.id);
    if (storedMessage) return storedMessage;
    if (this.getMembership('threadId', threadId).messagesMuted) {
      throw new ProblemResponse(409, 'thread_muted');
    }
    const sentAt = new Date().toISOString();
    const message = buildMessage({ ...body, threadId, sender: 'member', sentAt, readAt: null });
    this.messages.push(message);
    return message;
  }

  markRead(threadId: string, sender: Message['sender']): void {
    for (const message of this.listMessages(threadId)) {
      if (message.sender === sender) message.readAt ??= new Date().toISOString();
    }
  }

  private getMembership(field: 'id' | 'threadId', value: string): Membership {
    const membership = this.app.me.memberships.find((candidate) => candidate[field] === value);
    if (!membership) throw new ProblemResponse(404, 'not_found');
    return membership;
  }

  private listMessages(threadId: string): Message[] {
    return this.messages.filter((message) => message.threadId === threadId).reverse();
  }

  private listThreads(): Thread[] {
    const reports = this.app.api.getRequests('post', '/reports');
    return this.app.me.memberships
      .filter(({ status }) => status === 'active')
      .map(({ threadId, clubId, profileId }) => {
        const messages = this.listMessages(threadId);
        return {
          id: threadId,
          clubId,
          profileId,
          reported: reports.some(({ body }) => body.threadId === threadId),
          unreadCount: messages.filter(({ sender, readAt }) => sender === 'club' && !readAt).length,
          lastMessage: messages[0] ?? null,
        };
      });
  }
}
