import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../lib/text';
import { radii, useTheme } from '../../theme';
import { Text } from './Text';

export interface AvatarProps {
  name: string;
  size?: number;
  /** `onGradient` is white with colored initials, and `filled` is the reverse. */
  variant?: 'filled' | 'onGradient';
  /** Drawn over the initials. */
  children?: ReactNode;
}

export function Avatar({ name, size = 44, variant = 'filled', children }: AvatarProps) {
  const { colors } = useTheme();
  const isFilled = variant === 'filled';
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: isFilled ? colors.brandFill : colors.white },
      ]}
    >
      <Text
        weight="bold"
        color={isFilled ? 'onGradient' : 'brandFill'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
});
