import { act, screen } from '@testing-library/react-native';

import { buildProfile, buildTournament } from '../../testing/fixtures';
import { press, pullToRefresh } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';
import { CACHE_STORAGE_KEY } from '../queries/persistence';

const EXPIRED_MESSAGE = /You've been signed out/;

async function launchSignedIn() {
  const app = new TestApp();
  serveSchedule(app.api, { tournaments: [buildTournament()] });
  await app.launch();
  return app;
}

async function signalAttendance() {
  await press(/Friday Freezeout/);
  await press("I'm coming", 'checkbox');
}

describe('a stored session', () => {
  it('is renewed at launch, and the next launch uses the new token', async () => {
    const app = await launchSignedIn();

    await app.restart();

    const tokens = app.api.getRequests('post', '/auth/refresh').map(({ token }) => token);
    expect(tokens).toEqual(['stored-token', 'renewed-token']);
  });

  it('outlasts a server failure during the renewal', async () => {
    const app = new TestApp();
    app.api.refuse('post', '/auth/refresh', 503, 'unavailable');

    await app.launch();

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });

  it('outlasts a keychain that cannot be read', async () => {
    const app = await launchSignedIn();
    await app.quit();
    const getItem = jest
      .spyOn(app.adapters.secureStorage, 'getItem')
      .mockRejectedValue(new Error('locked'));
    await app.launchWithStoredState();

    getItem.mockRestore();
    await press('Retry');

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('is ignored when only the keychain has outlasted a reinstall', async () => {
    const app = new TestApp();
    await app.adapters.secureStorage.setItem('klover.token', 'old-token');

    await app.launchWithStoredState();

    expect(screen.getByText('How old are you?')).toBeOnTheScreen();
  });
});

describe('a rejected session', () => {
  async function expireWithUnsentWrite() {
    const app = await launchSignedIn();
    app.api.refuse('put', '/attendance', 401, 'unauthorized');
    await signalAttendance();
    serveSchedule(app.api, { tournaments: [buildTournament()] });
    return app;
  }

  it('leads to Sign-in with an explanation after a 401', async () => {
    const app = await launchSignedIn();
    app.api.refuse('get', '/clubs/{id}/tournaments', 401, 'unauthorized');

    await pullToRefresh();

    expect(screen.getByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
  });

  it('leads to Sign-in when the socket closes with 4401', async () => {
    const app = await launchSignedIn();

    await act(() => app.socketServer.lastSocket.disconnect(4401));

    expect(await screen.findByText(EXPIRED_MESSAGE)).toBeOnTheScreen();
  });

  it('leaves no cached content on the phone', async () => {
    const app = await expireWithUnsentWrite();

    await app.quit();

    expect(await app.adapters.storage.getItem(CACHE_STORAGE_KEY)).toBeNull();
  });

  it('sends its unsent write when the same profile signs in again', async () => {
    const app = await expireWithUnsentWrite();

    await press('Continue with Google');

    expect(app.api.getRequests('put', '/attendance').at(-1)).toMatchObject({ token: 'new-token' });
  });

  it('never sends its unsent write as another profile', async () => {
    const app = await expireWithUnsentWrite();
    app.me = { ...app.me, profile: buildProfile({ id: 'profile-2' }) };

    await press('Continue with Google');
    await advanceTime(60_000);

    expect(app.api.getRequests('put', '/attendance').map(({ token }) => token)).toEqual([
      'renewed-token',
    ]);
  });
});

describe('the socket', () => {
  it('closes in the background', async () => {
    const app = await launchSignedIn();
    await app.connect();

    await app.setAppState('background');
    await advanceTime(60_000);

    expect(app.socketServer.sockets.map(({ state }) => state)).toEqual(['closed']);
  });

  it('ends the offline state when it opens, although the phone reported no network', async () => {
    const app = await launchSignedIn();
    await app.goOffline();
    await app.setAppState('background');
    app.api.isReachable = true;

    await app.setAppState('active');
    await app.connect();

    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('refetches what it missed when it reopens in the foreground', async () => {
    const app = await launchSignedIn();
    await app.connect();
    await app.setAppState('background');
    serveSchedule(app.api, { tournaments: [buildTournament({ title: 'Sunday Turbo' })] });

    await app.setAppState('active');
    await app.connect();

    expect(screen.getByText('Sunday Turbo')).toBeOnTheScreen();
  });
});

describe('a corrupt query cache', () => {
  it('is discarded without touching the write queue', async () => {
    const app = await launchSignedIn();
    await app.goOffline();
    await signalAttendance();
    await app.quit();
    await app.adapters.storage.setItem(CACHE_STORAGE_KEY, '{"clientState":');
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await app.goOnline();
    await app.launchWithStoredState();

    expect(await screen.findByLabelText('25 coming')).toBeOnTheScreen();
  });
});
