import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Skeleton, Text } from '../../components/ui';
import { getErrorMessage } from '../../lib/api/errorMessage';
import { useRankings, type SeasonReference } from '../../lib/queries/results';
import { useIsOffline } from '../../lib/session/sessionContext';
import { spacing } from '../../theme';
import { LeaderboardPreview } from './LeaderboardPreview';
import { RowSkeletons } from './ResultsSkeleton';
import { SeasonPicker } from './SeasonPicker';

interface Props extends SeasonReference {
  onSelectSeason(season: string | null): void;
}

/** A season loads, or fails, inside the card, so that the picker can always go back. */
export function LeaderboardCard({ clubId, season, onSelectSeason }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useRankings({ clubId, season });
  const seasons = useRankings({ clubId, season: null }).data?.pages[0]?.seasons ?? [];
  const page = query.data?.pages[0];

  function renderContent() {
    if (page) return <LeaderboardPreview clubId={clubId} season={season} page={page} />;
    if (!isOffline && query.error === null) {
      return (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <Skeleton>
            <RowSkeletons count={5} />
          </Skeleton>
        </View>
      );
    }
    return (
      <>
        <Text color="textSecondary" style={styles.failure}>
          {isOffline ? t('common.offlineMessage') : getErrorMessage(t, query.error)}
        </Text>
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="text"
          isLoading={query.isFetching}
          onPress={() => query.refetch()}
        />
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.5}>
          {t('results.leaderboard')}
        </Text>
        <SeasonPicker seasons={seasons} season={season} onSelect={onSelectSeason} />
      </View>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  failure: { paddingHorizontal: spacing.sm },
});
