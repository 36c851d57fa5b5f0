import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsVisible } from '../../components/useIsVisible';
import { useLevelText } from '../../components/useLevelText';
import type { Tournament } from '../../lib/api/types';
import { useAdapters } from '../../lib/appContext';
import type { ClockPosition } from '../../lib/live/clock';

/** Plays a haptic and announces the new level, when it changes while the screen is visible. */
export function useLevelChangeAlert(tournament: Tournament, position: ClockPosition | null): void {
  const { haptics } = useAdapters();
  const { formatName, formatBlindsAndAnte } = useLevelText(tournament);
  const visibleIndex = useIsVisible() && position ? position.level.index : null;
  const previousIndex = useRef(visibleIndex);

  const alertLevel = useEffectEvent(() => {
    if (!position) return;
    const { level } = position;
    haptics.playAlert();
    AccessibilityInfo.announceForAccessibility(
      [formatName(level), formatBlindsAndAnte(level)].filter(Boolean).join(', '),
    );
  });

  useEffect(() => {
    const wasVisible = previousIndex.current !== null;
    if (wasVisible && visibleIndex !== null && visibleIndex !== previousIndex.current) alertLevel();
    previousIndex.current = visibleIndex;
  }, [visibleIndex]);
}
