import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';
import { useSession } from '../session/sessionContext';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

export type RankingPage = Schemas['RankingPage'];

export interface SeasonReference {
  clubId: string;
  /** Null for the most recently published season. */
  season: string | null;
}

export function getPlacementsOptions(api: ApiClient, clubId: string) {
  return infiniteQueryOptions({
    queryKey: queryKeys.club(clubId, 'results', 'placements'),
    queryFn: ({ pageParam, signal }) =>
      api.get('/clubs/{id}/results', { id: clubId, query: { cursor: pageParam }, signal }),
    ...cursorPagination,
  });
}

export function getRankingsOptions(api: ApiClient, { clubId, season }: SeasonReference) {
  return infiniteQueryOptions({
    queryKey: queryKeys.club(clubId, 'results', 'rankings', season),
    queryFn: ({ pageParam, signal }) =>
      api.get('/clubs/{id}/rankings', {
        id: clubId,
        query: { season: season ?? undefined, cursor: pageParam },
        signal,
      }),
    ...cursorPagination,
  });
}

export function usePlacements(clubId: string) {
  return useInfiniteQuery(getPlacementsOptions(useSession().api, clubId));
}

export function useRankings(reference: SeasonReference) {
  return useInfiniteQuery(getRankingsOptions(useSession().api, reference));
}
