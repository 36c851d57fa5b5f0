import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text, useIsTextLarge } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { RankingPage, SeasonReference } from '../../lib/queries/results';
import { spacing } from '../../theme';
import { LeaderboardRow } from './LeaderboardRow';

/** The first rows and the member's own: few enough that it shows without scrolling. */
export function LeaderboardPreview({
  page,
  ...reference
}: SeasonReference & { page: RankingPage }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const rowCount = useIsTextLarge() ? 1 : 4;
  const { items, myRow, nextRankRow, totalCount } = page;

  if (totalCount === 0) {
    return (
      <Text color="textSecondary" style={styles.message}>
        {t('results.noLeaderboardMessage')}
      </Text>
    );
  }

  const isMyRowBelow = myRow !== null && myRow.index >= rowCount;
  const topRows = items.slice(0, isMyRowBelow ? rowCount - 1 : rowCount);
  return (
    <>
      <View role="list">
        {topRows.map((row) => (
          <LeaderboardRow key={row.index} row={row} nextRankRow={nextRankRow} />
        ))}
        {isMyRowBelow && topRows.length > 0 && (
          <View style={styles.ellipsis}>
            <Icon name="ellipsis-vertical" size={14} />
          </View>
        )}
        {isMyRowBelow && <LeaderboardRow row={myRow} nextRankRow={nextRankRow} />}
      </View>
      {myRow === null && (
        <Text variant="caption" color="textTertiary" style={styles.footnote}>
          {t('results.notRanked')}
        </Text>
      )}
      {totalCount > rowCount && (
        <Button
          label={t('results.showAll', { total: formatNumber(totalCount) })}
          variant="text"
          onPress={() => navigation.navigate('Leaderboard', reference)}
          style={styles.showAll}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  footnote: { padding: spacing.sm },
  ellipsis: { paddingLeft: spacing.lg, paddingBottom: spacing.xs },
  showAll: { marginBottom: -spacing.xs },
});
