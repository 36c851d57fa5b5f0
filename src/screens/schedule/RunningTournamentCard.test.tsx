import { screen } from '@testing-library/react-native';

import type { ClockState } from '../../lib/api/types';
import { buildClock } from '../../testing/clockFixtures';
import { NOW } from '../../testing/fixtures';
import { buildRunningTournament, runningClock } from '../../testing/liveApp';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

async function launchWithClock(clock: ClockState | null): Promise<TestApp> {
  const app = new TestApp();
  serveSchedule(app.api, { tournaments: [buildRunningTournament({ clock })] });
  await app.launch();
  await app.connect();
  return app;
}

const getCard = () => screen.getByRole('button', { name: /Tuesday Deepstack/ });

it('shows the level, the blinds and the ticking clock', async () => {
  await launchWithClock(runningClock);

  await advanceTime(1000);

  expect(getCard()).toHaveTextContent(
    'Live now · Level 6Tuesday Deepstack07:59300 / 600 · BB ante 600',
  );
});

it.each([
  ['a break', buildClock(8, NOW), /Live now · Break.*Next: 500 \/ 1,000/],
  ['a pause', { ...runningClock, pausedRemainingSec: 0 }, /Clock paused · Level 6.*00:00/],
  ['a missing clock', null, /Waiting for the clock/],
])('shows %s', async (_, clock, expected) => {
  await launchWithClock(clock);

  expect(getCard()).toHaveTextContent(expected);
});

it.each([
  ['the published level', runningClock, /^Reconnecting · Level 6/],
  ['a projected level', buildClock(6, NOW - 1_000_000), /^Estimated · Level 7/],
])('does not show %s as live once the socket is silent', async (_, clock, expected) => {
  await launchWithClock(clock);

  await advanceTime(25_000);

  expect(getCard()).toHaveTextContent(expected);
});
