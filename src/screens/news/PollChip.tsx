import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui';
import type { Poll } from '../../lib/api/types';
import { useHasPassed } from './useHasPassed';

export function PollChip({ poll }: { poll: Poll }) {
  const { t } = useTranslation();
  return useHasPassed(poll.closesAt) ? (
    <Chip label={t('news.poll.closed')} icon="lock-closed" />
  ) : (
    <Chip label={t('news.poll.chip')} icon="stats-chart" tone="brand" />
  );
}
