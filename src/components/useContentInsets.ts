import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the padding of scrolling content. A tab bar already clears the home indicator. */
export function useContentInsets() {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg + (hasTabBar ? 0 : bottom),
  };
}
