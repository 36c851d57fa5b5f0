import * as ExpoHaptics from 'expo-haptics';

import type { Haptics } from '../types';

/** A device without a vibrator rejects, and the action that asked for feedback must go on. */
function ignoreError() {}

export const haptics: Haptics = {
  playTap() {
    ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light).catch(ignoreError);
  },
  playAlert() {
    ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning).catch(ignoreError);
  },
};
