import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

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
  return screen.getByLabelText(name);
}

/** Testing Library's role queries and matchers know only iOS's switch. */
function getSwitchState(name: string) {
  const { value, disabled, on, enabled } = getSwitch(name).props as Record<string, boolean>;
  return Platform.OS === 'ios'
    ? { isOn: value, isEnabled: !disabled }
    : { isOn: on, isEnabled: enabled };
}

async function setSwitch(name: string, value: boolean) {
  await fireEvent(getSwitch(name), 'valueChange', value);
  await advanceTime(0);
}

describe('notification settings', () => {
  it('shows the stored preference of each category', async () => {
    const notificationPreferences = { schedule: true, live: false, news: true, messages: false };

    await openSettings(new TestApp({ notificationPreferences }));

    expect(getSwitchState('Schedule and results').isOn).toBe(true);
    expect(getSwitchState('Live').isOn).toBe(false);
    expect(getSwitchState('News').isOn).toBe(true);
    expect(getSwitchState('Messages').isOn).toBe(false);
  });

  it('shows a change before the server answers', async () => {
    await openSettings();

    await setSwitch('News', false);

    expect(getSwitchState('News').isOn).toBe(false);
  });

  it('keeps a saved change through a start with no network', async () => {
    const app = await openSettings();
    await setSwitch('News', false);
    await advanceTime(RESPONSE_DELAY_MS);

    await app.restart({ isOffline: true });
    await press('Me', 'tab');
    await press('Notifications');

    expect(getSwitchState('News').isOn).toBe(false);
  });

  it('saves both of two changes that are made before the first answer', async () => {
    const app = await openSettings();

    await setSwitch('News', false);
    await setSwitch('Live', false);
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

    await setSwitch('News', false);

    expect(getSwitchState('News').isOn).toBe(true);
    expect(screen.getByText("Your choice wasn't saved")).toBeOnTheScreen();
    expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
  });

  it('disables the switches while offline, and says why', async () => {
    const app = await openSettings();

    await app.goOffline();

    expect(getSwitchState('News').isEnabled).toBe(false);
    expect(screen.getByText('You need a connection to change these.')).toBeOnTheScreen();
  });

  it('says that notifications are off when the permission is denied', async () => {
    const app = new TestApp();
    jest.mocked(app.adapters.push.getPermission).mockResolvedValue('denied');

    await openSettings(app);

    expect(screen.getByRole('button', { name: /Open settings/ })).toBeOnTheScreen();
  });
});
