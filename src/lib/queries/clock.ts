import {
  replaceEqualDeep,
  type InfiniteData,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

import type { ClockState, Level, Page, Tournament } from '../api/types';
import { selectNewerClock } from '../live/clock';
import { getItems, mapItems } from './pagination';
import { queryKeys } from './queryKeys';

type TournamentPages = InfiniteData<Page<Tournament>>;

export function isLive({ status }: Pick<Tournament, 'status'>): boolean {
  return status === 'running' || status === 'paused';
}

/** Applies `incomingClock` unless it is older, and keeps the status in step as the server does. */
function mergeClock(tournament: Tournament, incomingClock: ClockState): Tournament {
  const clock = selectNewerClock(tournament.clock, incomingClock);
  const liveStatus = clock.pausedRemainingSec === null ? 'running' : 'paused';
  return { ...tournament, clock, status: isLive(tournament) ? liveStatus : tournament.status };
}

/** The `structuralSharing` of upcoming tournaments: a response never replaces a newer clock. */
export function keepNewerClocks(cachedData: unknown, fetchedData: unknown): unknown {
  const cachedTournaments = getItems(cachedData as TournamentPages | undefined);
  const mergedData = mapItems(fetchedData as TournamentPages, (tournament: Tournament) => {
    const cachedClock = cachedTournaments.find(({ id }) => id === tournament.id)?.clock;
    const isCachedNewer =
      cachedClock &&
      (!tournament.clock || selectNewerClock(cachedClock, tournament.clock) === cachedClock);
    return isCachedNewer ? mergeClock(tournament, cachedClock) : tournament;
  });
  return replaceEqualDeep(cachedData, mergedData);
}

function isUpcomingTournamentList({ queryKey }: Query): boolean {
  return queryKey.includes('tournament') && queryKey.includes('upcoming');
}

function runAfterFetch(queryClient: QueryClient, query: Query, callback: () => void): void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query !== query || query.state.fetchStatus === 'fetching') return;
    unsubscribe();
    callback();
  });
}

/** Socket events name no club, so this looks for the tournament in every club's list. */
function updateCachedTournament(
  queryClient: QueryClient,
  tournamentId: string,
  update: (tournament: Tournament) => Tournament,
): void {
  function updateList(query: Query): void {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data === undefined) return;
    const updatedData = mapItems(data as TournamentPages, (tournament: Tournament) =>
      tournament.id === tournamentId ? update(tournament) : tournament,
    );
    // Every heartbeat repeats the running clocks, which must not render or persist anything.
    if (replaceEqualDeep(data, updatedData) === data) return;
    // The rest of the list is no fresher than it was.
    queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }

  const listQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.allClubContent, predicate: isUpcomingTournamentList });
  for (const query of listQueries) {
    updateList(query);
    // A response in flight may have been read before the event.
    if (query.state.fetchStatus === 'fetching')
      runAfterFetch(queryClient, query, () => updateList(query));
  }
}

export function storeClock(queryClient: QueryClient, clock: ClockState): void {
  updateCachedTournament(queryClient, clock.tournamentId, (tournament) =>
    mergeClock(tournament, clock),
  );
}

export function storeLevels(queryClient: QueryClient, tournamentId: string, levels: Level[]): void {
  updateCachedTournament(queryClient, tournamentId, (tournament) => ({ ...tournament, levels }));
}
