import type { KeyValueStorage } from '../../adapters/types';
import type { QueueEntry } from './types';

export const QUEUE_KEY = 'klover.writeQueue';
export const BACKUP_KEY = 'klover.writeQueue.backup';

const FORMAT_VERSION = 1;

interface StoredQueue {
  version: typeof FORMAT_VERSION;
  profileId: string;
  entries: QueueEntry[];
}

function parseQueue(json: string): StoredQueue | null {
  try {
    const queue = JSON.parse(json) as StoredQueue;
    const isValid =
      queue.version === FORMAT_VERSION &&
      typeof queue.profileId === 'string' &&
      queue.entries.every(({ id, write }) => Number.isInteger(id) && 'kind' in write);
    return isValid ? queue : null;
  } catch {
    return null;
  }
}

/**
 * Returns the stored entries of `profileId`, and discards those of any other profile.
 *
 * A value that is corrupt or has an unknown format version is appended to `BACKUP_KEY`, and the
 * call rejects. The next call then finds an empty queue.
 */
export async function readEntries(
  storage: KeyValueStorage,
  profileId: string,
): Promise<QueueEntry[]> {
  const json = await storage.getItem(QUEUE_KEY);
  if (json === null) return [];

  const queue = parseQueue(json);
  if (queue?.profileId === profileId) return queue.entries;

  if (queue === null) {
    const backup = await storage.getItem(BACKUP_KEY);
    await storage.setItem(BACKUP_KEY, backup === null ? json : `${backup}\n${json}`);
    await storage.removeItem(QUEUE_KEY);
    throw new Error(
      `${QUEUE_KEY} is not a queue of format version ${FORMAT_VERSION}. Its value was moved to ${BACKUP_KEY}.`,
    );
  }

  await removeEntries(storage);
  return [];
}

export async function writeEntries(
  storage: KeyValueStorage,
  profileId: string,
  entries: QueueEntry[],
): Promise<void> {
  const queue: StoredQueue = { version: FORMAT_VERSION, profileId, entries };
  await storage.setItem(QUEUE_KEY, JSON.stringify(queue));
}

export async function removeEntries(storage: KeyValueStorage): Promise<void> {
  await storage.removeItem(QUEUE_KEY);
  await storage.removeItem(BACKUP_KEY);
}
