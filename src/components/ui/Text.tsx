import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's weight. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for clocks and tables. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
