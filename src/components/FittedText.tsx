import { useWindowDimensions } from 'react-native';

import { Text, type TextProps } from './ui/Text';

/** Upper bounds of the advance widths in Inter ExtraBold with tabular numerals, in em. */
const WIDE_CHARACTER_EM = 0.68;
const NARROW_CHARACTER_EM = 0.3;
const NARROW_CHARACTER_PATTERN = /[\s,.:/·]/;

const LINE_HEIGHT_EM = 1.2;
const TRACKING_EM = -0.025;
const MAX_FONT_SCALE = 2;

export interface FittedTextStyle extends Pick<TextProps, 'weight' | 'color'> {
  /** The font size at the default text scale, where there is room for it. */
  fontSize: number;
  maxWidth: number;
}

interface Props
  extends FittedTextStyle, Pick<TextProps, 'isTabular' | 'importantForAccessibility'> {
  children: string;
}

/**
 * One line of figures, as large as fits in `maxWidth`. The size follows from the kinds of character
 * and not from a measurement, so it is right in the first frame and steady while a clock counts.
 */
export function FittedText({ fontSize, maxWidth, children, ...textProps }: Props) {
  const { fontScale } = useWindowDimensions();
  const widthEm = [...children].reduce(
    (sum, character) =>
      sum + (NARROW_CHARACTER_PATTERN.test(character) ? NARROW_CHARACTER_EM : WIDE_CHARACTER_EM),
    0,
  );
  const size = Math.floor(
    Math.min(fontSize * Math.min(fontScale, MAX_FONT_SCALE), maxWidth / widthEm),
  );

  return (
    <Text
      weight="extrabold"
      color="onGradient"
      isTabular
      {...textProps}
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        fontSize: size,
        lineHeight: Math.ceil(size * LINE_HEIGHT_EM),
        letterSpacing: size * TRACKING_EM,
      }}
    >
      {children}
    </Text>
  );
}
