import * as fc from 'fast-check';

import {
  buildClock,
  buildLevels,
  getEveningTime,
  standardLevels,
} from '../../testing/clockFixtures';
import type { ClockState } from '../api/types';
import {
  type ClockPosition,
  estimateLateRegistrationEnd,
  estimateLevelStartTimes,
  findNextLevel,
  formatCountdown,
  getAverageStack,
  getClockPosition,
  getLevelNumber,
  getSecondsUntilLevel,
  selectNewerClock,
} from './clock';

const startsAt = new Date(getEveningTime('19:00')).toISOString();
const thirdLevelClock = buildClock(2, getEveningTime('19:40'));

function getPositionAt(timeOfDay: string, clock: ClockState = thirdLevelClock): ClockPosition {
  const position = getClockPosition(clock, standardLevels, getEveningTime(timeOfDay));
  if (!position) throw new Error(`standardLevels has no index ${clock.currentLevelIndex}.`);
  return position;
}

function getEveningDate(timeOfDay: string): Date {
  return new Date(getEveningTime(timeOfDay));
}

describe('getClockPosition', () => {
  it('subtracts the elapsed time from the duration', () => {
    expect(getPositionAt('19:52')).toMatchObject({ remainingSec: 480, isProjected: false });
  });

  it('rounds a partial second up', () => {
    expect(getPositionAt('19:59:59.999').remainingSec).toBe(1);
  });

  it('starts the following level at the instant that a level expires', () => {
    expect(getPositionAt('20:00')).toMatchObject({ level: { kind: 'break' }, remainingSec: 600 });
  });

  it('projects through the structure when no update arrives', () => {
    expect(getPositionAt('20:17')).toMatchObject({
      level: { index: 4, smallBlind: 200, bigBlind: 400 },
      remainingSec: 480,
      isProjected: true,
    });
  });

  it('holds at zero after the last level', () => {
    expect(getPositionAt('23:00')).toMatchObject({ level: { index: 9 }, remainingSec: 0 });
  });

  it('holds at the full duration until the level starts', () => {
    expect(getPositionAt('19:39:30').remainingSec).toBe(1200);
  });

  it.each([480, 0])('never advances a clock that is paused at %i s', (pausedRemainingSec) => {
    expect(getPositionAt('23:00', { ...thirdLevelClock, pausedRemainingSec })).toMatchObject({
      level: { index: 2 },
      remainingSec: pausedRemainingSec,
      isPaused: true,
    });
  });

  it('is unaffected by the daylight-saving change', () => {
    const clock = buildClock(0, Date.parse('2027-10-31T00:50Z'));

    const position = getClockPosition(clock, standardLevels, Date.parse('2027-10-31T01:05Z'));

    expect(position?.remainingSec).toBe(300);
  });

  it('returns null for an index outside the structure', () => {
    expect(getClockPosition(buildClock(10, 0), standardLevels, 0)).toBeNull();
  });

  it('accounts for every second of any structure', async () => {
    const durationsInMinutes = fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 });

    await fc.assert(
      fc.property(durationsInMinutes, fc.nat(12 * 3_600_000), (durations, elapsedMs) => {
        const levels = buildLevels(durations.map((minutes) => [minutes, 25, 50]));
        const totalMs = durations.reduce((sum, minutes) => sum + minutes * 60_000, 0);

        const position = getClockPosition(buildClock(0, 0), levels, elapsedMs);

        expect(position && getSecondsUntilLevel(position, levels, levels.length)).toBe(
          Math.max(Math.ceil((totalMs - elapsedMs) / 1000), 0),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('selectNewerClock', () => {
  const olderClock = buildClock(2, getEveningTime('19:40'), { pausedRemainingSec: 480 });
  const newerClock = buildClock(2, getEveningTime('19:41:30'));

  it('ignores an older state', () => {
    expect(selectNewerClock(newerClock, olderClock)).toBe(newerClock);
  });

  it('takes a newer state', () => {
    expect(selectNewerClock(olderClock, newerClock)).toBe(newerClock);
  });

  it('takes the first state', () => {
    expect(selectNewerClock(null, olderClock)).toBe(olderClock);
  });
});

describe('structure', () => {
  it('numbers the levels without the breaks', () => {
    const levelNumbers = standardLevels
      .filter(({ kind }) => kind === 'level')
      .map(({ index }) => getLevelNumber(standardLevels, index));

    expect(levelNumbers).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  it('skips a break to find the next level', () => {
    expect(findNextLevel(standardLevels, 2, 'level')?.index).toBe(4);
  });

  it('finds no break after the last one', () => {
    expect(findNextLevel(standardLevels, 8, 'break')).toBeNull();
  });

  it('adds the levels in between to the time until the next break', () => {
    expect(getSecondsUntilLevel(getPositionAt('20:17'), standardLevels, 8)).toBe(53 * 60);
  });
});

describe('estimateLevelStartTimes', () => {
  it('counts from the planned start before the clock runs', () => {
    const startTimes = estimateLevelStartTimes(startsAt, standardLevels, null);

    expect(startTimes.slice(2, 5)).toEqual(['19:40', '20:00', '20:10'].map(getEveningDate));
  });

  it('counts from a clock that runs late, for the levels that are left', () => {
    const position = getPositionAt('19:50', buildClock(2, getEveningTime('19:47')));

    const startTimes = estimateLevelStartTimes(startsAt, standardLevels, position);

    expect(startTimes.slice(2, 5)).toEqual([null, ...['20:07', '20:17'].map(getEveningDate)]);
  });

  it('assumes that a paused clock resumes now', () => {
    const position = getPositionAt('20:30', { ...thirdLevelClock, pausedRemainingSec: 300 });

    const startTimes = estimateLevelStartTimes(startsAt, standardLevels, position);

    expect(startTimes[3]).toEqual(getEveningDate('20:35'));
  });
});

describe('estimateLateRegistrationEnd', () => {
  const tournament = { startsAt, lateRegistrationEndIndex: 3 };

  it('is the planned end of the last late-registration level', () => {
    expect(estimateLateRegistrationEnd(tournament, standardLevels, null)).toEqual(
      getEveningDate('20:10'),
    );
  });

  it('follows a clock that runs late', () => {
    const position = getPositionAt('20:10', buildClock(3, getEveningTime('20:05')));

    expect(estimateLateRegistrationEnd(tournament, standardLevels, position)).toEqual(
      getEveningDate('20:15'),
    );
  });

  it('is null once the clock has passed that level', () => {
    const position = getPositionAt('20:10');

    expect(estimateLateRegistrationEnd(tournament, standardLevels, position)).toBeNull();
  });

  it.each([null, 10])('is null for the index %p', (lateRegistrationEndIndex) => {
    expect(
      estimateLateRegistrationEnd({ startsAt, lateRegistrationEndIndex }, standardLevels, null),
    ).toBeNull();
  });
});

describe('getAverageStack', () => {
  const clock = { ...thirdLevelClock, totalChipCount: 480_000, remainingPlayerCount: 18 };

  it('gives the average in chips and big blinds', () => {
    expect(getAverageStack(clock, 600)).toEqual({ chipCount: 26_667, bigBlindCount: 44 });
  });

  it('gives only chips without a big blind', () => {
    expect(getAverageStack(clock, null)).toEqual({ chipCount: 26_667, bigBlindCount: null });
  });

  it('is null with no players left', () => {
    expect(getAverageStack({ ...clock, remainingPlayerCount: 0 }, 600)).toBeNull();
  });
});

it.each([
  [0, '00:00'],
  [480, '08:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [5425, '1:30:25'],
])('formatCountdown formats %i s as %s', (totalSec, expected) => {
  expect(formatCountdown(totalSec)).toBe(expected);
});
