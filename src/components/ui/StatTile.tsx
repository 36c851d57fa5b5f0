import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Text } from './Text';

/** Below this screen width, three tiles fit in a row only with smaller figures. */
const MIN_WIDE_WIDTH = 360;

/** A labelled figure in a header. */
export function StatTile({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_WIDTH;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      <Text variant="footnote" color="onGradientSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text
        variant={isNarrow ? 'caption' : 'cardTitle'}
        weight="bold"
        color="onGradient"
        maxFontSizeMultiplier={1.3}
      >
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
  row: { flexDirection: 'row', gap: 6 },
  narrowTile: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.gradientInset,
  },
}));
