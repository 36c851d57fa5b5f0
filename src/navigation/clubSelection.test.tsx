import { screen } from '@testing-library/react-native';

import type { Membership } from '../lib/api/types';
import { CACHE_STORAGE_KEY } from '../lib/queries/persistence';
import { bergenClub, buildMembership, buildTournament } from '../testing/fixtures';
import { press } from '../testing/interactions';
import { serveSchedule } from '../testing/scheduleApi';
import { TestApp } from '../testing/testApp';

const osloMembership = buildMembership();
const bergenMembership = buildMembership({ club: bergenClub });

async function launchWithMemberships(memberships: Membership[]) {
  const app = new TestApp({ memberships });
  serveSchedule(app.api, {
    tournaments: [
      buildTournament(),
      buildTournament({ id: 'bergen-open', clubId: 'bergen', title: 'Bergen Open' }),
    ],
  });
  await app.launch();
  return app;
}

async function switchToBergen() {
  await press(/Switch club/);
  await press(/Bergen Kortklubb/, 'radio');
}

describe('Home with no club', () => {
  it('offers both ways to join', async () => {
    await launchWithMemberships([]);

    expect(screen.getByRole('button', { name: 'Join by code' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find a club on the map' })).toBeOnTheScreen();
  });
});

describe('the club switcher', () => {
  it('is absent for a member of one club', async () => {
    await launchWithMemberships([osloMembership]);

    expect(screen.queryByRole('button', { name: /Switch club/ })).toBeNull();
  });

  it("shows the selected club's schedule", async () => {
    await launchWithMemberships([osloMembership, bergenMembership]);

    await switchToBergen();

    expect(await screen.findByText('Bergen Open')).toBeOnTheScreen();
  });

  it("never shows the previous club's events under the new club's header", async () => {
    const app = await launchWithMemberships([osloMembership, bergenMembership]);
    app.api.stall('get', '/clubs/{id}/tournaments');

    await switchToBergen();

    expect(await screen.findByLabelText('Bergen Kortklubb. Switch club')).toBeOnTheScreen();
    expect(screen.queryByText('Friday Freezeout', { includeHiddenElements: true })).toBeNull();
  });

  it('remembers the selection after a restart', async () => {
    const app = await launchWithMemberships([osloMembership, bergenMembership]);
    await switchToBergen();

    await app.restart();

    expect(screen.getByText('Bergen Open')).toBeOnTheScreen();
  });

  it('has the schedule of a club that was never opened when offline', async () => {
    const app = await launchWithMemberships([osloMembership, bergenMembership]);
    await app.connect();
    await app.restart({ isOffline: true });

    await switchToBergen();

    expect(await screen.findByText('Bergen Open')).toBeOnTheScreen();
  });
});

describe('a club that is not selected', () => {
  it('has an event that was published while the app was open when offline', async () => {
    const app = await launchWithMemberships([osloMembership, bergenMembership]);
    await app.connect();
    serveSchedule(app.api, {
      tournaments: [buildTournament({ clubId: 'bergen', title: 'Bergen Turbo' })],
    });
    await app.emit({ type: 'invalidate', data: { clubId: 'bergen', resource: 'schedule' } });
    await app.goOffline();

    await switchToBergen();

    expect(await screen.findByText('Bergen Turbo')).toBeOnTheScreen();
  });
});

describe('a suspension', () => {
  async function suspendOpenApp() {
    const app = await launchWithMemberships([osloMembership]);
    await app.connect();
    app.me = { ...app.me, memberships: [buildMembership({ status: 'suspended' })] };
    app.api.refuse('get', '/clubs/{id}/tournaments', 403, 'membership_paused');
    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'membership' } });
    return app;
  }

  it('replaces the schedule with "Membership paused"', async () => {
    await suspendOpenApp();

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.queryByText('Friday Freezeout')).toBeNull();
  });

  it("removes the club's content from the stored cache", async () => {
    const app = await suspendOpenApp();

    await app.quit();

    expect(await app.adapters.storage.getItem(CACHE_STORAGE_KEY)).not.toContain('Friday Freezeout');
  });

  it('is noticed from a refused request when the socket is down', async () => {
    const app = await launchWithMemberships([osloMembership]);
    app.me = { ...app.me, memberships: [buildMembership({ status: 'suspended' })] };
    app.api.refuse('get', '/clubs/{id}/cash-nights', 403, 'membership_paused');

    await press('Cash games', 'tab');

    expect(await screen.findByText(/has paused your membership/)).toBeOnTheScreen();
  });
});
