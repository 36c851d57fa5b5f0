import type { KeyValueStorage } from '../../adapters/types';
import { createMemoryStorage } from '../../testing/memoryStorage';
import {
  buildApiError,
  buildAttendanceWrite,
  buildMessageWrite,
  buildVoteWrite,
} from '../../testing/queueFixtures';
import { ApiError } from '../api/apiError';
import { BACKUP_KEY, QUEUE_KEY } from './queueStorage';
import type { Write } from './types';
import { WriteQueue } from './writeQueue';

const noResponse = new ApiError({ status: null });
const firstMessage = buildMessageWrite('first');
const secondMessage = buildMessageWrite('second');

const onRefused = jest.fn();
/** Each request stays in flight until the test settles it. */
let requests: { write: Write; resolve: () => void; reject: (error: ApiError) => void }[];
let storage: KeyValueStorage;

function createQueue(profileId = 'profile-a'): WriteQueue {
  const send = (write: Write) =>
    new Promise<void>((resolve, reject) => requests.push({ write, resolve, reject }));
  return new WriteQueue({ storage, profileId, send, onRefused });
}

async function loadQueue(profileId?: string): Promise<WriteQueue> {
  const queue = createQueue(profileId);
  await queue.load();
  return queue;
}

async function createQueueWith(...writes: Write[]): Promise<WriteQueue> {
  const queue = await loadQueue();
  await Promise.all(writes.map((write) => queue.enqueue(write)));
  return queue;
}

async function settleLastRequest(error?: ApiError): Promise<void> {
  if (error) requests.at(-1)?.reject(error);
  else requests.at(-1)?.resolve();
  await jest.advanceTimersByTimeAsync(0);
}

const getSentWrites = () => requests.map(({ write }) => write);
const getEntries = (queue: WriteQueue) => queue.store.getState().entries;
const getQueuedWrites = (queue: WriteQueue) => getEntries(queue).map(({ write }) => write);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  onRefused.mockClear();
  requests = [];
  storage = createMemoryStorage();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('sending', () => {
  it('has one write in flight at a time, in order', async () => {
    const queue = await createQueueWith(firstMessage, secondMessage);
    queue.flush();
    expect(getSentWrites()).toEqual([firstMessage]);

    await settleLastRequest();

    expect(getSentWrites()).toEqual([firstMessage, secondMessage]);
  });

  it('removes a write that the server accepted', async () => {
    await createQueueWith(firstMessage);

    await settleLastRequest();

    expect(getEntries(await loadQueue())).toEqual([]);
  });

  it.each([
    [buildAttendanceWrite(true), buildAttendanceWrite(false)],
    [buildVoteWrite(0), buildVoteWrite(1)],
  ])('replaces a waiting $kind with a newer one', async (olderWrite, newerWrite) => {
    const queue = await createQueueWith(firstMessage, olderWrite, newerWrite);

    expect(getQueuedWrites(queue)).toEqual([firstMessage, newerWrite]);
  });

  it('sends a newer vote after the one in flight', async () => {
    await createQueueWith(buildVoteWrite(0), buildVoteWrite(1));

    await settleLastRequest();

    expect(getSentWrites()).toEqual([buildVoteWrite(0), buildVoteWrite(1)]);
  });

  it('queues a repeated message ID once', async () => {
    const queue = await createQueueWith(firstMessage, secondMessage, firstMessage);

    expect(getQueuedWrites(queue)).toEqual([firstMessage, secondMessage]);
  });
});

describe('retrying', () => {
  it.each([noResponse, buildApiError(429, 'rate_limited'), buildApiError(503, 'unavailable')])(
    'retries the same write after status $status',
    async (error) => {
      await createQueueWith(firstMessage, secondMessage);

      await settleLastRequest(error);
      await jest.advanceTimersByTimeAsync(1000);

      expect(getSentWrites()).toEqual([firstMessage, firstMessage]);
    },
  );

  it('doubles the delay', async () => {
    await createQueueWith(firstMessage);
    const startedAt = Date.now();

    for (let retryCount = 0; retryCount < 3; retryCount += 1) {
      await settleLastRequest(noResponse);
      await jest.advanceTimersToNextTimerAsync();
    }

    expect(Date.now() - startedAt).toBe(1000 + 2000 + 4000);
  });

  it('waits for Retry-After', async () => {
    await createQueueWith(firstMessage);
    const startedAt = Date.now();

    await settleLastRequest(new ApiError({ status: 429, retryAfterSec: 45 }));
    await jest.advanceTimersToNextTimerAsync();

    expect(Date.now() - startedAt).toBe(45_000);
  });

  it('retries at once on flush', async () => {
    const queue = await createQueueWith(firstMessage);
    await settleLastRequest(noResponse);

    queue.flush();

    expect(requests).toHaveLength(2);
  });

  it('pauses on a 401 and removes nothing', async () => {
    const queue = await createQueueWith(buildVoteWrite(0), firstMessage);

    await settleLastRequest(buildApiError(401, 'unauthorized'));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(requests).toHaveLength(1);
    expect(getQueuedWrites(queue)).toEqual([buildVoteWrite(0), firstMessage]);
  });
});

describe('refusals', () => {
  const threadMuted = buildApiError(409, 'thread_muted');

  it('removes and reports a late vote, then sends the message behind it', async () => {
    const pollClosed = buildApiError(410, 'poll_closed');
    const queue = await createQueueWith(buildVoteWrite(0), firstMessage);

    await settleLastRequest(pollClosed);

    expect(onRefused.mock.calls).toEqual([[buildVoteWrite(0), pollClosed]]);
    expect(getQueuedWrites(queue)).toEqual([firstMessage]);
    expect(getSentWrites().at(-1)).toEqual(firstMessage);
  });

  it('keeps a refused message as failed, also after a restart', async () => {
    await createQueueWith(firstMessage);

    await settleLastRequest(threadMuted);

    expect(getEntries(await loadQueue())).toMatchObject([
      { write: firstMessage, status: 'failed', errorCode: 'thread_muted' },
    ]);
    expect(requests).toHaveLength(1);
  });

  it('sends a failed message again on retry, behind the waiting writes', async () => {
    const queue = await createQueueWith(firstMessage, secondMessage);
    await settleLastRequest(threadMuted);

    await queue.retry(getEntries(queue)[0]!.id);
    await settleLastRequest();

    expect(getSentWrites()).toEqual([firstMessage, secondMessage, firstMessage]);
  });

  it('deletes a failed message on remove', async () => {
    const queue = await createQueueWith(firstMessage);
    await settleLastRequest(threadMuted);

    await queue.remove(getEntries(queue)[0]!.id);

    expect(getEntries(await loadQueue())).toEqual([]);
  });
});

describe('storage', () => {
  it('neither shows nor sends a write that it cannot persist', async () => {
    const queue = await loadQueue();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));

    await expect(queue.enqueue(firstMessage)).rejects.toThrow('The disk is full.');

    expect([...getEntries(queue), ...requests]).toEqual([]);
  });

  it('keeps the stored entries when a write follows a failed load', async () => {
    (await createQueueWith(firstMessage)).stop();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Read failed.'));
    const queue = createQueue();
    await expect(queue.load()).rejects.toThrow('Read failed.');

    await queue.enqueue(secondMessage);

    expect(getQueuedWrites(queue)).toEqual([firstMessage, secondMessage]);
  });

  it('opens a queue of format version 1', async () => {
    await storage.setItem(
      'klover.writeQueue',
      '{"version":1,"profileId":"profile-a","entries":[{"id":7,"write":{"kind":"message","threadId":"thread-1","id":"first","body":"Body of first"},"createdAt":"2027-01-12T20:15:00.000Z","status":"pending","errorCode":null}]}',
    );

    await loadQueue();

    expect(getSentWrites()).toEqual([firstMessage]);
  });

  it.each([
    ['truncated', '{"version":1,"profileId":"profile-a","entr'],
    ['malformed', '{"version":1,"profileId":"profile-a","entries":[null]}'],
    ['newer', '{"version":2,"profileId":"profile-a","entries":[]}'],
  ])('reports and backs up a %s queue, and then accepts writes', async (_, json) => {
    await storage.setItem(QUEUE_KEY, json);
    const queue = createQueue();

    await expect(queue.load()).rejects.toThrow(BACKUP_KEY);
    await queue.enqueue(firstMessage);

    expect(await storage.getItem(BACKUP_KEY)).toBe(json);
  });
});

describe('changing profile', () => {
  it("discards another profile's writes without sending them", async () => {
    (await createQueueWith(firstMessage, secondMessage)).stop();

    await loadQueue('profile-b');

    expect(requests).toHaveLength(1);
    expect(await storage.getItem(QUEUE_KEY)).toBeNull();
  });

  it('stores, sends and reports nothing after clear, when a response arrives late', async () => {
    const queue = await createQueueWith(firstMessage, secondMessage);
    await queue.clear();

    await settleLastRequest(buildApiError(409, 'thread_muted'));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await storage.getItem(QUEUE_KEY)).toBeNull();
    expect(requests).toHaveLength(1);
    expect(onRefused).not.toHaveBeenCalled();
  });
});
