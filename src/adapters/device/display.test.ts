import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync } from 'expo-screen-orientation';
import { Appearance, Platform } from 'react-native';

import { createDisplay } from './display';

const mockScreen = { systemBrightness: 0.3, windowBrightness: null as number | null };
const mockIsAndroid = Platform.OS === 'android';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.windowBrightness ?? mockScreen.systemBrightness,
  async setBrightnessAsync(value: number) {
    mockScreen[mockIsAndroid ? 'windowBrightness' : 'systemBrightness'] = value;
  },
  async restoreSystemBrightnessAsync() {
    mockScreen.windowBrightness = null;
  },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape', PORTRAIT_UP: 'portraitUp' },
  lockAsync: jest.fn(),
}));

const initialScreen = { ...mockScreen };

beforeEach(() => Object.assign(mockScreen, initialScreen));

test('sets full brightness', async () => {
  await createDisplay().maximizeBrightness();

  expect(mockScreen.windowBrightness ?? mockScreen.systemBrightness).toBe(1);
});

test('restores the brightness from before the first of two calls', async () => {
  const display = createDisplay();
  await display.maximizeBrightness();
  await display.maximizeBrightness();

  await display.restoreBrightness();

  expect(mockScreen).toEqual(initialScreen);
});

test('restores the brightness while it is still being raised', async () => {
  const display = createDisplay();

  await Promise.all([display.maximizeBrightness(), display.restoreBrightness()]);

  expect(mockScreen).toEqual(initialScreen);
});

test('keeps a brightness that the member set after the restore', async () => {
  const display = createDisplay();
  await display.maximizeBrightness();
  await display.restoreBrightness();
  mockScreen.systemBrightness = 0.6;

  await display.restoreBrightness();

  expect(mockScreen.systemBrightness).toBe(0.6);
});

test('releases the keep-awake lock that it acquired', async () => {
  const display = createDisplay();

  await display.setKeepAwake(true);
  await display.setKeepAwake(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('klover');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('klover');
});

test.each([
  ['landscape', 'landscape'],
  ['portrait', 'portraitUp'],
] as const)('locks the %s orientation', async (orientation, expectedLock) => {
  await createDisplay().lockOrientation(orientation);

  expect(lockAsync).toHaveBeenLastCalledWith(expectedLock);
});

test.each([
  { appearance: 'dark', expected: 'dark' },
  { appearance: 'system', expected: 'auto' },
] as const)('sets the native scheme for $appearance to $expected', ({ appearance, expected }) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDisplay().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
