import * as fc from 'fast-check';

import { createMemoryStorage } from '../../testing/memoryStorage';
import {
  buildApiError,
  buildAttendanceWrite,
  buildMessageWrite,
  buildVoteWrite,
} from '../../testing/queueFixtures';
import { ApiError } from '../api/apiError';
import type { Write } from './types';
import { WriteQueue } from './writeQueue';

/** The server refuses every write to this event, poll or thread. */
const CLOSED_ID = 'closed';

type Outcome = 'answer' | 'loseRequest' | 'loseResponse' | 'unavailable' | 'unauthorized';

const targetIds = fc.constantFrom('a', 'b', CLOSED_ID);
const writes = fc.oneof(
  fc.tuple(fc.boolean(), targetIds).map((args) => buildAttendanceWrite(...args)),
  fc.tuple(fc.nat(3), targetIds).map((args) => buildVoteWrite(...args)),
  fc.tuple(fc.noShrink(fc.noBias(fc.uuid())), targetIds).map((args) => buildMessageWrite(...args)),
);
const steps = fc.record({
  action: fc.oneof(
    writes,
    fc.constantFrom<Outcome>(
      'answer',
      'loseRequest',
      'loseResponse',
      'unavailable',
      'unauthorized',
    ),
  ),
  failsStorage: fc.nat(5).map((value) => value === 5),
  /** How far the step's asynchronous work gets before the app is killed. Null for no restart. */
  restartAfterMicrotaskCount: fc.option(fc.nat(12), { freq: 2 }),
});

function getTargetId(write: Write): string {
  if (write.kind === 'message') return write.threadId;
  return write.kind === 'vote' ? write.pollId : write.eventId;
}

/** What the real server stores: the last attendance and vote per target, and each message ID once. */
function computeServerState(receivedWrites: Write[]) {
  const acceptedWrites = receivedWrites.filter((write) => getTargetId(write) !== CLOSED_ID);
  const values = acceptedWrites.filter(({ kind }) => kind !== 'message');
  const messageIds = acceptedWrites.flatMap((write) => (write.kind === 'message' ? write.id : []));
  return {
    lastValues: new Map(values.map((write) => [`${write.kind}:${getTargetId(write)}`, write])),
    messageIds: [...new Set(messageIds)],
  };
}

/** A phone with one queue at a time, and the network between it and the server. */
class Simulation {
  readonly storage = createMemoryStorage();
  /** The writes that `enqueue` confirmed to the member. */
  readonly confirmedWrites: Write[] = [];
  readonly receivedWrites: Write[] = [];
  isStorageFailing = false;
  queue = this.createQueue();
  requests: { write: Write; resolve: () => void; reject: (error: ApiError) => void }[] = [];

  enqueue(write: Write): void {
    this.queue.enqueue(write).then(
      () => this.confirmedWrites.push(write),
      () => undefined,
    );
  }

  settleRequest(outcome: Outcome): void {
    expect(this.requests.length).toBeLessThanOrEqual(1);
    const request = this.requests.pop();
    if (!request) return this.queue.flush();

    if (outcome === 'answer' || outcome === 'loseResponse') this.receivedWrites.push(request.write);

    if (outcome === 'unavailable') request.reject(buildApiError(503, outcome));
    else if (outcome === 'unauthorized') request.reject(buildApiError(401, outcome));
    else if (outcome !== 'answer') request.reject(new ApiError({ status: null }));
    else if (getTargetId(request.write) !== CLOSED_ID) request.resolve();
    else request.reject(buildApiError(403, 'membership_paused'));
  }

  /** The request in flight reaches the server, and its response reaches nobody. */
  async restart(): Promise<void> {
    this.queue.stop();
    await jest.advanceTimersByTimeAsync(0);
    this.receivedWrites.push(...this.requests.splice(0).map(({ write }) => write));
    this.queue = this.createQueue();
    await this.queue.load();
  }

  private createQueue(): WriteQueue {
    return new WriteQueue({
      profileId: 'profile-a',
      storage: {
        ...this.storage,
        setItem: async (key, value) => {
          if (this.isStorageFailing) throw new Error('The disk is full.');
          await this.storage.setItem(key, value);
        },
      },
      send: (write) =>
        new Promise((resolve, reject) => this.requests.push({ write, resolve, reject })),
      onRefused: () => undefined,
    });
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('delivers each message once and in order, and the last attendance and vote', async () => {
  const property = fc.asyncProperty(
    fc.array(steps, { maxLength: 40, size: 'max' }),
    async (run) => {
      const simulation = new Simulation();

      for (const { action, failsStorage, restartAfterMicrotaskCount } of run) {
        simulation.isStorageFailing = failsStorage;
        if (typeof action === 'string') simulation.settleRequest(action);
        else simulation.enqueue(action);

        if (restartAfterMicrotaskCount !== null) {
          for (let count = 0; count < restartAfterMicrotaskCount; count += 1)
            await Promise.resolve();
          await simulation.restart();
        }
        await jest.advanceTimersByTimeAsync(1000);
      }

      simulation.isStorageFailing = false;
      simulation.queue.flush();
      while (simulation.requests.length > 0) {
        simulation.settleRequest('answer');
        await jest.advanceTimersByTimeAsync(0);
      }

      const { confirmedWrites, receivedWrites, queue } = simulation;
      expect(computeServerState(receivedWrites)).toEqual(computeServerState(confirmedWrites));
      expect(queue.store.getState().entries).toMatchObject(
        confirmedWrites
          .filter((write) => write.kind === 'message' && write.threadId === CLOSED_ID)
          .map((write) => ({ write, status: 'failed' })),
      );
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 200 });
});
