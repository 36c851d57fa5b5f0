import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

/** A labelled figure in a header. */
export function StatTile({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.tile}>
      <Text variant="footnote" color="onGradientSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text variant="cardTitle" weight="bold" color="onGradient" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </View>
  );
}

export function StatTileRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.gradientInset,
  },
}));
