import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';

// One path, so that a translucent fill does not darken where the leaves overlap.
const CLOVER_PATH = [
  'M29 28a21 21 0 1 0 42 0a21 21 0 1 0-42 0z',
  'M6 58a21 21 0 1 0 42 0a21 21 0 1 0-42 0z',
  'M52 58a21 21 0 1 0 42 0a21 21 0 1 0-42 0z',
  'M38 50a12 12 0 1 0 24 0a12 12 0 1 0-24 0z',
  'M46 55c0 18-3 28-11 38h30c-8-10-11-20-11-38z',
].join('');

export function CloverMark({ size, color }: { size: number; color: ColorName }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={CLOVER_PATH} fill={colors[color]} />
    </Svg>
  );
}
