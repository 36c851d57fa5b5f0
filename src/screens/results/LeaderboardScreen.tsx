import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SeeScheduleButton } from '../../components/SeeScheduleButton';
import { StackHeader } from '../../components/StackHeader';
import { SectionLabel, StateMessage } from '../../components/ui';
import { useMembership } from '../../lib/queries/memberships';
import { getItems } from '../../lib/queries/pagination';
import { useRankings, type SeasonReference } from '../../lib/queries/results';
import type { ScreenProps } from '../../lib/routes';
import { spacing } from '../../theme';
import { CardSegment } from './CardSegment';
import { LeaderboardRow } from './LeaderboardRow';
import { RankingsGate } from './RankingsGate';
import { LeaderboardSkeleton } from './ResultsSkeleton';
import { formatSeason } from './seasonName';

export function LeaderboardScreen({ route }: ScreenProps<'Leaderboard'>) {
  const { t } = useTranslation();
  const membership = useMembership(route.params.clubId);
  return (
    <Screen>
      <StackHeader overline={membership?.club.name} title={t('results.leaderboard')} />
      <RankingsGate membership={membership}>{() => <Leaderboard {...route.params} />}</RankingsGate>
    </Screen>
  );
}

/** Every row of a season. The member's own also stays in a bar under the list. */
function Leaderboard(reference: SeasonReference) {
  const { t } = useTranslation();
  const query = useRankings(reference);
  const rows = getItems(query.data);
  const { season, myRow, nextRankRow = null } = query.data?.pages[0] ?? {};

  return (
    <>
      <QueryContent query={query} skeleton={<LeaderboardSkeleton />}>
        {() => (
          <PagedList
            data={rows}
            keyExtractor={({ index }) => String(index)}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
                <LeaderboardRow row={item} nextRankRow={nextRankRow} />
              </CardSegment>
            )}
            ListHeaderComponent={season ? <SectionLabel label={formatSeason(t, season)} /> : null}
            ListHeaderComponentStyle={styles.listHeader}
            ListEmptyComponent={
              <StateMessage
                icon="podium-outline"
                title={t('results.noLeaderboardTitle')}
                message={t('results.noLeaderboardMessage')}
              >
                <SeeScheduleButton />
              </StateMessage>
            }
            ItemSeparatorComponent={null}
            pagination={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {myRow && (
        <BottomBar>
          <View style={styles.myRow}>
            <LeaderboardRow row={myRow} nextRankRow={nextRankRow} />
          </View>
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: spacing.md },
  // Aligns the row with those inside the card, which has a border of 1.
  myRow: { paddingHorizontal: spacing.sm + 1 },
});
