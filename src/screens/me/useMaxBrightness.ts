import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../lib/appContext';

/** Keeps the display at full brightness while the screen is focused and the app is active. */
export function useMaxBrightness(): void {
  const { display } = useAdapters();

  useFocusEffect(
    useCallback(() => {
      function setMaximized(isMaximized: boolean) {
        const change = isMaximized ? display.maximizeBrightness() : display.restoreBrightness();
        // The code is still readable at the member's own brightness.
        change.catch(() => undefined);
      }

      setMaximized(true);
      // iOS ignores a change from the background, so `inactive` already restores the brightness.
      const subscription = AppState.addEventListener('change', (state) =>
        setMaximized(state === 'active'),
      );
      return () => {
        subscription.remove();
        setMaximized(false);
      };
    }, [display]),
  );
}
