import { screen } from '@testing-library/react-native';

import type { CashNight } from '../../lib/api/types';
import { publishMembershipChange } from '../../testing/accountApi';
import { buildCashNight, buildMembership } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

async function launchOnCashGames(overrides: Partial<CashNight> = {}) {
  const app = new TestApp();
  serveSchedule(app.api, { cashNights: [buildCashNight(overrides)] });
  await app.launch();
  await press('Cash games', 'tab');
  return app;
}

describe('the cash night detail', () => {
  it('shows the games, the times and the attendee count', async () => {
    await launchOnCashGames({ endsAt: '2027-01-16T00:00:00.000Z' });

    await press(/Omaha/);

    expect(screen.getByText("No-Limit Hold'em")).toBeOnTheScreen();
    expect(screen.getByLabelText('Ends: 01:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Coming: 9')).toBeOnTheScreen();
  });

  it('opens from the cache under the Offline banner', async () => {
    const app = await launchOnCashGames();
    await app.goOffline();

    await press(/Omaha/);

    expect(screen.getByRole('status')).toHaveTextContent(/Offline/);
    expect(screen.getByText("No-Limit Hold'em")).toBeOnTheScreen();
  });

  it('shows "Membership paused" when the member is suspended', async () => {
    const app = await launchOnCashGames();
    await press(/Omaha/);

    await publishMembershipChange(app, { memberships: [buildMembership({ status: 'suspended' })] });

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.queryByText("No-Limit Hold'em")).toBeNull();
  });
});

describe('the detail of a past cash night, which is not cached', () => {
  async function openEarlier() {
    const app = await launchOnCashGames({ status: 'ended' });
    await press(/Earlier/);
    return app;
  }

  it('shows a skeleton while it loads', async () => {
    const app = await openEarlier();
    app.api.stall('get', '/cash-nights/{id}');

    await press(/Omaha/);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows an offline state', async () => {
    const app = await openEarlier();
    await app.goOffline();

    await press(/Omaha/);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows an error whose Retry loads the games', async () => {
    const app = await openEarlier();
    app.api.refuse('get', '/cash-nights/{id}', 503, 'unavailable');
    await press(/Omaha/);
    await advanceTime(5000);
    serveSchedule(app.api, { cashNights: [buildCashNight({ status: 'ended' })] });

    await press('Retry');

    expect(screen.getByText("No-Limit Hold'em")).toBeOnTheScreen();
  });
});
