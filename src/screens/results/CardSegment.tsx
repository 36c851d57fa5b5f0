import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';

interface Props {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One item of a virtualized list whose items together look like one card. */
export function CardSegment({ isFirst = false, isLast = false, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  segment: {
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
