import type { ClockPosition } from '../../lib/live/clock';
import type { ColorName } from '../../theme';

export function getClockColor({ level, isPaused }: ClockPosition): ColorName {
  if (isPaused) return 'onGradientSecondary';
  return level.kind === 'break' ? 'highlight' : 'liveAccent';
}
