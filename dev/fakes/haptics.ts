import type { Haptics } from '../../src/adapters/types';
import { logFakeCall } from './log';

export const fakeHaptics: Haptics = {
  playTap: () => logFakeCall('haptics.playTap'),
  playAlert: () => logFakeCall('haptics.playAlert'),
};
