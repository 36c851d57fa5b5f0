import { QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError } from '../api/apiError';
import { queryKeys } from './queryKeys';

const MAX_RETRY_COUNT = 2;

/** Connectivity refetches after a request with no response, so only server faults are retried. */
function shouldRetry(failureCount: number, error: unknown): boolean {
  const isServerFault = error instanceof ApiError && error.status !== null && error.isTransient;
  return isServerFault && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => {
        // A refusal of club content means that the cached memberships may be out of date.
        const isRefusal =
          error instanceof ApiError && (error.status === 403 || error.status === 404);
        if (isRefusal && queryKey[0] === queryKeys.allClubContent[0]) {
          void queryClient.invalidateQueries({ queryKey: queryKeys.me });
        }
      },
    }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: 60_000, gcTime: Infinity, retry: shouldRetry },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/**
 * Refetches the queries under `queryKey`, discarding responses that were requested earlier. A
 * query that no screen shows is refetched when it is next shown.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Changes a part of a query's data. It refetches only if a refetch was already due or in flight,
 * since `setQueryData` would cancel the first and the second would undo the change.
 */
export function patchQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState(queryKey);
  if (!state) return;
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data), {
    updatedAt: state.dataUpdatedAt,
  });
  const needsRefetch = state.isInvalidated || state.fetchStatus === 'fetching';
  if (needsRefetch) void refreshQueries(queryClient, queryKey);
}
