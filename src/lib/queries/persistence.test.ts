import type { QueryClient } from '@tanstack/react-query';

import { createMemoryStorage } from '../../testing/memoryStorage';
import { CACHE_STORAGE_KEY, createCachePersistence } from './persistence';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

beforeEach(() => jest.useFakeTimers());

async function persistCache(fillCache: (queryClient: QueryClient) => void) {
  const storage = createMemoryStorage();
  const queryClient = createQueryClient();
  const unsubscribe = createCachePersistence(queryClient, storage, 'profile-1').subscribe();
  fillCache(queryClient);
  await jest.runAllTimersAsync();
  unsubscribe();

  async function restoreAs(profileId: string) {
    const restoredClient = createQueryClient();
    await createCachePersistence(restoredClient, storage, profileId).restore();
    return restoredClient;
  }
  return { storage, restoreAs };
}

/** Caches the profile first, and then 4 MB of newer text. */
function overfillCache(queryClient: QueryClient) {
  queryClient.setQueryData(queryKeys.me, 'profile '.repeat(20_000), { updatedAt: 1 });
  for (let index = 0; index < 40; index += 1) {
    queryClient.setQueryData(queryKeys.club(`club-${index}`, 'news'), '🍀'.repeat(25_000));
  }
}

describe('the persisted cache', () => {
  it('is not restored for another profile', async () => {
    const { restoreAs } = await persistCache((queryClient) =>
      queryClient.setQueryData(queryKeys.me, 'Ingrid'),
    );

    expect((await restoreAs('profile-2')).getQueryData(queryKeys.me)).toBeUndefined();
  });

  it('is restored after a month', async () => {
    const { restoreAs } = await persistCache((queryClient) =>
      queryClient.setQueryData(queryKeys.me, 'Ingrid'),
    );

    jest.advanceTimersByTime(31 * 24 * 3_600_000);

    expect((await restoreAs('profile-1')).getQueryData(queryKeys.me)).toBe('Ingrid');
  });

  it('keeps only the first pages of a list', async () => {
    const queryKey = queryKeys.club('oslo', 'news');
    const { restoreAs } = await persistCache((queryClient) =>
      queryClient.setQueryData(queryKey, { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] }),
    );

    expect((await restoreAs('profile-1')).getQueryData(queryKey)).toEqual({
      pages: [1, 2],
      pageParams: [null, 'b'],
    });
  });

  it('stays under 2 MB of UTF-8', async () => {
    const { storage } = await persistCache(overfillCache);

    const byteCount = Buffer.byteLength((await storage.getItem(CACHE_STORAGE_KEY)) ?? '');
    expect(byteCount).toBeGreaterThan(1_000_000);
    expect(byteCount).toBeLessThan(2_000_000);
  });

  it('keeps the profile when it has to drop content', async () => {
    const { restoreAs } = await persistCache(overfillCache);

    expect((await restoreAs('profile-1')).getQueryData(queryKeys.me)).toBeDefined();
  });
});
