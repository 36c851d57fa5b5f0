import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getIsInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribeToAppState, getIsInForeground) && isFocused;
}
