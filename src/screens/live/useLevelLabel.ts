import { useTranslation } from 'react-i18next';

import { useIsClockConnected } from '../../components/useClockPosition';
import { useLevelText } from '../../components/useLevelText';
import type { ClockProps } from './types';

/** Names the current level, and marks it as estimated when the club could not confirm it. */
export function useLevelLabel({ tournament, position }: ClockProps): string {
  const { t } = useTranslation();
  const level = useLevelText(tournament).formatName(position.level);
  const isEstimated = !useIsClockConnected() && position.isProjected;
  return isEstimated ? t('live.estimatedLevel', { level }) : level;
}
