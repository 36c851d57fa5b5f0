import { useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';

const MIN_RING_SIZE = 208;
const MAX_RING_SIZE = 300;

/** The ring's share of the window's height, which leaves the blinds in view without scrolling. */
const RING_HEIGHT_RATIO = 0.3;

export function useLiveLayout() {
  const { width, height } = useWindowDimensions();
  const contentWidth = width - 2 * spacing.xl;
  const ringSize = Math.min(
    Math.max(height * RING_HEIGHT_RATIO, MIN_RING_SIZE),
    MAX_RING_SIZE,
    contentWidth,
  );
  return { contentWidth, ringSize: Math.round(ringSize) };
}
