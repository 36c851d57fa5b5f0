import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText, type FittedTextStyle } from '../../components/FittedText';
import { Text } from '../../components/ui';
import { createStyles, radii, spacing } from '../../theme';

const PADDING = 14;
const MAX_VALUE_FONT_SIZE = 20;

/** The value's font size relative to a column's width, at which four-digit blinds fit in one. */
const VALUE_FONT_RATIO = 0.118;

export interface TileSize {
  minWidth: number;
  maxWidth: number;
}

interface Props {
  size: TileSize;
  label: string;
  /** A function renders a value that changes by itself. */
  value: string | ((textStyle: FittedTextStyle) => ReactNode);
  detail?: string | null;
}

export function ClockTile({ size, label, value, detail }: Props) {
  const styles = useStyles();
  const textStyle = {
    fontSize: Math.min(size.minWidth * VALUE_FONT_RATIO, MAX_VALUE_FONT_SIZE),
    maxWidth: size.maxWidth - 2 * PADDING,
    weight: 'bold',
  } as const;
  return (
    <View accessible style={[styles.tile, size]}>
      <Text variant="footnote" color="onGradientSecondary">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <FittedText {...textStyle}>{value}</FittedText>
      ) : (
        value(textStyle)
      )}
      {detail && (
        <Text variant="footnote" color="onGradientSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: PADDING,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.gradientOverlay,
  },
}));
