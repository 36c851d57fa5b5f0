import type { Display } from '../../src/adapters/types';
import { logFakeCall } from './log';

export const fakeDisplay: Display = {
  maximizeBrightness: async () => logFakeCall('display.maximizeBrightness'),
  restoreBrightness: async () => logFakeCall('display.restoreBrightness'),
  setKeepAwake: async (isEnabled) => logFakeCall('display.setKeepAwake', isEnabled),
  lockOrientation: async (orientation) => logFakeCall('display.lockOrientation', orientation),
  setAppearance: (appearance) => logFakeCall('display.setAppearance', appearance),
};
