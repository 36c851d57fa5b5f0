import { useTranslation } from 'react-i18next';

import { StatTile } from '../../components/ui';
import { useClockPosition } from '../../components/useClockPosition';
import { useFormatters } from '../../i18n/format';
import type { Tournament } from '../../lib/api/types';
import { estimateLateRegistrationEnd } from '../../lib/live/clock';
import type { ScreenProps } from '../../lib/routes';
import { DescriptionCard } from './DescriptionCard';
import { EventDetailLayout } from './EventDetailLayout';
import { StructureTable } from './StructureTable';
import { VenueActions } from './VenueActions';

export function TournamentDetailScreen({ route }: ScreenProps<'TournamentDetail'>) {
  const { clubId, tournamentId } = route.params;
  return (
    <EventDetailLayout
      reference={{ clubId, eventType: 'tournament', eventId: tournamentId }}
      renderStats={(tournament) => <TournamentStats tournament={tournament} />}
      renderContent={(tournament, club) => (
        <>
          <DescriptionCard description={tournament.description} />
          <VenueActions event={tournament} club={club} />
          <StructureTable tournament={tournament} />
        </>
      )}
    />
  );
}

function TournamentStats({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatters();
  const { startingStack, levels, status } = tournament;
  const lateEntryEnd = estimateLateRegistrationEnd(
    tournament,
    levels ?? [],
    useClockPosition(tournament, 'level'),
  );
  const isOver = status === 'finished' || status === 'cancelled';

  return (
    <>
      {startingStack === null ? (
        <StatTile label={t('schedule.starts')} value={formatTime(tournament.startsAt)} />
      ) : (
        <StatTile label={t('schedule.startingStack')} value={formatNumber(startingStack)} />
      )}
      {lateEntryEnd && !isOver && (
        <StatTile
          label={t('schedule.lateEntry')}
          value={t('schedule.lateEntryUntil', { time: formatTime(lateEntryEnd) })}
        />
      )}
    </>
  );
}
