import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../../adapters/types';
import { keepFirstPages } from './pagination';
import { queryKeys } from './queryKeys';

export const CACHE_STORAGE_KEY = 'klover.queryCache';

/** Increase this when cached data changes shape. A cache of another version is discarded. */
const CACHE_FORMAT_VERSION = 1;

/** AsyncStorage on Android holds about 2 MB a value, and 6 MB in all with the write queue. */
const MAX_CACHE_BYTES = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Keeps a list's first pages, and forgets a failed refetch: the data before it is still good. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isInfiniteData(data) ? keepFirstPages(data) : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** The profile comes first, then the upcoming events with their clocks, then everything else. */
function getPriority({ queryKey }: PersistedQuery): number {
  if (queryKey[0] === queryKeys.me[0]) return 2;
  return queryKey.includes('upcoming') ? 1 : 0;
}

/** Serializes the queries that fit in `MAX_CACHE_BYTES`, by priority and then newest first. */
function serializeWithinLimit(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(trimQuery)
    .sort(
      (a, b) => getPriority(b) - getPriority(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );

  const encoder = new TextEncoder();
  const queries: PersistedQuery[] = [];
  let totalBytes = 0;
  for (const query of candidates) {
    const queryBytes = encoder.encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createCachePersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  profileId: string,
) {
  const persister = createAsyncStoragePersister({
    storage,
    key: CACHE_STORAGE_KEY,
    serialize: serializeWithinLimit,
  });
  const options = { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${profileId}` };

  return {
    restore: () => persistQueryClientRestore({ ...options, maxAge: Infinity }),
    subscribe: () =>
      persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: {
          shouldDehydrateQuery: (query) => query.state.data !== undefined,
          shouldDehydrateMutation: () => false,
        },
      }),
    remove: async () => persister.removeClient(),
  };
}
