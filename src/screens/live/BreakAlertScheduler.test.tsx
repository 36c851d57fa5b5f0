import { screen } from '@testing-library/react-native';

import { buildClock, getEveningTime } from '../../testing/clockFixtures';
import { buildMembership, NOW } from '../../testing/fixtures';
import { openTab, press } from '../../testing/interactions';
import { buildClockUpdate, buildRunningTournament, openLive } from '../../testing/liveApp';
import { serveSchedule } from '../../testing/scheduleApi';
import { TestApp } from '../../testing/testApp';

const SWITCH_LABEL = 'Alert me before the break ends';

function toggleAlert(): Promise<void> {
  return press(SWITCH_LABEL, 'switch');
}

async function openLiveWithAlert(app = new TestApp()): Promise<TestApp> {
  await openLive([buildRunningTournament()], app);
  await toggleAlert();
  return app;
}

function getScheduled({ adapters }: TestApp) {
  return jest.mocked(adapters.localNotifications.replaceAll).mock.lastCall?.[0];
}

function getScheduledTimes(app: TestApp) {
  return getScheduled(app)?.map(({ date }) => date.getTime());
}

it('schedules a notification 2 minutes before play resumes', async () => {
  const app = await openLiveWithAlert();

  expect(getScheduled(app)).toEqual([
    {
      title: 'Play resumes at 21:20',
      body: 'Oslo Pokerklubb · Tuesday Deepstack\nLevel 8: 500 / 1,000 · BB ante 1,000',
      data: { category: 'live', clubId: 'oslo', target: 'live', targetId: 'tournament-1' },
      date: new Date(getEveningTime('21:18')),
    },
  ]);
});

it('asks for exact delivery', async () => {
  const app = await openLiveWithAlert();

  expect(app.adapters.localNotifications.requestExactDelivery).toHaveBeenCalledTimes(1);
});

it('can be turned on with no signal', async () => {
  const app = await openLive();
  await app.goOffline();

  await toggleAlert();

  expect(getScheduledTimes(app)).toEqual([getEveningTime('21:18')]);
});

it("schedules on the phone's clock when that is an hour fast", async () => {
  const app = new TestApp();
  jest.setSystemTime(getEveningTime('21:47'));
  app.socketServer.clockOffsetMs = -3_600_000;

  await openLiveWithAlert(app);

  expect(getScheduledTimes(app)).toEqual([getEveningTime('22:18')]);
});

it('reschedules on a clock update while another tab is in front', async () => {
  const app = await openLiveWithAlert();
  await openTab('News');

  await app.emit({ type: 'clock', data: buildClock(6, NOW) });

  expect(getScheduledTimes(app)).toEqual([getEveningTime('21:25')]);
});

it('keeps the alert after an offline restart, before Live is opened', async () => {
  const app = await openLiveWithAlert();
  jest.mocked(app.adapters.localNotifications.replaceAll).mockClear();

  await app.restart({ isOffline: true });

  expect(getScheduledTimes(app)).toEqual([getEveningTime('21:18')]);
});

describe('cancels the notifications', () => {
  it('on a pause', async () => {
    const app = await openLiveWithAlert();

    await app.emit({ type: 'clock', data: buildClockUpdate({ pausedRemainingSec: 480 }) });

    expect(getScheduled(app)).toEqual([]);
  });

  it('when the member turns the alert off', async () => {
    const app = await openLiveWithAlert();

    await toggleAlert();

    expect(getScheduled(app)).toEqual([]);
  });

  it('when the tournament finishes', async () => {
    const app = await openLiveWithAlert();
    serveSchedule(app.api, { tournaments: [] });

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'schedule' } });

    expect(getScheduled(app)).toEqual([]);
  });

  it('when the membership is suspended', async () => {
    const app = await openLiveWithAlert();
    app.me.memberships = [buildMembership({ status: 'suspended' })];

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'membership' } });

    expect(getScheduled(app)).toEqual([]);
  });
});

it('stays off and links to the settings when notifications are denied', async () => {
  const app = new TestApp();
  jest.mocked(app.adapters.push.requestPermission).mockResolvedValue('denied');
  await openLiveWithAlert(app);

  await press(/Notifications are off/);

  expect(screen.getByRole('switch', { name: SWITCH_LABEL })).not.toBeChecked();
  expect(app.adapters.systemApps.openSettings).toHaveBeenCalled();
});

it('starts once the member allows notifications in the settings', async () => {
  const app = new TestApp();
  jest.mocked(app.adapters.push.requestPermission).mockResolvedValue('denied');
  await openLiveWithAlert(app);
  expect(getScheduled(app)).toEqual([]);

  await app.setAppState('background');
  jest.mocked(app.adapters.push.getPermission).mockResolvedValue('granted');
  await app.setAppState('active');

  expect(getScheduledTimes(app)).toEqual([getEveningTime('21:18')]);
});

it('tells the member when the phone cannot schedule it', async () => {
  const app = new TestApp();
  jest.mocked(app.adapters.localNotifications.replaceAll).mockRejectedValue(new Error('Failed.'));

  await openLiveWithAlert(app);

  expect(screen.getByText("Couldn't set the break alert")).toBeOnTheScreen();
});

it('is not offered after the last break', async () => {
  await openLive([buildRunningTournament({ clock: buildClock(9, NOW) })]);

  expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();
});
