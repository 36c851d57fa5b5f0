import { useEffect } from 'react';

import type { Display } from '../../adapters/types';
import { useIsVisible } from '../../components/useIsVisible';
import { useAdapters } from '../../lib/appContext';

/** Live and the full-screen clock overlap during a transition, so the holders are counted. */
const holderCounts = new WeakMap<Display, number>();

function changeHolderCount(display: Display, change: 1 | -1): void {
  const holderCount = (holderCounts.get(display) ?? 0) + change;
  holderCounts.set(display, holderCount);
  // The clock works the same on a phone that refuses to stay awake.
  display.setKeepAwake(holderCount > 0).catch(() => undefined);
}

/** Keeps the display on while the enclosing screen is visible. */
export function useKeepAwake(): void {
  const { display } = useAdapters();
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return;
    changeHolderCount(display, 1);
    return () => changeHolderCount(display, -1);
  }, [display, isVisible]);
}
