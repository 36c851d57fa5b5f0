import type { ClockState, Level, Tournament } from '../api/types';

/** Where a tournament's clock is at one instant. All times are server time, in epoch milliseconds. */
export interface ClockPosition {
  level: Level;
  /** Rounded up, and from 0 to the level's duration unless the club paused with more. */
  remainingSec: number;
  /** When the level ends. For a paused clock, when it would end if it resumed now. */
  endsAt: number;
  isPaused: boolean;
  /** True when the published level has expired, and `level` follows from the structure alone. */
  isProjected: boolean;
}

export interface AverageStack {
  chipCount: number;
  /** Null when no playing level is left to take the big blind from. */
  bigBlindCount: number | null;
}

/** Returns null when `levels` has no level at the clock's index. */
export function getClockPosition(
  clock: ClockState,
  levels: Level[],
  now: number,
): ClockPosition | null {
  let level = levels[clock.currentLevelIndex];
  if (!level) return null;

  if (clock.pausedRemainingSec !== null) {
    const remainingSec = clock.pausedRemainingSec;
    const endsAt = now + remainingSec * 1000;
    return { level, remainingSec, endsAt, isPaused: true, isProjected: false };
  }

  let endsAt = Date.parse(clock.levelStartedAt) + level.durationSec * 1000;
  for (const followingLevel of levels.slice(clock.currentLevelIndex + 1)) {
    if (endsAt > now) break;
    level = followingLevel;
    endsAt += level.durationSec * 1000;
  }

  return {
    level,
    remainingSec: Math.min(Math.max(Math.ceil((endsAt - now) / 1000), 0), level.durationSec),
    endsAt,
    isPaused: false,
    isProjected: level.index !== clock.currentLevelIndex,
  };
}

/** Returns `incoming`, unless the platform issued it before `current`. */
export function selectNewerClock(
  current: ClockState | null | undefined,
  incoming: ClockState,
): ClockState {
  return current && Date.parse(incoming.updatedAt) < Date.parse(current.updatedAt)
    ? current
    : incoming;
}

/** Counts the playing levels up to and including `index`, so a break repeats the last number. */
export function getLevelNumber(levels: Level[], index: number): number {
  return levels.slice(0, index + 1).filter(({ kind }) => kind === 'level').length;
}

/** Returns the first level of `kind` after `index`. */
export function findNextLevel(levels: Level[], index: number, kind: Level['kind']): Level | null {
  return levels.slice(index + 1).find((level) => level.kind === kind) ?? null;
}

/** Returns the level whose blinds apply at `level`: itself, or during a break the next one. */
export function findPlayingLevel(levels: Level[], level: Level): Level | null {
  return level.kind === 'level' ? level : findNextLevel(levels, level.index, 'level');
}

/** Sums the durations of the levels from `startIndex` up to, but not including, `endIndex`. */
function sumDurationsSec(levels: Level[], startIndex: number, endIndex: number): number {
  return levels.slice(startIndex, endIndex).reduce((sum, level) => sum + level.durationSec, 0);
}

/** Returns the clock time that is left before the later level at `index` starts. */
export function getSecondsUntilLevel(
  position: ClockPosition,
  levels: Level[],
  index: number,
): number {
  return position.remainingSec + sumDurationsSec(levels, position.level.index + 1, index);
}

/** Estimates when the later level at `index` starts. `levels.length` gives the structure's end. */
export function estimateLevelStartTime(
  position: ClockPosition,
  levels: Level[],
  index: number,
): Date {
  return new Date(
    position.endsAt + sumDurationsSec(levels, position.level.index + 1, index) * 1000,
  );
}

function getPlannedStartTime(startsAt: string, levels: Level[], index: number): Date {
  return new Date(Date.parse(startsAt) + sumDurationsSec(levels, 0, index) * 1000);
}

/**
 * Estimates each level's start: from `startsAt` while `position` is null, and otherwise from the
 * clock. Levels that have already started are then null, since past pauses are not published.
 */
export function estimateLevelStartTimes(
  startsAt: string,
  levels: Level[],
  position: ClockPosition | null,
): (Date | null)[] {
  return levels.map(({ index }) => {
    if (position === null) return getPlannedStartTime(startsAt, levels, index);
    return index > position.level.index ? estimateLevelStartTime(position, levels, index) : null;
  });
}

/**
 * Estimates when late registration closes, which is at the end of the level at
 * `lateRegistrationEndIndex`. Returns null when there is no such level or the clock has passed it.
 */
export function estimateLateRegistrationEnd(
  tournament: Pick<Tournament, 'startsAt' | 'lateRegistrationEndIndex'>,
  levels: Level[],
  position: ClockPosition | null,
): Date | null {
  const endIndex = tournament.lateRegistrationEndIndex;
  if (endIndex === null || endIndex >= levels.length) return null;
  if (position === null) return getPlannedStartTime(tournament.startsAt, levels, endIndex + 1);
  if (position.level.index > endIndex) return null;
  return estimateLevelStartTime(position, levels, endIndex + 1);
}

/** Returns null unless the club publishes both the chip count and the remaining players. */
export function getAverageStack(
  { totalChipCount, remainingPlayerCount }: ClockState,
  bigBlind: number | null,
): AverageStack | null {
  if (!totalChipCount || !remainingPlayerCount) return null;
  const chipCount = Math.round(totalChipCount / remainingPlayerCount);
  return { chipCount, bigBlindCount: bigBlind ? Math.round(chipCount / bigBlind) : null };
}

/** Formats `totalSec` as `MM:SS`, or as `H:MM:SS` from one hour. */
export function formatCountdown(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutesAndSeconds = [Math.floor(totalSec / 60) % 60, totalSec % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
