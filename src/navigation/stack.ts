import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import type { StackParamList } from '../lib/routes';
import { useTheme } from '../theme';

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_OPTIONS = { headerShown: false };

/** Gives React Navigation the colors that show between screens during a transition. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.background, primary: colors.brand },
    };
  }, [scheme, colors]);
}
