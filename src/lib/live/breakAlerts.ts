import type { ClockState, Level } from '../api/types';
import { estimateLevelStartTime, getClockPosition } from './clock';

const ALERT_LEAD_SEC = 120;

export interface BreakAlert {
  /** The playing level that follows the break. */
  level: Level;
  resumesAt: Date;
  alertsAt: Date;
}

/**
 * Returns an alert for each break that is still ahead, 2 minutes before play resumes, or halfway
 * through a break that is shorter than 4. A paused clock has none, since its breaks have no time.
 */
export function getBreakAlerts(clock: ClockState, levels: Level[], now: number): BreakAlert[] {
  const position = getClockPosition(clock, levels, now);
  if (!position || position.isPaused) return [];

  return levels.slice(position.level.index + 1).flatMap((level) => {
    const previousLevel = levels[level.index - 1];
    if (level.kind !== 'level' || previousLevel?.kind !== 'break') return [];

    const resumesAt = estimateLevelStartTime(position, levels, level.index);
    const leadSec = Math.min(ALERT_LEAD_SEC, previousLevel.durationSec / 2);
    const alertsAt = new Date(resumesAt.getTime() - leadSec * 1000);
    return alertsAt.getTime() > now ? [{ level, resumesAt, alertsAt }] : [];
  });
}
