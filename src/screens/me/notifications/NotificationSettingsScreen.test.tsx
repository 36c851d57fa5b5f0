import { screen } from '@testing-library/react-native';

import { press } from '../../../testing/interactions';
import { advanceTime, TestApp } from '../../../testing/testApp';

const PREFERENCES_PATH = '/me/notification-preferences';
const RESPONSE_DELAY_MS = 500;

async function openSettings(app = new TestApp()) {
  app.api.handle('put', PREFERENCES_PATH, async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    app.me = { ...app.me, notificationPreferences: body };
    return body;
  });
  await app.launch();
  await press('Me', 'tab');
  await press('Notifications');
  return app;
}

function getSwitch(name: string) {
  return screen.getByRole('switch', { name });
}

describe('notification settings', () => {
  it('shows the stored preference of each category', async () => {
    const notificationPreferences = { schedule: true, live: false, news: true, messages: false };

    await openSettings(new TestApp({ notificationPreferences }));

    expect(getSwitch('Schedule and results')).toBeChecked();
    expect(getSwitch('Live')).not.toBeChecked();
    expect(getSwitch('News')).toBeChecked();
    expect(getSwitch('Messages')).not.toBeChecked();
  });

  it('shows a change before the server answers', async () => {
    await openSettings();

    await press('News', 'switch');

    expect(getSwitch('News')).not.toBeChecked();
  });

  it('keeps a saved change through a start with no network', async () => {
    const app = await openSettings();
    await press('News', 'switch');
    await advanceTime(RESPONSE_DELAY_MS);

    await app.restart({ isOffline: true });
    await press('Me', 'tab');
    await press('Notifications');

    expect(getSwitch('News')).not.toBeChecked();
  });

  it('saves both of two changes that are made before the first answer', async () => {
    const app = await openSettings();

    await press('News', 'switch');
    await press('Live', 'switch');
    await advanceTime(2 * RESPONSE_DELAY_MS);

    expect(app.me.notificationPreferences).toEqual({
      schedule: true,
      live: false,
      news: false,
      messages: true,
    });
  });

  it('undoes a change that fails, and says why', async () => {
    const app = await openSettings();
    app.api.refuse('put', PREFERENCES_PATH, 503, 'unavailable');

    await press('News', 'switch');

    expect(getSwitch('News')).toBeChecked();
    expect(screen.getByText("Your choice wasn't saved")).toBeOnTheScreen();
    expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
  });

  it('disables the switches while offline, and says why', async () => {
    const app = await openSettings();

    await app.goOffline();

    expect(getSwitch('News')).toBeDisabled();
    expect(screen.getByText('You need a connection to change these.')).toBeOnTheScreen();
  });

  it('says that notifications are off when the permission is denied', async () => {
    const app = new TestApp();
    jest.mocked(app.adapters.push.getPermission).mockResolvedValue('denied');

    await openSettings(app);

    expect(screen.getByRole('button', { name: /Open settings/ })).toBeOnTheScreen();
  });
});
