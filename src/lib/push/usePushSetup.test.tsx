import { screen } from '@testing-library/react-native';

import type { DeviceToken } from '../../adapters/types';
import { launchOnMe, openMe, signOut } from '../../testing/accountApi';
import { buildProfile } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { advanceTime, TestApp } from '../../testing/testApp';

const DEVICE_TOKEN: DeviceToken = { token: 'device-token', platform: 'ios' };

function getRegistrations(app: TestApp) {
  return app.api.getRequests('post', '/devices');
}

async function switchToBokmal() {
  await press(/Language and appearance/);
  await press(/Norsk bokmål/, 'radio');
}

describe('device registration', () => {
  it('sends the token, the platform and the language at each launch', async () => {
    const app = await launchOnMe();

    await app.restart();

    const expectedBody = { ...DEVICE_TOKEN, locale: 'en' };
    expect(getRegistrations(app).map(({ body }) => body)).toEqual([expectedBody, expectedBody]);
  });

  it('starts presenting the notifications of the registered token', async () => {
    const app = await launchOnMe();

    expect(app.adapters.push.register).toHaveBeenCalledWith('device-token');
  });

  it('sends the new language when it changes', async () => {
    const app = await launchOnMe();

    await switchToBokmal();

    expect(getRegistrations(app).map(({ body }) => body.locale)).toEqual(['en', 'nb']);
  });

  it('happens when the connection returns after a start with no network', async () => {
    const app = await launchOnMe();
    await app.restart({ isOffline: true });

    await app.goOnline();

    expect(getRegistrations(app)).toHaveLength(2);
  });

  it('is repeated after a server fault until it succeeds', async () => {
    const app = new TestApp();
    app.api.refuse('post', '/devices', 503, 'unavailable');
    await app.launch();
    app.api.handle('post', '/devices', () => undefined);

    await advanceTime(60_000);

    expect(getRegistrations(app)).toHaveLength(2);
  });

  it('gives up silently on a device without push credentials', async () => {
    const app = new TestApp();
    const getDeviceToken = jest.mocked(app.adapters.push.getDeviceToken);
    getDeviceToken.mockRejectedValue(new Error('Firebase is not configured.'));
    await app.launch();

    await advanceTime(300_000);

    expect(getDeviceToken).toHaveBeenCalledTimes(7);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not delay the first screen when the system never delivers a token', async () => {
    const app = new TestApp();
    jest.mocked(app.adapters.push.getDeviceToken).mockReturnValue(new Promise(() => undefined));

    await app.launch();

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });
});

describe('the Android channels', () => {
  it("are named in the app's language", async () => {
    const app = await launchOnMe();

    await switchToBokmal();

    expect(app.adapters.push.setChannels).toHaveBeenLastCalledWith({
      schedule: 'Program og resultater',
      live: 'Live',
      news: 'Nyheter',
      messages: 'Meldinger',
      application: 'Søknader',
    });
  });
});

describe('pushes after a sign-out', () => {
  it('are removed from the notification list', async () => {
    const app = await launchOnMe();

    await signOut();

    expect(app.adapters.push.dismissAll).toHaveBeenCalledTimes(1);
  });

  it('are not registered for by a token that the system delivers late', async () => {
    const app = new TestApp();
    const tokenDelivery = Promise.withResolvers<DeviceToken>();
    jest.mocked(app.adapters.push.getDeviceToken).mockReturnValue(tokenDelivery.promise);
    await app.launch();
    await openMe();
    await signOut();

    tokenDelivery.resolve(DEVICE_TOKEN);
    await advanceTime(60_000);

    expect(getRegistrations(app)).toEqual([]);
  });

  it('go to the next member from Profile setup on, even if the revocation fails', async () => {
    const app = await launchOnMe();
    app.api.refuse('post', '/auth/sign-out', 503, 'unavailable');
    await signOut();
    app.me = { ...app.me, profile: buildProfile({ id: 'profile-2', displayName: null }) };

    await press(/already have an account/i);
    await press('Continue with Google');

    expect(getRegistrations(app).at(-1)).toMatchObject({ token: 'new-token', body: DEVICE_TOKEN });
  });
});
