import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Appearance, Platform } from 'react-native';

import type { Display } from '../types';
import { createSerialQueue } from './serialQueue';

const keepAwakeTag = 'klover';

export function createDisplay(): Display {
  // In order, so that leaving the screen at once cannot restore before the brightness is raised.
  const enqueue = createSerialQueue();
  let savedBrightness: number | null = null;

  return {
    maximizeBrightness: () =>
      enqueue(async () => {
        savedBrightness ??= await Brightness.getBrightnessAsync();
        await Brightness.setBrightnessAsync(1);
      }),

    restoreBrightness: () =>
      enqueue(async () => {
        if (savedBrightness === null) return;
        // Android overrides the brightness for the app's window. iOS changes the system's value.
        await (Platform.OS === 'android'
          ? Brightness.restoreSystemBrightnessAsync()
          : Brightness.setBrightnessAsync(savedBrightness));
        savedBrightness = null;
      }),

    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(keepAwakeTag) : deactivateKeepAwake(keepAwakeTag),

    lockOrientation: (orientation) =>
      lockAsync(
        orientation === 'landscape' ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP,
      ),

    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  };
}
