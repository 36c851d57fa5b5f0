import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../../theme';

const START = { x: 0, y: 0 };
const END_POINTS = { brand: { x: 1, y: 1 }, live: { x: 0, y: 1 } };

interface Props {
  variant?: 'brand' | 'live';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Gradient({ variant = 'brand', style, children }: Props) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[variant]}
      start={START}
      end={END_POINTS[variant]}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
