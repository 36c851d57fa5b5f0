import { screen } from '@testing-library/react-native';

import type { Tournament } from '../../lib/api/types';
import { buildClock, buildLevels, getEveningTime } from '../../testing/clockFixtures';
import { buildClub, buildMembership, buildTournament } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

const ADDRESS = 'Storgata 12, Oslo';

async function launchWithTournament(overrides: Partial<Tournament> = {}) {
  const app = new TestApp({
    memberships: [buildMembership({ club: buildClub({ address: ADDRESS }) })],
  });
  serveSchedule(app.api, { tournaments: [buildTournament(overrides)] });
  await app.launch();
  return app;
}

async function openTournament(overrides: Partial<Tournament> = {}) {
  const app = await launchWithTournament(overrides);
  await press(/Friday Freezeout/);
  return app;
}

describe('the structure table', () => {
  it('skips breaks in level numbers and adds them to start times', async () => {
    await openTournament();

    expect(
      screen.getByLabelText('Level 4, blinds 200 / 400, 15 minutes, starts about 20:10'),
    ).toBeOnTheScreen();
  });

  it('names the type of ante', async () => {
    await openTournament();

    expect(
      screen.getByLabelText(/^Level 8, blinds 500 \/ 1,000, 15 minutes, BB ante 1,000/),
    ).toBeOnTheScreen();
  });

  it("shows a break's note", async () => {
    const levels = buildLevels([[10]]).map((level) => ({ ...level, note: 'Color up' }));
    await openTournament({ levels });

    expect(screen.getByText('Break · 10 min · Color up')).toBeOnTheScreen();
  });

  it('says so when no levels are published', async () => {
    await openTournament({ levels: [] });

    expect(screen.getByText("The club hasn't published the levels yet.")).toBeOnTheScreen();
  });

  it('marks the current level of a running tournament', async () => {
    const app = await openTournament();
    await app.connect();
    serveSchedule(app.api, {
      tournaments: [
        buildTournament({ status: 'running', clock: buildClock(6, getEveningTime('20:40:00')) }),
      ],
    });

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'schedule' } });

    expect(screen.getByLabelText(/^Now, Level 6/)).toBeOnTheScreen();
  });

  it('opens offline for a tournament that was only listed', async () => {
    const app = await launchWithTournament();
    await app.restart({ isOffline: true });

    await press(/Friday Freezeout/);

    expect(screen.getByLabelText(/^Level 1, blinds 25 \/ 50/)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

describe('the tournament detail', () => {
  it('shows the optional fields that the club has published', async () => {
    await openTournament({
      startingStack: 20_000,
      lateRegistrationEndIndex: 3,
      description: 'Doors open at 18.',
    });

    expect(screen.getByLabelText('Starting stack: 20,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Late entry: to 20:10')).toBeOnTheScreen();
    expect(screen.getByText('Doors open at 18.')).toBeOnTheScreen();
  });

  it('hides the optional fields that are absent', async () => {
    await openTournament();

    expect(screen.queryByText(/Starting stack|Late entry/)).toBeNull();
  });

  it('opens the address in the maps app', async () => {
    const app = await openTournament();

    await press(ADDRESS, 'link');

    expect(app.adapters.systemApps.openAddress).toHaveBeenCalledWith(ADDRESS);
  });

  it('opens the calendar form for the length of the structure', async () => {
    const app = await openTournament();

    await press('Add to calendar');

    expect(app.adapters.systemApps.openCalendarForm).toHaveBeenCalledWith({
      title: 'Friday Freezeout · Oslo Pokerklubb',
      startDate: new Date('2027-01-15T19:00+01:00'),
      endDate: new Date('2027-01-15T21:35+01:00'),
      location: ADDRESS,
    });
  });

  it('says so when the calendar cannot be opened', async () => {
    const app = await openTournament();
    jest.mocked(app.adapters.systemApps.openCalendarForm).mockRejectedValue(new Error('denied'));

    await press('Add to calendar');

    expect(screen.getByText("Couldn't open your calendar")).toBeOnTheScreen();
  });

  it('shows "Membership paused" when the member is suspended', async () => {
    const app = await openTournament();
    await app.connect();
    app.me = { ...app.me, memberships: [buildMembership({ status: 'suspended' })] };

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'membership' } });

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});

describe('the detail of a past tournament, which is not cached', () => {
  async function openEarlier() {
    const app = await launchWithTournament({ status: 'finished' });
    await press(/Earlier/);
    return app;
  }

  it('shows a skeleton while it loads', async () => {
    const app = await openEarlier();
    app.api.stall('get', '/tournaments/{id}');

    await press(/Friday Freezeout/);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows an offline state', async () => {
    const app = await openEarlier();
    await app.goOffline();

    await press(/Friday Freezeout/);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows an error whose Retry loads the structure', async () => {
    const app = await openEarlier();
    app.api.refuse('get', '/tournaments/{id}', 503, 'unavailable');
    await press(/Friday Freezeout/);
    await advanceTime(5000);

    serveSchedule(app.api, { tournaments: [buildTournament({ status: 'finished' })] });
    await press('Retry');

    expect(screen.getByLabelText(/^Level 1, blinds 25 \/ 50/)).toBeOnTheScreen();
  });
});
