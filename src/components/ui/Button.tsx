import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAdapters } from '../../lib/appContext';
import { MIN_TOUCH_SIZE, radii, shadows, spacing, useTheme, type ColorName } from '../../theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { text: 'onGradient', fill: 'brandFill' },
  secondary: { text: 'brand', fill: 'brandContainer' },
  destructive: { text: 'error', fill: 'errorContainer' },
  text: { text: 'brand', fill: 'transparent' },
  textOnGradient: { text: 'onGradient', fill: 'transparent' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

interface Props extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...accessibilityProps
}: Props) {
  const { haptics } = useAdapters();
  const { colors } = useTheme();
  const isFilled = VARIANTS[variant].fill !== 'transparent';
  const hasGradient = variant === 'primary' && !isDisabled;
  const { text, fill } =
    isDisabled && isFilled
      ? ({ text: 'textTertiary', fill: 'surfaceVariant' } as const)
      : VARIANTS[variant];

  function handlePress() {
    if (variant === 'primary') haptics.playTap();
    onPress();
  }

  return (
    <Touchable
      {...accessibilityProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[
        styles.button,
        isFilled && styles.filled,
        hasGradient && styles.raised,
        isDisabled && !isFilled && styles.dimmed,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {hasGradient && <Gradient style={styles.gradient} />}
      {isLoading && <ActivityIndicator color={colors[text]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={text} />}
      <Text variant="label" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  filled: { minHeight: 54, paddingHorizontal: spacing.lg },
  raised: { boxShadow: shadows.raised },
  dimmed: { opacity: 0.5 },
  gradient: { position: 'absolute', inset: 0, borderRadius: radii.button },
  label: { flexShrink: 1 },
});
