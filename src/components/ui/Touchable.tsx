import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withSpring } from 'react-native-reanimated';

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { duration: 160, dampingRatio: 0.8 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The scale while pressed. Wide surfaces look right nearer to 1. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button that dims and shrinks while it is pressed. */
export function Touchable({ pressedScale = 0.96, style, ...props }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? pressedScale : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(scale, PRESS_SPRING) }],
  }));

  return (
    <ReanimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && { opacity: 0.8 }, scaleStyle]}
    />
  );
}
