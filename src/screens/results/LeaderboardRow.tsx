import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { RankingRow } from '../../lib/api/types';
import { spacing } from '../../theme';
import { RankedRow } from './RankedRow';

interface Props {
  row: RankingRow;
  /** The nearest row with a better rank than the member's. */
  nextRankRow: RankingRow | null;
}

export function LeaderboardRow({ row, nextRankRow }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatOrdinal } = useFormatters();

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
    <RankedRow
      rank={row.rank}
      isMe={row.isMe}
      label={gapText === null ? label : `${label}, ${gapText}`}
      figures={
        <Text weight="semibold" isTabular>
          {points}
        </Text>
      }
    >
      <View style={styles.phrases}>
        <Text
          weight={isAnonymous ? 'regular' : 'semibold'}
          color={isAnonymous ? 'textTertiary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.phrase}
        >
          {name}
        </Text>
        {gapText !== null && (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.5}
            style={styles.phrase}
          >
            {gapText}
          </Text>
        )}
      </View>
    </RankedRow>
  );
}

const styles = StyleSheet.create({
  phrases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  phrase: { maxWidth: '100%' },
});
