import { screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';

import { createDisplay } from '../../adapters/device/display';
import { launchOnMe } from '../../testing/accountApi';
import { buildProfile } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { advanceTime, TestApp } from '../../testing/testApp';

jest.mock('expo-brightness');

const INITIAL_BRIGHTNESS = 0.3;
const CODE_TEXT = 'K7M2 Q9XW 4TRB';

/** Runs the device adapter against a display that starts at `INITIAL_BRIGHTNESS`. */
function installDisplay(app: TestApp) {
  const display = { brightness: INITIAL_BRIGHTNESS };
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => display.brightness);
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (brightness) => {
    display.brightness = brightness;
  });
  jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
    display.brightness = INITIAL_BRIGHTNESS;
  });
  const { maximizeBrightness, restoreBrightness } = createDisplay();
  Object.assign(app.adapters.display, { maximizeBrightness, restoreBrightness });
  return display;
}

async function launchOnPlayerCode() {
  const app = new TestApp();
  const display = installDisplay(app);
  await app.launch();
  await press('My player code');
  return { app, display };
}

describe('Player code', () => {
  it("opens in one tap from a tab's header, as an image and as text", async () => {
    await launchOnPlayerCode();

    expect(screen.getByRole('img', { name: 'QR code of your player code' })).toBeOnTheScreen();
    expect(screen.getByText(CODE_TEXT)).toBeOnTheScreen();
  });

  it('opens from Me', async () => {
    await launchOnMe();

    await press(/My player code/);

    expect(screen.getByText(CODE_TEXT)).toBeOnTheScreen();
  });

  it('opens from a cold start in airplane mode', async () => {
    const { app } = await launchOnPlayerCode();

    await app.restart({ isOffline: true });
    await press('My player code');

    expect(screen.getByText(CODE_TEXT)).toBeOnTheScreen();
  });

  it('is shown when the brightness cannot be changed', async () => {
    const app = new TestApp();
    jest.mocked(app.adapters.display.maximizeBrightness).mockRejectedValue(new Error('Denied.'));
    await app.launch();

    await press('My player code');

    expect(screen.getByText(CODE_TEXT)).toBeOnTheScreen();
  });
});

describe("The player code's brightness", () => {
  it('is full while the code is shown', async () => {
    const { display } = await launchOnPlayerCode();

    expect(display.brightness).toBe(1);
  });

  it('is restored on leaving the screen', async () => {
    const { display } = await launchOnPlayerCode();

    await press('Close');

    expect(display.brightness).toBe(INITIAL_BRIGHTNESS);
  });

  it.each(['inactive', 'background'] as const)(
    'is restored when the app becomes %s after a cold start in airplane mode',
    async (appState) => {
      const { app, display } = await launchOnPlayerCode();
      await app.restart({ isOffline: true });
      await press('My player code');

      await app.setAppState(appState);

      expect(display.brightness).toBe(INITIAL_BRIGHTNESS);
    },
  );

  it('is full again on returning to the app', async () => {
    const { app, display } = await launchOnPlayerCode();
    await app.setAppState('background');

    await app.setAppState('active');

    expect(display.brightness).toBe(1);
  });

  it('stays restored on returning to the app after leaving the screen', async () => {
    const { app, display } = await launchOnPlayerCode();
    await press('Close');
    await app.setAppState('background');

    await app.setAppState('active');

    expect(display.brightness).toBe(INITIAL_BRIGHTNESS);
  });
});

describe('Regenerating the player code', () => {
  async function launchOnConfirmation() {
    const { app } = await launchOnPlayerCode();
    app.api.handle('post', '/me/player-code', () => {
      app.me = { ...app.me, profile: buildProfile({ playerCode: 'ZZ77YY66XX55' }) };
      return app.me.profile;
    });
    await press('Get a new code');
    return app;
  }

  it('shows the new code after the confirmation', async () => {
    await launchOnConfirmation();

    await press('Replace my code');
    await advanceTime(500);

    expect(screen.getByText('ZZ77 YY66 XX55')).toBeOnTheScreen();
  });

  it('keeps the new code for a cold start in airplane mode', async () => {
    const app = await launchOnConfirmation();
    await press('Replace my code');

    await app.restart({ isOffline: true });
    await press('My player code');

    expect(screen.getByText('ZZ77 YY66 XX55')).toBeOnTheScreen();
  });

  it('sends nothing when cancelled', async () => {
    const app = await launchOnConfirmation();

    await press('Cancel');

    expect(app.api.getRequests('post', '/me/player-code')).toEqual([]);
  });

  it('needs a connection, and says so', async () => {
    const app = await launchOnConfirmation();
    await app.goOffline();

    await press('Replace my code');

    expect(screen.getByRole('alert')).toHaveTextContent(/You need a connection/);
  });
});
