import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';

/** The root view of a screen: a header, then content that fills the rest. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
