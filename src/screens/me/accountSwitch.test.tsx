import { screen } from '@testing-library/react-native';

import type { Membership, Profile, Schemas } from '../../lib/api/types';
import { openMe, signOut } from '../../testing/accountApi';
import {
  bergenClub,
  buildMe,
  buildMembership,
  buildProfile,
  buildTournament,
} from '../../testing/fixtures';
import { enterText, press } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

const FIRST_MEMBER_PATTERN = /Ingrid|Oslo|oslo|Friday Freezeout|tournament-1|profile-1/;

/** Longer than the cache's throttle and the write queue's longest backoff. */
const SETTLE_MS = 60_000;

const secondMember = buildMe({
  profile: buildProfile({ id: 'profile-2', displayName: 'Kari Nordmann', nickname: null }),
  memberships: [buildMembership({ club: bergenClub, profileId: 'profile-2' })],
});

/** The first member starts an attendance write, a profile update and a join, none answered yet. */
async function launchWithRequestsInFlight() {
  const app = new TestApp();
  const setItem = jest.spyOn(app.adapters.storage, 'setItem');
  const attendance = Promise.withResolvers<Schemas['AttendanceState']>();
  const profile = Promise.withResolvers<Profile>();
  const membership = Promise.withResolvers<Membership>();
  serveSchedule(app.api, { tournaments: [buildTournament()] });
  app.api.handle('put', '/attendance', () => attendance.promise);
  app.api.handle('patch', '/me', () => profile.promise);
  app.api.handle('post', '/memberships/join', () => membership.promise);
  await app.launch();

  await press(/Friday Freezeout/);
  await press("I'm coming", 'checkbox');
  await press('Back');
  await openMe();
  await press('Edit profile');
  await press('Save');
  await press('Back');
  await press('Join another club');
  await enterText('Invitation code', 'AB12CD34');
  await press('Join club');
  await press('Back');

  async function deliverResponses() {
    attendance.resolve({ isAttending: true, attendeeCount: 25 });
    profile.resolve(buildProfile());
    membership.resolve(buildMembership());
    await advanceTime(SETTLE_MS);
  }

  async function readStoredValues() {
    const keys = new Set(setItem.mock.calls.map(([key]) => key));
    const values = await Promise.all([...keys].map((key) => app.adapters.storage.getItem(key)));
    return values.join('\n');
  }

  return { app, deliverResponses, readStoredValues };
}

async function switchToSecondMember(app: TestApp) {
  await signOut();
  app.me = secondMember;
  await press('I already have an account');
  await press('Continue with Google');
}

describe('Responses that arrive after a sign-out', () => {
  it('store nothing on the signed-out phone', async () => {
    const { deliverResponses, readStoredValues } = await launchWithRequestsInFlight();
    await signOut();

    await deliverResponses();

    expect(await readStoredValues()).not.toMatch(FIRST_MEMBER_PATTERN);
  });

  it('show the next member nothing of the first', async () => {
    const { app, deliverResponses } = await launchWithRequestsInFlight();
    await switchToSecondMember(app);
    await openMe();

    await deliverResponses();

    expect(screen.getByText('Kari Nordmann')).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_MEMBER_PATTERN, { includeHiddenElements: true })).toBeNull();
  });

  it("leave the next member's storage alone", async () => {
    const { app, deliverResponses, readStoredValues } = await launchWithRequestsInFlight();
    await switchToSecondMember(app);

    await deliverResponses();

    expect(await readStoredValues()).not.toMatch(FIRST_MEMBER_PATTERN);
  });

  it('send nothing as the next member', async () => {
    const { app, deliverResponses } = await launchWithRequestsInFlight();
    await switchToSecondMember(app);

    await deliverResponses();

    expect(app.api.getRequests('put', '/attendance')).toMatchObject([{ token: 'renewed-token' }]);
  });
});

describe('A sign-out', () => {
  it("closes the first member's socket, so that no message for them can arrive", async () => {
    const { app } = await launchWithRequestsInFlight();
    await app.connect();
    const firstSocket = app.socketServer.lastSocket;

    await switchToSecondMember(app);

    expect(firstSocket.state).toBe('closed');
  });
});
