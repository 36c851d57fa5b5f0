import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, shadows, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 44;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `onGradient` is for headers, and `floating` for a button over other content. */
  variant?: 'onGradient' | 'floating';
}

export function IconButton({ icon, label, onPress, variant = 'onGradient' }: Props) {
  const { colors } = useTheme();
  const isFloating = variant === 'floating';
  return (
    <Touchable
      aria-label={label}
      hitSlop={(MIN_TOUCH_SIZE - SIZE) / 2}
      onPress={onPress}
      style={[
        styles.button,
        isFloating
          ? [styles.floating, { backgroundColor: colors.surface, borderColor: colors.outline }]
          : { backgroundColor: colors.gradientOverlay },
      ]}
    >
      <Icon name={icon} size={22} color={isFloating ? 'textPrimary' : 'onGradient'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  floating: { borderWidth: 1, boxShadow: shadows.raised },
});
