import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useClockPosition } from '../../components/useClockPosition';
import type { Tournament } from '../../lib/api/types';
import { useTheme } from '../../theme';
import { getClockColor } from './clockColor';

/** A smaller step moves a few pixels at most, and animating it would keep the GPU awake all night. */
const MIN_ANIMATED_STEP = 0.02;

const SWEEP_DURATION_MS = 700;

/** The last minute of a level is drawn in the highlight color. */
const WARNING_SEC = 60;

/**
 * Returns the fraction of the level that is left, and the color to draw it in. The fraction sweeps
 * to its value at first and on a level change, unless the system asks for reduced motion.
 */
export function useLevelProgress(tournament: Tournament) {
  const { colors } = useTheme();
  const position = useClockPosition(tournament, 'second');
  const fraction = position ? Math.min(position.remainingSec / position.level.durationSec, 1) : 0;
  const progress = useSharedValue(0);

  useEffect(() => {
    const isAnimated = Math.abs(fraction - progress.get()) >= MIN_ANIMATED_STEP;
    progress.set(isAnimated ? withTiming(fraction, { duration: SWEEP_DURATION_MS }) : fraction);
  }, [fraction, progress]);

  const isEnding = !position || (!position.isPaused && position.remainingSec <= WARNING_SEC);
  return { progress, color: colors[isEnding ? 'highlight' : getClockColor(position)] };
}
