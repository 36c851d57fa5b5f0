import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { RankingRow } from '../../lib/api/types';
import { createStyles, radii, spacing } from '../../theme';
import { RankBadge } from './RankBadge';

interface Props {
  row: RankingRow;
  /** The nearest row with a better rank than the member's. */
  nextRankRow: RankingRow | null;
}

export function LeaderboardRow({ row, nextRankRow }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormatters();
  const styles = useStyles();

  function describeGap(): string | null {
    if (!nextRankRow) return row.rank === 1 ? t('results.leading') : null;
    const gap = nextRankRow.points - row.points;
    const ordinal = formatOrdinal(nextRankRow.rank);
    if (gap === 0) return t('results.levelOnPoints', { ordinal });
    // The gap is negative in a club that ranks by something other than the most points.
    return gap > 0 ? t('results.behind', { points: formatNumber(gap), ordinal }) : null;
  }

  const name = row.isMe ? t('results.you') : (row.name ?? t('results.anonymous'));
  const isAnonymous = !row.isMe && row.name === null;
  const points = formatNumber(row.points);
  const gapText = row.isMe ? describeGap() : null;
  const label = t('results.rowLabel', { ordinal: formatOrdinal(row.rank), name, points });

  return (
    <View
      accessible
      role="listitem"
      aria-label={gapText === null ? label : `${label}, ${gapText}`}
      style={[styles.row, row.isMe && styles.highlighted]}
    >
      <RankBadge rank={row.rank} isMe={row.isMe} />
      <Text
        weight={isAnonymous ? 'regular' : 'semibold'}
        color={isAnonymous ? 'textTertiary' : 'textPrimary'}
        numberOfLines={row.isMe ? undefined : 2}
        style={styles.name}
      >
        {name}
        {gapText !== null && <Text variant="caption" color="textSecondary">{` · ${gapText}`}</Text>}
      </Text>
      <Text weight="semibold" isTabular maxFontSizeMultiplier={1.5}>
        {points}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  highlighted: { backgroundColor: colors.brandContainer },
  name: { flex: 1 },
}));
