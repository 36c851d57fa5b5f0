import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildClock } from '../../testing/clockFixtures';
import { NOW } from '../../testing/fixtures';
import { openTab, press } from '../../testing/interactions';
import {
  buildClockUpdate,
  buildRunningTournament,
  getCountdown,
  openLive,
} from '../../testing/liveApp';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

const almostExpiredClock = buildClock(6, NOW - 899_000);

describe('keep-awake', () => {
  it('is on while the clock is shown', async () => {
    const { adapters } = await openLive();

    expect(adapters.display.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('ends on another tab', async () => {
    const { adapters } = await openLive();

    await openTab('Schedule');

    expect(adapters.display.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  it('stays off when no tournament is live', async () => {
    const { adapters } = await openLive([]);

    expect(adapters.display.setKeepAwake).not.toHaveBeenCalled();
  });
});

describe('a level change', () => {
  it('plays one haptic and announces the blinds', async () => {
    const { adapters } = await openLive([buildRunningTournament({ clock: almostExpiredClock })]);

    await advanceTime(3000);

    expect(adapters.haptics.playAlert).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Level 7, 400 / 800 · BB ante 800',
    );
  });

  it('is not repeated when the server confirms it', async () => {
    const app = await openLive([buildRunningTournament({ clock: almostExpiredClock })]);
    await advanceTime(1000);

    await app.emit({ type: 'clock', data: buildClock(7, Date.now()) });

    expect(app.adapters.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  it('is silent when it happened on another tab', async () => {
    const { adapters } = await openLive([buildRunningTournament({ clock: almostExpiredClock })]);
    await openTab('News');
    await advanceTime(3000);

    await openTab('Live');

    expect(screen.getByText('Level 7')).toBeOnTheScreen();
    expect(adapters.haptics.playAlert).not.toHaveBeenCalled();
  });
});

describe('full screen', () => {
  async function openFullScreen(...args: Parameters<typeof openLive>) {
    const app = await openLive(...args);
    await press('Full screen');
    return app;
  }

  it('turns to landscape and stays awake', async () => {
    const { adapters } = await openFullScreen();

    expect(adapters.display.lockOrientation).toHaveBeenLastCalledWith('landscape');
    expect(adapters.display.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('shows the ticking clock and the blinds', async () => {
    await openFullScreen();

    await advanceTime(1000);

    expect(getCountdown()).toHaveTextContent('07:59');
    expect(screen.getByText('300 / 600')).toBeOnTheScreen();
  });

  it('shows a pause', async () => {
    const app = await openFullScreen();

    await app.emit({ type: 'clock', data: buildClockUpdate({ pausedRemainingSec: 480 }) });

    expect(screen.getByText('Clock paused')).toBeOnTheScreen();
  });

  it('shows a lost connection', async () => {
    const app = await openFullScreen();

    await app.goOffline();

    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  it('marks a level that it projected offline as estimated', async () => {
    const app = await openFullScreen([buildRunningTournament({ clock: almostExpiredClock })]);
    await app.goOffline();

    await advanceTime(1000);

    expect(screen.getByText('Level 7 · Estimated')).toBeOnTheScreen();
  });

  it('plays one haptic for a level change, although Live is mounted below', async () => {
    const { adapters } = await openFullScreen([
      buildRunningTournament({ clock: almostExpiredClock }),
    ]);

    await advanceTime(1000);

    expect(adapters.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  it('returns to portrait on exit, still awake', async () => {
    const { adapters } = await openFullScreen();

    await press('Exit full screen');

    expect(adapters.display.lockOrientation).toHaveBeenLastCalledWith('portrait');
    expect(adapters.display.setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  it('closes when the tournament finishes', async () => {
    const app = await openFullScreen();
    serveSchedule(app.api, { tournaments: [] });

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'schedule' } });

    expect(screen.getByText('No live tournament')).toBeOnTheScreen();
  });

  it('works on a phone that refuses to rotate', async () => {
    const app = new TestApp();
    jest.mocked(app.adapters.display.lockOrientation).mockRejectedValue(new Error('Unsupported.'));

    await openFullScreen([buildRunningTournament()], app);

    expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  });
});
