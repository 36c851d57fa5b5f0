import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../components/PagedList';
import { QueryContent } from '../../components/QueryContent';
import { Button, SectionLabel, StateMessage } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { EventType } from '../../lib/api/types';
import { getItems } from '../../lib/queries/pagination';
import { getPaginationState } from '../../lib/queries/queryState';
import { useEventList } from '../../lib/queries/schedule';
import { useSession } from '../../lib/session/sessionContext';
import { spacing } from '../../theme';
import { EarlierToggle } from './EarlierToggle';
import { EventRow } from './EventRow';
import { RunningTournamentCard } from './RunningTournamentCard';
import { buildScheduleItems, type ScheduleItem } from './scheduleItems';

interface Props {
  clubId: string;
  eventType: EventType;
  onShowOtherType(): void;
}

export function EventList({ clubId, eventType, onShowOtherType }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { serverTime } = useSession();
  const upcomingQuery = useEventList(clubId, eventType, 'upcoming');
  const pastQuery = useEventList(clubId, eventType, 'past');
  const [isEarlierExpanded, setIsEarlierExpanded] = useState(false);
  const hasPastFailed = pastQuery.data === undefined && pastQuery.errorUpdateCount > 0;

  const items = buildScheduleItems(
    {
      upcoming: getItems(upcomingQuery.data),
      isUpcomingComplete: !upcomingQuery.hasNextPage,
      past: getItems(pastQuery.data),
      pastCount: hasPastFailed ? null : (pastQuery.data?.pages[0]?.totalCount ?? 0),
      isEarlierExpanded,
      now: serverTime.now(),
    },
    t,
    formatters,
  );
  const pagination =
    isEarlierExpanded && !upcomingQuery.hasNextPage ? getPaginationState(pastQuery) : upcomingQuery;

  function renderItem({ item }: { item: ScheduleItem }) {
    switch (item.type) {
      case 'runningTournament': {
        const params = { tournamentId: item.tournament.id };
        return (
          <RunningTournamentCard
            tournament={item.tournament}
            onPress={() => navigation.navigate('Home', { screen: 'Live', params })}
          />
        );
      }
      case 'section':
        return <SectionLabel label={item.label} />;
      case 'event':
        return <EventRow event={item.event} />;
      case 'empty':
        return (
          <View style={styles.empty}>
            <StateMessage
              icon="calendar-outline"
              title={t(`schedule.emptyTitle.${eventType}`)}
              message={t('schedule.emptyMessage')}
            >
              <Button
                label={t(`schedule.showOther.${eventType}`)}
                variant="secondary"
                onPress={onShowOtherType}
              />
            </StateMessage>
          </View>
        );
      case 'earlier':
        return (
          <EarlierToggle
            count={item.count}
            isExpanded={isEarlierExpanded}
            onChange={setIsEarlierExpanded}
          />
        );
    }
  }

  return (
    <QueryContent query={upcomingQuery}>
      {() => (
        <PagedList
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          pagination={pagination}
          onRefresh={() => Promise.all([upcomingQuery.refetch(), pastQuery.refetch()])}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ empty: { paddingTop: spacing.xxxl } });
