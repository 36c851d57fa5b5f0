import { screen } from '@testing-library/react-native';

import type { ClockState, Tournament } from '../lib/api/types';
import { buildClock } from './clockFixtures';
import { buildTournament, NOW } from './fixtures';
import { openTab } from './interactions';
import { serveSchedule } from './scheduleApi';
import { advanceTime, TestApp } from './testApp';

/** At `NOW` (20:47) it is in level 6 of `standardLevels`, with 08:00 left and a break at 21:10. */
export const runningClock = buildClock(6, NOW - 7 * 60_000);

export function buildRunningTournament(overrides: Partial<Tournament> = {}): Tournament {
  return buildTournament({
    title: 'Tuesday Deepstack',
    startsAt: '2027-01-12T18:00:00.000Z',
    status: 'running',
    clock: runningClock,
    ...overrides,
  });
}

/** Returns `runningClock` with `changes`, as the platform would publish it now. */
export function buildClockUpdate(changes: Partial<ClockState>): ClockState {
  return { ...runningClock, updatedAt: new Date().toISOString(), ...changes };
}

/** Launches the app with an open socket, and opens Live. */
export async function openLive(
  tournaments = [buildRunningTournament()],
  app = new TestApp(),
): Promise<TestApp> {
  serveSchedule(app.api, { tournaments });
  await app.launch();
  await app.connect();
  await openTab('Live');
  return app;
}

/** Advances the time with a heartbeat at least every 10 s, so that the socket stays connected. */
export async function advanceConnected(app: TestApp, durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 10_000) {
    await advanceTime(Math.min(remainingMs, 10_000));
    await app.emit({ type: 'heartbeat', data: null });
  }
}

/** Returns the level's countdown on the screen that is in front. */
export function getCountdown() {
  return screen.getAllByRole('timer')[0];
}
