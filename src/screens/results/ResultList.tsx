import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { ScrollContent } from '../../components/ScrollContent';
import { SeeScheduleButton } from '../../components/SeeScheduleButton';
import { StateMessage, Text } from '../../components/ui';
import { getItems } from '../../lib/queries/pagination';
import { usePlacements, useRankings, type SeasonReference } from '../../lib/queries/results';
import { spacing } from '../../theme';
import { CardSegment } from './CardSegment';
import { LeaderboardCard } from './LeaderboardCard';
import { PlacementChart } from './PlacementChart';
import { PlacementRow } from './PlacementRow';
import { ResultsSkeleton } from './ResultsSkeleton';

interface Props extends SeasonReference {
  onSelectSeason(season: string | null): void;
}

/** The leaderboard's summary, then the member's placements with their chart. */
export function ResultList({ clubId, season, onSelectSeason }: Props) {
  const { t } = useTranslation();
  const placementsQuery = usePlacements(clubId);
  const rankingsQuery = useRankings({ clubId, season });
  const placements = getItems(placementsQuery.data);
  const hasPlacements = placements.length > 0;
  const hasNoSeason = rankingsQuery.data?.pages[0]?.seasons.length === 0;
  const refetchAll = () => Promise.all([placementsQuery.refetch(), rankingsQuery.refetch()]);

  const listHeader = (
    <View style={styles.header}>
      <LeaderboardCard clubId={clubId} season={season} onSelectSeason={onSelectSeason} />
      <CardSegment isFirst isLast={!hasPlacements}>
        <View style={styles.introduction}>
          <Text role="heading" variant="cardTitle">
            {t('results.placements')}
          </Text>
          {!hasPlacements && <Text color="textSecondary">{t('results.noPlacements')}</Text>}
          {placements.length > 1 && <PlacementChart placements={placements} />}
        </View>
      </CardSegment>
    </View>
  );

  return (
    <QueryContent
      query={{ ...placementsQuery, refetch: refetchAll }}
      skeleton={<ResultsSkeleton />}
    >
      {() =>
        hasNoSeason && !hasPlacements ? (
          <NoResultsMessage onRefresh={refetchAll} />
        ) : (
          <PagedList
            data={placements}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <CardSegment isLast={index === placements.length - 1}>
                <PlacementRow placement={item} />
              </CardSegment>
            )}
            ListHeaderComponent={listHeader}
            ItemSeparatorComponent={null}
            pagination={placementsQuery}
            onRefresh={refetchAll}
          />
        )
      }
    </QueryContent>
  );
}

function NoResultsMessage({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  return (
    <ScrollContent onRefresh={onRefresh}>
      <StateMessage
        icon="trophy-outline"
        title={t('results.emptyTitle')}
        message={t('results.emptyMessage')}
      >
        <SeeScheduleButton />
      </StateMessage>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  introduction: { gap: spacing.sm, padding: spacing.sm },
});
