import type { Tournament } from '../../lib/api/types';
import type { ClockPosition } from '../../lib/live/clock';

export interface ClockProps {
  tournament: Tournament;
  /** Changes once a level, so its `remainingSec` is not current. */
  position: ClockPosition;
}
