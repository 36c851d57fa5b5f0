import { act, screen } from '@testing-library/react-native';

import type { Schemas } from '../../lib/api/types';
import { launchOnMe, openMe, signOut } from '../../testing/accountApi';
import { buildMe, buildTournament } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

const WELCOME_HEADING = 'How old are you?';

const accountExport: Schemas['AccountExport'] = {
  ...buildMe(),
  exportedAt: '2027-01-12T19:47:00.000Z',
  memberships: [],
  googleSubject: 'google-subject',
  sessions: [],
  devices: [],
  failedJoinAttempts: [],
  attendance: [],
  votes: [],
  messages: [],
  reports: [],
  results: [],
  rankings: [],
};

async function launchWithUnsentWrite() {
  const app = new TestApp();
  serveSchedule(app.api, { tournaments: [buildTournament()] });
  await app.launch();
  await app.goOffline();
  await press(/Friday Freezeout/);
  await press("I'm coming", 'checkbox');
  await press('Back');
  await openMe();
  return app;
}

describe('Download my data', () => {
  it("shares the server's export as a JSON file", async () => {
    const app = await launchOnMe();
    app.api.handle('get', '/me/export', () => accountExport);

    await press('Download my data');

    expect(app.adapters.systemApps.shareJsonFile).toHaveBeenCalledWith(
      'klover-data.json',
      JSON.stringify(accountExport, null, 2),
    );
  });

  it('is busy until the export has arrived', async () => {
    const app = await launchOnMe();
    app.api.stall('get', '/me/export');

    await press('Download my data');

    expect(screen.getByRole('button', { name: 'Download my data' })).toBeBusy();
  });

  it('needs a connection, and says so', async () => {
    const app = await launchOnMe();
    await app.goOffline();

    await press('Download my data');

    expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();
  });

  it('says when the file cannot be shared', async () => {
    const app = await launchOnMe();
    app.api.handle('get', '/me/export', () => accountExport);
    jest.mocked(app.adapters.systemApps.shareJsonFile).mockRejectedValue(new Error('Disk full.'));

    await press('Download my data');

    expect(screen.getByText("Couldn't download your data")).toBeOnTheScreen();
  });

  it('shares nothing when the export arrives after a sign-out', async () => {
    const app = await launchOnMe();
    const response = Promise.withResolvers<Schemas['AccountExport']>();
    app.api.handle('get', '/me/export', () => response.promise);
    await press('Download my data');
    await signOut();

    response.resolve(accountExport);
    await advanceTime(0);

    expect(app.adapters.systemApps.shareJsonFile).not.toHaveBeenCalled();
  });
});

describe('Sign out', () => {
  it('revokes the session and leads to Welcome', async () => {
    const app = await launchOnMe();

    await signOut();

    expect(app.api.getRequests('post', '/auth/sign-out')).toMatchObject([
      { token: 'renewed-token' },
    ]);
    expect(screen.getByText(WELCOME_HEADING)).toBeOnTheScreen();
  });

  it('warns about an unsent write', async () => {
    await launchWithUnsentWrite();

    await press('Sign out');

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 change hasn't been sent/);
  });

  it('keeps the unsent write when cancelled', async () => {
    const app = await launchWithUnsentWrite();
    await press('Sign out');

    await press('Cancel');
    await app.goOnline();

    expect(app.api.getRequests('put', '/attendance')).toHaveLength(1);
  });

  it('works offline, and revokes the session once connected', async () => {
    const app = await launchWithUnsentWrite();
    await signOut();
    expect(screen.getByText(WELCOME_HEADING)).toBeOnTheScreen();

    await app.goOnline();

    expect(app.api.getRequests('post', '/auth/sign-out')).toHaveLength(1);
  });

  it('discards the unsent write, also for the same profile', async () => {
    const app = await launchWithUnsentWrite();
    await signOut();

    await app.goOnline();
    await press('I already have an account');
    await press('Continue with Google');

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
    expect(app.api.getRequests('put', '/attendance')).toEqual([]);
  });
});

describe('Delete account', () => {
  async function launchOnConfirmation() {
    const app = await launchOnMe();
    app.api.handle('delete', '/me', () => undefined);
    await press('Delete account');
    return app;
  }

  it('leads to Welcome after the confirmation', async () => {
    await launchOnConfirmation();

    await press('Delete my account');

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByText(WELCOME_HEADING)).toBeOnTheScreen();
  });

  it('removes a downloaded copy of the data from the phone', async () => {
    const app = await launchOnConfirmation();

    await press('Delete my account');

    expect(app.adapters.systemApps.removeSharedFiles).toHaveBeenCalled();
  });

  it('leaves the phone signed out after a restart', async () => {
    const app = await launchOnConfirmation();
    await press('Delete my account');

    await app.restart();

    expect(screen.getByText(WELCOME_HEADING)).toBeOnTheScreen();
  });

  it('sends nothing when cancelled', async () => {
    const app = await launchOnConfirmation();

    await press('Cancel');

    expect(app.api.getRequests('delete', '/me')).toEqual([]);
  });

  it('is not taken for an expiry when the socket closes before the response', async () => {
    const app = await launchOnConfirmation();
    const response = Promise.withResolvers<void>();
    app.api.handle('delete', '/me', () => response.promise);
    await press('Delete my account');

    await act(() => app.socketServer.lastSocket.disconnect(4401));
    response.resolve();
    await advanceTime(0);

    expect(screen.getByText(WELCOME_HEADING)).toBeOnTheScreen();
  });

  it('leads to Sign-in when the session had already expired', async () => {
    const app = await launchOnConfirmation();
    app.api.refuse('delete', '/me', 401, 'unauthorized');

    await press('Delete my account');

    expect(screen.getByText(/You've been signed out/)).toBeOnTheScreen();
    expect(screen.queryByText('Your account has been deleted')).toBeNull();
  });

  it('stays signed in and shows the error after a server failure', async () => {
    const app = await launchOnConfirmation();
    app.api.refuse('delete', '/me', 503, 'unavailable');

    await press('Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/unavailable right now/);
  });
});
