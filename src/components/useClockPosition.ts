import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Tournament } from '../lib/api/types';
import type { ClockPosition } from '../lib/live/clock';
import { createClockTicker, type ClockResolution } from '../lib/live/clockTicker';
import { isLive } from '../lib/queries/clock';
import { useIsOffline, useSession } from '../lib/session/sessionContext';
import { useIsVisible } from './useIsVisible';

const subscribeToNothing = () => () => undefined;

/**
 * Returns a live tournament's clock position, and renders the caller again each second or each
 * level for as long as its screen is visible. Keep `second` for the components that show seconds.
 */
export function useClockPosition(
  tournament: Tournament,
  resolution: ClockResolution,
): ClockPosition | null {
  const { serverTime } = useSession();
  const isVisible = useIsVisible();
  const clock = isLive(tournament) ? tournament.clock : null;
  const { levels } = tournament;

  const ticker = useMemo(
    () => createClockTicker(clock, levels ?? [], () => serverTime.now(), resolution),
    [clock, levels, serverTime, resolution],
  );
  return useSyncExternalStore(
    isVisible ? ticker.subscribe : subscribeToNothing,
    ticker.getPosition,
  );
}

/** False while a change of the clock would not reach this phone. */
export function useIsClockConnected(): boolean {
  const isOffline = useIsOffline();
  return useStore(useSession().socket.store, (state) => state.isConnected) && !isOffline;
}
