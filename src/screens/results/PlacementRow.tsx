import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { Result } from '../../lib/api/types';
import { RankedRow } from './RankedRow';
import { useDescribePlacement } from './useDescribePlacement';

export function PlacementRow({ placement }: { placement: Result }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const describePlacement = useDescribePlacement();
  const { title, startsAt, position, fieldSize } = placement;

  const date = formatDate(startsAt, isThisYear(startsAt) ? 'dayMonth' : 'dayMonthYear');
  const points = placement.points === null ? null : formatNumber(placement.points);
  const labelParts = [title, date, describePlacement(placement)];
  if (points !== null) labelParts.push(t('results.spokenPoints', { points }));

  const figures = (
    <>
      <Text variant="caption" color="textTertiary">
        {t('results.ofFieldSize', { fieldSize: formatNumber(fieldSize) })}
      </Text>
      {points !== null && (
        <Text variant="caption" weight="semibold" color="textSecondary">
          {t('results.shortPoints', { points })}
        </Text>
      )}
    </>
  );
  return (
    <RankedRow rank={position} label={labelParts.join(', ')} figures={figures}>
      <Text weight="semibold" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" color="textTertiary">
        {date}
      </Text>
    </RankedRow>
  );
}
