import { screen } from '@testing-library/react-native';

import { buildClock, buildLevels, getEveningTime } from '../../testing/clockFixtures';
import { buildPage, NOW } from '../../testing/fixtures';
import { openTab, pullToRefresh } from '../../testing/interactions';
import {
  advanceConnected,
  buildClockUpdate,
  buildRunningTournament,
  getCountdown,
  openLive,
  runningClock,
} from '../../testing/liveApp';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

const HOUR_MS = 3_600_000;

async function pauseClock(app: TestApp) {
  const clock = buildClockUpdate({ pausedRemainingSec: 480 });
  await app.emit({ type: 'clock', data: clock });
  return clock;
}

describe('counting', () => {
  it('counts down each second', async () => {
    await openLive();

    await advanceTime(1000);

    expect(getCountdown()).toHaveTextContent('07:59');
  });

  it('moves to the next level by itself, unmarked while connected', async () => {
    const app = await openLive([buildRunningTournament({ clock: buildClock(6, NOW - 898_000) })]);

    await advanceConnected(app, 2000);

    expect(screen.getByText('Level 7')).toBeOnTheScreen();
    expect(screen.queryByText('Estimated')).toBeNull();
    expect(getCountdown()).toHaveTextContent('15:00');
  });

  it('holds at 00:00 after the last level', async () => {
    await openLive([buildRunningTournament({ clock: buildClock(9, NOW - HOUR_MS) })]);

    expect(getCountdown()).toHaveTextContent('00:00');
  });

  it('corrects a phone clock that is an hour fast, also after a restart with no network', async () => {
    const app = new TestApp();
    jest.setSystemTime(NOW + HOUR_MS);
    app.socketServer.clockOffsetMs = -HOUR_MS;
    await openLive([buildRunningTournament()], app);
    expect(getCountdown()).toHaveTextContent('08:00');

    await app.quit();
    await app.goOffline();
    jest.setSystemTime(NOW + HOUR_MS);
    await app.launchWithStoredState();
    await openTab('Live');

    expect(getCountdown()).toHaveTextContent('08:00');
  });

  it('catches up after the phone slept for 300 s with no timer firing', async () => {
    const app = await openLive();
    await app.setAppState('background');

    jest.setSystemTime(NOW + 300_000);
    await app.setAppState('active');

    expect(getCountdown()).toHaveTextContent('03:00');
  });
});

describe('without a connection', () => {
  async function resumeOfflineAfterBreak() {
    const app = new TestApp();
    jest.setSystemTime(getEveningTime('19:55'));
    await openLive(
      [buildRunningTournament({ clock: buildClock(2, getEveningTime('19:40')) })],
      app,
    );
    await app.setAppState('background');
    await app.goOffline();
    jest.setSystemTime(getEveningTime('20:17'));
    await app.setAppState('active');
    return app;
  }

  it('continues through the cached levels and marks the level as estimated', async () => {
    await resumeOfflineAfterBreak();

    expect(getCountdown()).toHaveTextContent('08:00');
    for (const text of ['Level 4', 'Estimated', '200 / 400', '53:00', 'Reconnecting']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it("replaces the estimate with the server's clock on reconnect", async () => {
    const app = await resumeOfflineAfterBreak();
    const clock = buildClock(3, getEveningTime('20:10'));
    serveSchedule(app.api, { tournaments: [buildRunningTournament({ clock })] });

    await app.goOnline();
    await app.connect();

    expect(getCountdown()).toHaveTextContent('03:00');
    expect(screen.queryByText(/Estimated|Reconnecting/)).toBeNull();
  });

  it('shows "Reconnecting" within 25 s of a silent socket, and keeps counting', async () => {
    await openLive();
    expect(screen.queryByText('Reconnecting')).toBeNull();

    await advanceTime(25_000);

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('07:35');
  });
});

describe('updates', () => {
  it('freezes while paused', async () => {
    const app = await openLive();

    await pauseClock(app);
    await advanceConnected(app, 90_000);

    expect(screen.getByRole('status')).toHaveTextContent(/Clock paused/);
    expect(getCountdown()).toHaveTextContent('08:00');
  });

  it('ignores a repeated pause after the resume, on Live and on Schedule', async () => {
    const app = await openLive();
    const pausedClock = await pauseClock(app);
    await advanceConnected(app, 90_000);
    const levelStartedAt = new Date(Date.now() - 420_000).toISOString();
    await app.emit({ type: 'clock', data: buildClockUpdate({ levelStartedAt }) });
    await advanceConnected(app, 10_000);

    await app.emit({ type: 'clock', data: pausedClock });

    expect(getCountdown()).toHaveTextContent('07:50');
    await openTab('Schedule');
    expect(getCountdown()).toHaveTextContent('07:50');
  });

  it('ignores an older clock from REST', async () => {
    const app = await openLive();
    await pauseClock(app);

    await pullToRefresh();

    expect(screen.getByText('Clock paused')).toBeOnTheScreen();
  });

  it('keeps a clock that arrives while the first response is in flight', async () => {
    const app = new TestApp();
    const page = buildPage([buildRunningTournament({ clock: null })]);
    app.api.handle(
      'get',
      '/clubs/{id}/tournaments',
      () => new Promise((resolve) => setTimeout(resolve, 2000, page)),
    );
    await app.launch();
    await app.connect();
    await openTab('Live');

    await app.emit({ type: 'clock', data: runningClock });
    await advanceTime(2500);

    expect(getCountdown()).toHaveTextContent('07:58');
  });

  it('applies a changed structure', async () => {
    const app = await openLive([buildRunningTournament({ clock: buildClock(0, NOW) })]);

    const levels = buildLevels([[30, 1250, 2500]]);
    await app.emit({ type: 'levels', data: { tournamentId: 'tournament-1', levels } });

    expect(screen.getByText('1,250 / 2,500')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('30:00');
  });

  it("ignores another tournament's clock", async () => {
    const app = await openLive();

    await app.emit({ type: 'clock', data: buildClock(0, NOW, { tournamentId: 'other' }) });

    expect(getCountdown()).toHaveTextContent('08:00');
  });

  it('removes the clock when the tournament finishes', async () => {
    const app = await openLive();
    serveSchedule(app.api, { tournaments: [buildRunningTournament({ status: 'finished' })] });

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'schedule' } });

    expect(screen.getByText('No live tournament')).toBeOnTheScreen();
  });
});
