import { act, screen } from '@testing-library/react-native';

import type { PushData } from '../adapters/types';
import { bergenClub, buildCashNight, buildMembership, buildTournament } from '../testing/fixtures';
import { press } from '../testing/interactions';
import { buildRunningTournament } from '../testing/liveApp';
import { serveSchedule } from '../testing/scheduleApi';
import { advanceTime, TestApp } from '../testing/testApp';

type Target = Pick<PushData, 'target' | 'targetId'>;

const twoMemberships = [buildMembership(), buildMembership({ club: bergenClub })];

/** The default club is selected, and every notification is from the other. */
function createApp(memberships = twoMemberships) {
  const app = new TestApp({ memberships });
  const clubId = 'bergen';
  serveSchedule(app.api, {
    tournaments: [
      buildRunningTournament({ clubId, id: 'main-event', title: 'Main Event' }),
      buildRunningTournament({ clubId, id: 'side-event', title: 'Side Event' }),
      buildTournament({ clubId, id: 'turbo', title: 'Sunday Turbo' }),
    ],
    cashNights: [buildCashNight({ clubId })],
  });
  return app;
}

async function emitPush(app: TestApp, target: Target, { isOpened = true } = {}) {
  const data: PushData = { category: 'schedule', clubId: 'bergen', ...target };
  await act(() => app.device.emitPush({ title: 'Bergen Kortklubb', body: '', data, isOpened }));
  await advanceTime(0);
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

function getClubSwitcher() {
  return screen.getByRole('button', { name: /Switch club/ });
}

describe.each<Target & { heading: string }>([
  { target: 'schedule', targetId: null, heading: 'Schedule' },
  { target: 'tournament', targetId: 'turbo', heading: 'Sunday Turbo' },
  { target: 'cashNight', targetId: 'cash-night-1', heading: 'Club night' },
  { target: 'live', targetId: 'side-event', heading: 'Side Event' },
  { target: 'results', targetId: 'turbo', heading: 'Results' },
  { target: 'news', targetId: 'post-1', heading: 'News' },
  { target: 'thread', targetId: 'thread-bergen', heading: 'Bergen Kortklubb' },
  { target: 'application', targetId: 'application-1', heading: 'Schedule' },
])('a tap on a notification with target $target', ({ heading, ...target }) => {
  it(`opens "${heading}" over whatever was open`, async () => {
    const app = createApp();
    await app.launch();
    await press('My player code');

    await emitPush(app, target);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  it(`opens "${heading}" from a cold start`, async () => {
    const app = createApp();
    await emitPush(app, target);

    await app.launch();

    expect(getHeading(heading)).toBeOnTheScreen();
  });
});

describe('a tap on a notification', () => {
  it("leads back to the schedule of the notification's club", async () => {
    const app = createApp();
    await app.launch();
    await emitPush(app, { target: 'tournament', targetId: 'turbo' });

    await press('Back');

    expect(getClubSwitcher()).toHaveTextContent('Bergen KortklubbSchedule');
  });

  it("shows the clock of a break alert's tournament from a cold start with no network", async () => {
    const app = createApp();
    await app.launch();
    await app.connect();
    await app.quit();
    await app.goOffline();
    await emitPush(app, { target: 'live', targetId: 'side-event' });

    await app.launchWithStoredState();

    expect(getHeading('Side Event')).toBeOnTheScreen();
  });

  it('opens a club that approved the member after the memberships were cached', async () => {
    const app = createApp([buildMembership()]);
    await app.launch();
    app.me = { ...app.me, memberships: twoMemberships };

    await emitPush(app, { target: 'application', targetId: 'application-1' });

    expect(getClubSwitcher()).toHaveTextContent('Bergen KortklubbSchedule');
  });

  it('opens Me for a rejected application', async () => {
    const app = createApp([buildMembership()]);
    await app.launch();

    await emitPush(app, { target: 'application', targetId: 'application-1' });

    expect(screen.getByRole('tab', { name: 'Me' })).toBeSelected();
  });

  it('stays on the screen, and says why, when the member has left the club', async () => {
    const app = createApp([buildMembership()]);
    await app.launch();

    await emitPush(app, { target: 'news', targetId: 'post-1' });

    expect(screen.getByText("You're no longer a member of this club.")).toBeOnTheScreen();
    expect(getHeading('Schedule')).toBeOnTheScreen();
  });

  it('asks for a connection when it cannot check an unknown club', async () => {
    const app = createApp([buildMembership()]);
    await app.launch();
    await app.goOffline();

    await emitPush(app, { target: 'news', targetId: 'post-1' });

    expect(screen.getByText(/You need a connection for this/)).toBeOnTheScreen();
  });

  it('shows "Membership paused" to a member who has been suspended since', async () => {
    const suspended = buildMembership({ club: bergenClub, status: 'suspended' });
    const app = createApp([buildMembership(), suspended]);
    await app.launch();

    await emitPush(app, { target: 'tournament', targetId: 'turbo' });

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
  });
});

describe('a notification that only arrives', () => {
  it('changes neither the screen nor the club', async () => {
    const app = createApp();
    await app.launch();

    await emitPush(app, { target: 'news', targetId: 'post-1' }, { isOpened: false });

    expect(getClubSwitcher()).toHaveTextContent('Oslo PokerklubbSchedule');
  });
});

describe('a tap on a notification while a sheet is open', () => {
  it('closes the sheet', async () => {
    const app = createApp();
    await app.launch();
    await press(/Switch club/);

    await emitPush(app, { target: 'thread', targetId: 'thread-bergen' });
    await advanceTime(1000);

    expect(screen.container.queryAll(({ type }) => type === 'Modal')).toHaveLength(0);
  });
});
