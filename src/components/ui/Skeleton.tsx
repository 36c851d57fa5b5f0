import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme, type ColorName } from '../../theme';

/** Pulses the placeholder shapes inside it. */
export function Skeleton({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View aria-hidden style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface ShapeProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
  color?: ColorName;
}

export function SkeletonShape({ width, height, radius = 8, color = 'outline' }: ShapeProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors[color] }} />;
}
