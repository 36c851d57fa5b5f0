import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. Below it, a word no longer fits in a column. */
const MIN_SCALED_WIDTH = 260;

/** True when the phone's text size leaves a row no room for columns beside its text. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
