import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { Result } from '../../lib/api/types';
import { spacing } from '../../theme';
import { RankBadge } from './RankBadge';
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

  return (
    <View accessible role="listitem" aria-label={labelParts.join(', ')} style={styles.row}>
      <RankBadge rank={position} />
      <View style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {points === null ? date : `${date} · ${t('results.shortPoints', { points })}`}
        </Text>
      </View>
      <Text variant="caption" color="textTertiary" isTabular maxFontSizeMultiplier={1.5}>
        {t('results.ofFieldSize', { fieldSize: formatNumber(fieldSize) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
