import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { Tournament } from '../../lib/api/types';
import { useTheme } from '../../theme';
import { useLevelProgress } from './useLevelProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The ring is drawn in a 100 × 100 view box. */
const CENTER = { cx: 50, cy: 50 };
const RADIUS = 47;
const KNOB_RADIUS = 2.2;
const STROKE_WIDTH = 3.6;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const TICK_RADIUS = 42.6;
const TICK_WIDTH = 0.4;
const TICK_DASHES = [TICK_WIDTH, (2 * Math.PI * TICK_RADIUS) / 60 - TICK_WIDTH];

/** An arc from twelve o'clock that shows how much of the level is left. */
export function ClockRing({ tournament, size }: { tournament: Tournament; size: number }) {
  const { colors } = useTheme();
  const { progress, color } = useLevelProgress(tournament);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
  }));
  const knobProps = useAnimatedProps(() => ({
    cx: CENTER.cx + RADIUS * Math.cos(2 * Math.PI * progress.get()),
    cy: CENTER.cy + RADIUS * Math.sin(2 * Math.PI * progress.get()),
  }));

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle
          {...CENTER}
          r={RADIUS}
          fill={colors.gradientInset}
          stroke={colors.gradientOverlay}
          strokeWidth={STROKE_WIDTH}
        />
        <Circle
          {...CENTER}
          r={TICK_RADIUS}
          fill="none"
          stroke={color}
          strokeOpacity={0.35}
          strokeWidth={1.6}
          strokeDasharray={TICK_DASHES}
        />
        <AnimatedCircle
          {...CENTER}
          r={RADIUS}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
        <AnimatedCircle
          r={KNOB_RADIUS}
          fill={colors.white}
          stroke={color}
          strokeWidth={1.4}
          animatedProps={knobProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
