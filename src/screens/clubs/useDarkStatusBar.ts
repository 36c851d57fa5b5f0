import { useFocusEffect } from '@react-navigation/native';
import { setStatusBarStyle } from 'expo-status-bar';
import { useCallback } from 'react';

/** Gives the status bar dark icons while the screen is focused, for a screen with no header. */
export function useDarkStatusBar(isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      setStatusBarStyle('dark');
      return () => setStatusBarStyle('light');
    }, [isEnabled]),
  );
}
