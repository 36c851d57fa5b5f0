import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui';
import type { ScheduleEvent } from '../../lib/queries/schedule';
import type { Tone } from '../../theme';

const STATUS_TONES: Record<ScheduleEvent['status'], Tone> = {
  scheduled: 'neutral',
  planned: 'neutral',
  registering: 'info',
  running: 'highlight',
  ongoing: 'highlight',
  paused: 'warning',
  finished: 'neutral',
  ended: 'neutral',
  cancelled: 'error',
};

export function StatusChip({ status }: Pick<ScheduleEvent, 'status'>) {
  const { t } = useTranslation();
  return <Chip label={t(`schedule.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
