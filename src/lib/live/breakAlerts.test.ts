import {
  buildClock,
  buildLevels,
  getEveningTime,
  standardLevels,
} from '../../testing/clockFixtures';
import { getBreakAlerts } from './breakAlerts';

const clock = buildClock(0, getEveningTime('19:00'));

function getAlertTimes(timeOfDay: string, levels = standardLevels): number[] {
  return getBreakAlerts(clock, levels, getEveningTime(timeOfDay)).map(({ alertsAt }) =>
    alertsAt.getTime(),
  );
}

it('alerts 2 minutes before the end of each break', () => {
  expect(getAlertTimes('19:05')).toEqual(['20:08', '21:18'].map(getEveningTime));
});

it('includes the current break', () => {
  expect(getAlertTimes('21:17')).toEqual([getEveningTime('21:18')]);
});

it('omits an alert whose time has passed', () => {
  expect(getAlertTimes('21:19')).toEqual([]);
});

it('alerts halfway through a short break', () => {
  const levels = buildLevels([[20, 25, 50], [2], [20, 50, 100]]);

  expect(getAlertTimes('19:05', levels)).toEqual([getEveningTime('19:21')]);
});

it('alerts once for consecutive breaks, and never for a break that ends the structure', () => {
  const levels = buildLevels([[20, 25, 50], [10], [10], [20, 50, 100], [10]]);

  expect(getAlertTimes('19:05', levels)).toEqual([getEveningTime('19:38')]);
});
