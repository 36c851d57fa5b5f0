import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../adapters/types';
import { ApiError } from '../api/apiError';
import { getBackoffDelayMs } from '../backoff';
import { readEntries, removeEntries, writeEntries } from './queueStorage';
import type { QueueEntry, Write } from './types';

export interface WriteQueueOptions {
  storage: KeyValueStorage;
  profileId: string;
  /** Rejects with an `ApiError`. The entry is removed after this resolves. */
  send: (write: Write) => Promise<void>;
  onRefused: (write: Write, error: ApiError) => void;
}

/** Two writes with the same key set the same value on the server. */
function getTargetKey(write: Write): string {
  switch (write.kind) {
    case 'attendance':
      return `${write.eventType}:${write.eventId}`;
    case 'vote':
      return `poll:${write.pollId}`;
    case 'message':
      return `message:${write.id}`;
  }
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}

/** Persists one profile's writes, and sends them one at a time, in order. */
export class WriteQueue {
  /** Holds only entries that have been persisted. */
  readonly store = createStore<{ entries: QueueEntry[] }>(() => ({ entries: [] }));

  private readonly options: WriteQueueOptions;
  private lastStorageOperation: Promise<unknown> = Promise.resolve();
  private lastEntryId = 0;
  private isLoaded = false;
  private isStopped = false;
  private isSending = false;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: WriteQueueOptions) {
    this.options = options;
  }

  /** Reads the stored entries and starts sending. After a rejection, the next write reads again. */
  async load(): Promise<void> {
    this.isStopped = false;
    await this.runExclusive(() => this.readOnce());
    this.flush();
  }

  /** Resolves when `write` is persisted, and rejects if it could not be. */
  async enqueue(write: Write): Promise<void> {
    await this.updateEntries((entries) => {
      const otherEntries = entries.filter(
        (entry) => getTargetKey(entry.write) !== getTargetKey(write),
      );
      const isRepeatedMessage = write.kind === 'message' && otherEntries.length < entries.length;
      return isRepeatedMessage ? entries : [...otherEntries, this.createEntry(write)];
    });
    this.flush();
  }

  /** Moves a failed entry to the end of the queue, as pending. */
  async retry(entryId: number): Promise<void> {
    await this.updateEntries((entries) => {
      const failedEntry = entries.find(({ id, status }) => id === entryId && status === 'failed');
      return failedEntry
        ? [...entries.filter(({ id }) => id !== entryId), this.createEntry(failedEntry.write)]
        : entries;
    });
    this.flush();
  }

  remove(entryId: number): Promise<void> {
    return this.updateEntries((entries) => entries.filter(({ id }) => id !== entryId));
  }

  /** Sends now, without waiting for the backoff. Also resumes a queue that a 401 paused. */
  flush(): void {
    this.retryCount = 0;
    void this.sendPendingEntries();
  }

  /** Stops sending and storing, and ignores the response in flight. The stored entries remain. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  /** Stops the queue and deletes everything that it has stored. */
  async clear(): Promise<void> {
    this.stop();
    await this.runExclusive(async () => {
      await removeEntries(this.options.storage);
      this.store.setState({ entries: [] });
    });
  }

  private createEntry(write: Write): QueueEntry {
    this.lastEntryId += 1;
    const createdAt = new Date().toISOString();
    return { id: this.lastEntryId, write, createdAt, status: 'pending', errorCode: null };
  }

  private async sendPendingEntries(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let entry = this.getNextEntry(); entry; entry = this.getNextEntry()) {
        await this.sendEntry(entry);
        this.retryCount = 0;
      }
    } catch (error) {
      this.scheduleRetry(error);
    } finally {
      this.isSending = false;
    }
  }

  private getNextEntry(): QueueEntry | undefined {
    if (this.isStopped) return undefined;
    return this.store.getState().entries.find(({ status }) => status === 'pending');
  }

  /** Rejects when `entry` is still pending: no final response arrived, or storage failed. */
  private async sendEntry(entry: QueueEntry): Promise<void> {
    try {
      await this.options.send(entry.write);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await (entry.write.kind === 'message'
        ? this.markFailed(entry.id, error)
        : this.remove(entry.id));
      this.options.onRefused(entry.write, error);
      return;
    }
    await this.remove(entry.id);
  }

  private markFailed(entryId: number, error: ApiError): Promise<void> {
    return this.updateEntries((entries) =>
      entries.map((entry) =>
        entry.id === entryId ? { ...entry, status: 'failed', errorCode: error.code } : entry,
      ),
    );
  }

  private scheduleRetry(error: unknown): void {
    const apiError = error instanceof ApiError ? error : null;
    if (this.isStopped || apiError?.status === 401) return;

    const retryAfterMs = (apiError?.retryAfterSec ?? 0) * 1000;
    const delayMs = Math.max(getBackoffDelayMs(this.retryCount), retryAfterMs);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.sendPendingEntries(), delayMs);
  }

  private updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
    return this.runExclusive(async () => {
      // After `stop`, the storage key may belong to another profile's queue.
      if (this.isStopped) throw new Error('The write queue is stopped.');
      await this.readOnce();
      const entries = update(this.store.getState().entries);
      await writeEntries(this.options.storage, this.options.profileId, entries);
      this.store.setState({ entries });
    });
  }

  private async readOnce(): Promise<void> {
    if (this.isLoaded) return;
    const entries = await readEntries(this.options.storage, this.options.profileId);
    this.lastEntryId = entries.at(-1)?.id ?? 0;
    this.isLoaded = true;
    this.store.setState({ entries });
  }

  /** Runs `operation` after all earlier ones have settled, so that none overwrites another. */
  private runExclusive(operation: () => Promise<void>): Promise<void> {
    const result = this.lastStorageOperation.then(operation, operation);
    this.lastStorageOperation = result;
    return result;
  }
}
