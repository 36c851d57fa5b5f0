import { buildClock, standardLevels } from '../../testing/clockFixtures';
import { createClockTicker } from './clockTicker';

const clock = buildClock(0, 0);

beforeEach(() => jest.useFakeTimers({ now: 300 }));
afterEach(() => jest.useRealTimers());

it('ticks at the instants when the displayed second changes', () => {
  const tickTimes: number[] = [];
  createClockTicker(clock, standardLevels, Date.now, 'second').subscribe(() =>
    tickTimes.push(Date.now()),
  );

  jest.advanceTimersByTime(3000);

  expect(tickTimes).toEqual([1000, 2000, 3000]);
});

it('returns the same position throughout a level, at level resolution', () => {
  const ticker = createClockTicker(clock, standardLevels, Date.now, 'level');
  const position = ticker.getPosition();

  jest.setSystemTime(1_199_999);

  expect(ticker.getPosition()).toBe(position);
});

it('starts no timer for a paused clock', () => {
  const pausedClock = { ...clock, pausedRemainingSec: 480 };

  createClockTicker(pausedClock, standardLevels, Date.now, 'second').subscribe(jest.fn());

  expect(jest.getTimerCount()).toBe(0);
});
