import type { Tournament } from '../../lib/api/types';
import { getClockPosition, type ClockPosition } from '../../lib/live/clock';
import { useSession } from '../../lib/session/sessionContext';
import { isInProgress } from './eventRules';

export function useCurrentPosition(tournament: Tournament): ClockPosition | null {
  const { serverTime } = useSession();
  const { clock, levels } = tournament;
  if (!clock || !levels || !isInProgress(tournament)) return null;
  return getClockPosition(clock, levels, serverTime.now());
}
