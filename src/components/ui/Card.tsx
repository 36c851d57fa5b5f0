import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  /** Makes the whole card a button. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: Props) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable pressedScale={0.98} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
