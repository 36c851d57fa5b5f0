import { useQuery } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import type { Club } from '../api/types';
import { useSession } from '../session/sessionContext';
import { queryKeys } from './queryKeys';

const MAX_PAGE_SIZE = 200;

async function fetchAllListedClubs(api: ApiClient, signal: AbortSignal): Promise<Club[]> {
  const clubs: Club[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/clubs', { query: { cursor, limit: MAX_PAGE_SIZE }, signal });
    clubs.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return clubs;
}

/** Loads every page, because the map and the order by distance need all the clubs. */
export function useListedClubs() {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.listedClubs,
    queryFn: ({ signal }) => fetchAllListedClubs(api, signal),
  });
}
