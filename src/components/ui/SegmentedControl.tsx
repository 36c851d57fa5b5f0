import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStyles, radii, shadows, spacing } from '../../theme';
import { Text } from './Text';
import { useTabProps } from './useTabProps';

const SLIDE_SPRING = { duration: 280, dampingRatio: 0.9 };

const TEXT_COLORS = {
  onGradient: { selected: 'black', unselected: 'onGradient' },
  floating: { selected: 'brand', unselected: 'textPrimary' },
} as const;

interface Props<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `onGradient` is for headers, and `floating` for a control over other content. */
  variant?: 'onGradient' | 'floating';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant = 'onGradient',
}: Props<Value>) {
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const getTabProps = useTabProps(options.length, selectedIndex);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(`${selectedIndex * 100}%` as const, SLIDE_SPRING) }],
  }));

  return (
    <View role="tablist" style={[styles.track, styles[`${variant}Track`]]}>
      <Animated.View style={[styles.slider, { width: `${100 / options.length}%` }, slideStyle]}>
        <View style={[styles.thumb, styles[`${variant}Thumb`]]} />
      </Animated.View>
      {options.map((option, index) => (
        <Pressable
          key={option.value}
          {...getTabProps(index)}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
        >
          <Text
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={1.4}
            color={TEXT_COLORS[variant][index === selectedIndex ? 'selected' : 'unselected']}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control },
  onGradientTrack: { backgroundColor: colors.gradientInset },
  floatingTrack: {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.outline}, ${shadows.raised}`,
  },
  slider: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: { flex: 1, borderRadius: radii.control - spacing.xs },
  onGradientThumb: { backgroundColor: colors.white },
  floatingThumb: { backgroundColor: colors.brandContainer },
  segment: { flex: 1, minHeight: 48, justifyContent: 'center', paddingHorizontal: spacing.sm },
  pressed: { opacity: 0.7 },
}));
