import type { Unsubscribe } from '../../adapters/types';
import type { ClockState, Level } from '../api/types';
import { getClockPosition, type ClockPosition } from './clock';

/** How far the clock must advance before a ticker reports a new position. */
export type ClockResolution = 'second' | 'level';

export interface ClockTicker {
  /** Returns the same object until the clock has advanced by the ticker's resolution. */
  getPosition(): ClockPosition | null;
  /** Calls `listener` whenever the position may have changed. A paused clock starts no timer. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createClockTicker(
  clock: ClockState | null,
  levels: Level[],
  getNow: () => number,
  resolution: ClockResolution,
): ClockTicker {
  let lastPosition: ClockPosition | null = null;

  function getPosition(): ClockPosition | null {
    const position = clock && getClockPosition(clock, levels, getNow());
    const hasAdvanced =
      position?.level !== lastPosition?.level ||
      (resolution === 'second' && position?.remainingSec !== lastPosition?.remainingSec);
    if (hasAdvanced) lastPosition = position;
    return lastPosition;
  }

  function subscribe(listener: () => void): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;

    // Each timer ends when the displayed second changes, so a late one never accumulates drift.
    function scheduleTick(): void {
      const position = getPosition();
      if (!position || position.isPaused) return;
      const delayMs = 1000 - ((((getNow() - position.endsAt) % 1000) + 1000) % 1000);
      timer = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    }

    scheduleTick();
    return () => clearTimeout(timer);
  }

  return { getPosition, subscribe };
}
