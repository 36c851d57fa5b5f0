import type { ClockState, Level } from '../lib/api/types';

const TOURNAMENT_ID = 'tournament-1';

/** A row with only `minutes` is a break. */
type LevelRow = [minutes: number, smallBlind?: number, bigBlind?: number, ante?: number];

export function buildLevels(rows: LevelRow[], tournamentId = TOURNAMENT_ID): Level[] {
  return rows.map(([minutes, smallBlind = null, bigBlind = null, ante = null], index) => ({
    id: `${tournamentId}-level-${index}`,
    tournamentId,
    index,
    kind: smallBlind === null ? 'break' : 'level',
    durationSec: minutes * 60,
    smallBlind,
    bigBlind,
    ante,
    note: null,
  }));
}

/** Started at 19:00, it has breaks at 20:00 (index 3) and 21:10 (index 8), and ends at 21:35. */
export const standardLevels = buildLevels([
  [20, 25, 50],
  [20, 50, 100],
  [20, 100, 200],
  [10],
  [15, 200, 400],
  [15, 300, 600],
  [15, 300, 600, 600],
  [15, 400, 800, 800],
  [10],
  [15, 500, 1000, 1000],
]);

/** Returns a time of day in Oslo on Tuesday 12 January 2027, in epoch milliseconds. */
export function getEveningTime(timeOfDay: string): number {
  return Date.parse(`2027-01-12T${timeOfDay}+01:00`);
}

/** Builds a running clock whose level at `currentLevelIndex` started at `startedAt`. */
export function buildClock(
  currentLevelIndex: number,
  startedAt: number,
  overrides: Partial<ClockState> = {},
): ClockState {
  const levelStartedAt = new Date(startedAt).toISOString();
  return {
    tournamentId: TOURNAMENT_ID,
    currentLevelIndex,
    levelStartedAt,
    pausedRemainingSec: null,
    updatedAt: levelStartedAt,
    entryCount: null,
    remainingPlayerCount: null,
    totalChipCount: null,
    ...overrides,
  };
}
