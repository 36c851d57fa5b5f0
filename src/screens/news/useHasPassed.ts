import { useEffect, useReducer } from 'react';

import { useIsVisible } from '../../components/useIsVisible';
import { useSession } from '../../lib/session/sessionContext';

/** A longer delay overflows a timer, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Returns whether the server's clock is `delayMs` past `instant`, and re-renders when it is. */
export function useHasPassed(instant: string | null, delayMs = 0): boolean {
  const { serverTime } = useSession();
  const isVisible = useIsVisible();
  const [renderCount, rerender] = useReducer((count: number) => count + 1, 0);
  const deadline = instant === null ? Infinity : Date.parse(instant) + delayMs;
  const hasPassed = serverTime.now() >= deadline;

  useEffect(() => {
    const remainingMs = deadline - serverTime.now();
    if (hasPassed || !isVisible || remainingMs > MAX_TIMER_DELAY_MS) return;
    const timer = setTimeout(rerender, remainingMs);
    return () => clearTimeout(timer);
  }, [serverTime, deadline, hasPassed, isVisible, renderCount]);

  return hasPassed;
}
