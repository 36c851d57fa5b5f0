import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, StatTile, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { CashNight } from '../../lib/api/types';
import type { ScreenProps } from '../../lib/routes';
import { spacing } from '../../theme';
import { DescriptionCard } from './DescriptionCard';
import { EventDetailLayout } from './EventDetailLayout';
import { StatusChip } from './StatusChip';
import { VenueActions } from './VenueActions';

export function CashNightDetailScreen({ route }: ScreenProps<'CashNightDetail'>) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { clubId, cashNightId } = route.params;

  return (
    <EventDetailLayout
      reference={{ clubId, eventType: 'cash', eventId: cashNightId }}
      renderStats={({ startsAt, endsAt }) => (
        <>
          <StatTile label={t('schedule.starts')} value={formatTime(startsAt)} />
          {endsAt !== null && <StatTile label={t('schedule.ends')} value={formatTime(endsAt)} />}
        </>
      )}
      renderContent={(cashNight, club) => (
        <>
          <GamesCard cashNight={cashNight} />
          <DescriptionCard description={cashNight.description} />
          <VenueActions event={cashNight} club={club} />
        </>
      )}
    />
  );
}

function GamesCard({ cashNight }: { cashNight: CashNight }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle">
          {t('schedule.games')}
        </Text>
        <StatusChip status={cashNight.status} />
      </View>
      {cashNight.games.map((game, index) => (
        <ListRow key={index} icon="layers-outline" title={game} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
