import { screen } from '@testing-library/react-native';

import { buildClock, buildLevels, standardLevels } from '../../testing/clockFixtures';
import { buildMembership, buildTournament, NOW } from '../../testing/fixtures';
import { openTab, press, pullToRefresh } from '../../testing/interactions';
import {
  buildRunningTournament,
  getCountdown,
  openLive,
  runningClock,
} from '../../testing/liveApp';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

const fieldCounts = { entryCount: 24, remainingPlayerCount: 18, totalChipCount: 480_000 };

function getTile(label: string) {
  return screen.getByText(label).parent;
}

describe('a running level', () => {
  it('shows the level, the countdown, the blinds and the ante', async () => {
    await openLive();

    expect(getCountdown()).toHaveTextContent('08:00');
    for (const text of ['Tuesday Deepstack', 'Level 6', 'of 15 min', '300 / 600', 'BB ante 600']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the next level and the next break', async () => {
    await openLive();

    expect(getTile('Next level')).toHaveTextContent('Next level400 / 800BB ante 800');
    expect(getTile('Next break')).toHaveTextContent('Next break23:00at 21:10');
  });

  it('says that no level and no break are left', async () => {
    await openLive([buildRunningTournament({ clock: buildClock(9, NOW) })]);

    expect(screen.getAllByText('None left')).toHaveLength(2);
  });

  it('hides an ante of 0', async () => {
    const levels = buildLevels([[20, 25, 75, 0]]);
    await openLive([buildRunningTournament({ levels, clock: buildClock(0, NOW) })]);

    expect(screen.queryByText(/ante/i)).toBeNull();
  });

  it('shows six-digit blinds in full, and the hours of a long level', async () => {
    const levels = buildLevels([[90, 100_000, 200_000]]);
    await openLive([buildRunningTournament({ levels, clock: buildClock(0, NOW) })]);

    expect(screen.getByText('100,000 / 200,000')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('1:30:00');
  });

  it('shows the players left and the average stack', async () => {
    await openLive([buildRunningTournament({ clock: { ...runningClock, ...fieldCounts } })]);

    expect(getTile('Players left')).toHaveTextContent('Players left18of 24');
    expect(getTile('Average stack')).toHaveTextContent('Average stack26,66744 BB');
  });

  it('hides the figures that the club does not publish', async () => {
    await openLive();

    expect(screen.queryByText(/Players left|Average stack|Late registration/)).toBeNull();
  });

  it.each([
    { lateRegistrationEndIndex: 8, expected: 'Late registration until 21:20' },
    { lateRegistrationEndIndex: 3, expected: 'Late registration has closed' },
  ])('shows "$expected"', async ({ lateRegistrationEndIndex, expected }) => {
    await openLive([buildRunningTournament({ lateRegistrationEndIndex })]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says nothing of a late registration that ends after the published levels', async () => {
    await openLive([buildRunningTournament({ lateRegistrationEndIndex: 10 })]);

    expect(screen.queryByText(/Late registration/)).toBeNull();
  });

  it('opens the structure', async () => {
    await openLive();

    await press('Structure');

    expect(screen.getByRole('heading', { name: 'Standard 20 min' })).toBeOnTheScreen();
  });
});

describe('a break', () => {
  const clock = buildClock(8, NOW - 168_000, fieldCounts);
  const levels = standardLevels.map((level) =>
    level.index === 8 ? { ...level, note: 'Colour up 100s' } : level,
  );

  it('shows the banner with the note, and the countdown', async () => {
    await openLive([buildRunningTournament({ clock, levels })]);

    expect(screen.getByRole('status')).toHaveTextContent(
      'Break · Colour up 100sPlay resumes at 20:54',
    );
    expect(getCountdown()).toHaveTextContent('07:12');
  });

  it("shows the next level's blinds, and the average stack in them", async () => {
    await openLive([buildRunningTournament({ clock })]);

    expect(screen.getByText('Next: Level 8').parent).toHaveTextContent(/500 \/ 1,000BB ante 1,000/);
    expect(screen.getByText('27 BB')).toBeOnTheScreen();
  });
});

describe('several live tournaments', () => {
  function buildSideEvent(isAttending: boolean) {
    const clock = buildClock(0, NOW, { tournamentId: 'side-event' });
    return buildRunningTournament({ id: 'side-event', title: 'Omaha Turbo', clock, isAttending });
  }

  it('has no picker for one', async () => {
    await openLive();

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('starts on the one that the member signalled', async () => {
    await openLive([buildRunningTournament(), buildSideEvent(true)]);

    expect(screen.getByRole('radio', { name: 'Omaha Turbo' })).toBeChecked();
  });

  it('switches to the one that the member picks', async () => {
    await openLive([buildRunningTournament(), buildSideEvent(false)]);

    await press('Omaha Turbo', 'radio');

    expect(getCountdown()).toHaveTextContent('20:00');
  });

  it('opens the one whose card was tapped on Schedule', async () => {
    await openLive([buildRunningTournament(), buildSideEvent(false)]);
    await openTab('Schedule');

    await press(/Omaha Turbo/);

    expect(screen.getByRole('radio', { name: 'Omaha Turbo' })).toBeChecked();
  });
});

describe('states', () => {
  it('shows the next tournament that is not cancelled when none is live', async () => {
    await openLive([
      buildTournament({ id: 'cancelled', title: 'Omaha Night', status: 'cancelled' }),
      buildTournament(),
    ]);

    expect(screen.getByText('No live tournament')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Next tournament/ })).toHaveTextContent(
      /Friday FreezeoutFriday 15 January · 19:00/,
    );
  });

  it('leads to the schedule when no tournament is planned', async () => {
    await openLive([]);

    await press('See the schedule');

    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('waits for the clock of a tournament that has none yet', async () => {
    await openLive([buildRunningTournament({ clock: null })]);

    expect(screen.getByText('Waiting for the clock')).toBeOnTheScreen();
  });

  it('shows a skeleton, and a spinner after 1 s', async () => {
    const app = new TestApp();
    app.api.stall('get', '/clubs/{id}/tournaments');
    await app.launch();
    await openTab('Live');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByTestId('spinner')).toBeOnTheScreen();
  });

  it('offers Retry after an error, never "No live tournament"', async () => {
    const app = new TestApp();
    app.api.refuse('get', '/clubs/{id}/tournaments', 400, 'malformed_request');
    await app.launch();
    await openTab('Live');
    expect(screen.queryByText('No live tournament')).toBeNull();
    serveSchedule(app.api, { tournaments: [buildRunningTournament()] });

    await press('Retry');

    expect(getCountdown()).toHaveTextContent('08:00');
  });

  it('says that it is offline when nothing is cached', async () => {
    const app = new TestApp();
    app.api.stall('get', '/clubs/{id}/tournaments');
    await app.launch();
    await app.goOffline();

    await openTab('Live');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the cached clock under the Offline banner', async () => {
    const app = await openLive();

    await app.goOffline();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('08:00');
  });

  it('shows "Membership paused" to a suspended member', async () => {
    const app = new TestApp({ memberships: [buildMembership({ status: 'suspended' })] });

    await openLive([buildRunningTournament()], app);

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).toBeNull();
  });

  it('refreshes on a pull', async () => {
    const app = await openLive([]);
    serveSchedule(app.api, { tournaments: [buildRunningTournament()] });

    await pullToRefresh();

    expect(getCountdown()).toHaveTextContent('08:00');
  });
});
