import { fireEvent, screen } from '@testing-library/react-native';

import type { Application, Club, Me } from '../lib/api/types';
import { bergenClub, buildPage, NOW } from './fixtures';
import { press } from './interactions';
import { advanceTime, TestApp } from './testApp';

export function buildApplication({
  club = bergenClub,
  ...overrides
}: Partial<Application> = {}): Application {
  return {
    id: `application-${club.id}`,
    profileId: 'profile-1',
    clubId: club.id,
    note: null,
    status: 'pending',
    createdAt: '2027-01-10T12:00:00.000Z',
    decidedAt: null,
    club,
    ...overrides,
  };
}

/** Lists `clubs`, and applies new applications to `app.me`. */
export function serveListedClubs(app: TestApp, clubs: Club[]): void {
  app.api.handle('get', '/clubs', () => buildPage(clubs));
  app.api.handle('post', '/applications', ({ body }) => {
    const application = buildApplication({
      club: clubs.find(({ id }) => id === body.clubId),
      note: body.note,
      createdAt: new Date(NOW).toISOString(),
    });
    app.me = { ...app.me, applications: [application] };
    return application;
  });
}

/** Changes what `GET /me` answers, and announces it on the socket as the server does. */
export async function publishMembershipChange(app: TestApp, changes: Partial<Me>): Promise<void> {
  // Connecting refetches everything, so it comes before the change.
  await app.connect();
  app.me = { ...app.me, ...changes };
  await app.emit({ type: 'invalidate', data: { clubId: bergenClub.id, resource: 'membership' } });
}

export function openMe(): Promise<void> {
  return press('Me', 'tab');
}

export async function launchOnMe(me: Partial<Me> = {}): Promise<TestApp> {
  const app = new TestApp(me);
  await app.launch();
  await openMe();
  return app;
}

/** Presses Sign out on Me, then the button of its sheet. */
export async function signOut(): Promise<void> {
  await press('Sign out');
  const confirmButton = screen.getAllByRole('button', { name: /^Sign out/ }).at(-1);
  if (confirmButton) await fireEvent.press(confirmButton);
  await advanceTime(0);
}
