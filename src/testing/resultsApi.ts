import type { RankingRow, Result } from '../lib/api/types';
import type { FakeApi } from './fakeApi';
import { PAGE_SIZE } from './paginate';

export const CURRENT_SEASON = '2026/27';

type RowInput = Pick<RankingRow, 'rank' | 'points'> & Partial<RankingRow>;

export interface PublishedResults {
  /** Newest first. */
  placements?: Result[];
  /** Most recently published first. */
  seasons?: [season: string, rows: RowInput[]][];
}

export function buildPlacement(overrides: Partial<Result> = {}): Result {
  return {
    id: 'result-1',
    tournamentId: 'tournament-1',
    profileId: 'profile-1',
    position: 3,
    fieldSize: 24,
    points: null,
    title: 'New Year Freezeout',
    startsAt: '2027-01-08T18:00:00.000Z',
    ...overrides,
  };
}

/** Returns `rowCount` rows that are 10 points apart. The last one has 10 points. */
export function buildRankingRows(rowCount: number, myRank: number | null): RowInput[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    rank: index + 1,
    points: (rowCount - index) * 10,
    isMe: index + 1 === myRank,
  }));
}

function getPage<Item>(items: Item[], cursor = '0') {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    totalCount: items.length,
  };
}

/** Serves each club's placements and leaderboards, by club ID. */
export function serveResults(
  api: FakeApi,
  resultsByClubId: Record<string, PublishedResults>,
): void {
  api.handle('get', '/clubs/{id}/results', ({ id, query }) => {
    const { placements = [] } = resultsByClubId[id] ?? {};
    const positions = placements.map(({ position }) => position);
    const bestPosition = positions.length > 0 ? Math.min(...positions) : null;
    return { ...getPage(placements, query.cursor), bestPosition };
  });

  api.handle('get', '/clubs/{id}/rankings', ({ id: clubId, query }) => {
    const rowsBySeason = new Map(resultsByClubId[clubId]?.seasons);
    const seasons = [...rowsBySeason.keys()];
    const season = query.season ?? seasons[0] ?? '';
    const rows = (rowsBySeason.get(season) ?? []).map((row, index): RankingRow => {
      return { clubId, season, index, name: `Player ${index + 1}`, isMe: false, ...row };
    });
    const myRow = rows.find(({ isMe }) => isMe) ?? null;
    const nextRankRow = rows.filter(({ rank }) => myRow && rank < myRow.rank).at(-1) ?? null;
    return { ...getPage(rows, query.cursor), season: season || null, seasons, myRow, nextRankRow };
  });
}
