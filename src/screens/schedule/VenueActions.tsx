import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ui';
import type { Club } from '../../lib/api/types';
import { useAdapters, useShowNotice } from '../../lib/appContext';
import type { ScheduleEvent } from '../../lib/queries/schedule';
import { useSession } from '../../lib/session/sessionContext';
import { getEventTitle, isInProgress, isPast, isTournament } from './eventRules';

/** The length of a calendar entry for an event with neither levels nor an end time. */
const DEFAULT_DURATION_MS = 4 * 60 * 60 * 1000;

function estimateEndDate(event: ScheduleEvent): Date {
  if (!isTournament(event) && event.endsAt !== null) return new Date(event.endsAt);
  const levels = isTournament(event) ? (event.levels ?? []) : [];
  const structureMs = levels.reduce((sum, level) => sum + level.durationSec * 1000, 0);
  return new Date(Date.parse(event.startsAt) + (structureMs || DEFAULT_DURATION_MS));
}

/** The club's address and "Add to calendar", each where it applies. */
export function VenueActions({ event, club }: { event: ScheduleEvent; club: Club }) {
  const { t } = useTranslation();
  const { systemApps } = useAdapters();
  const { serverTime } = useSession();
  const showNotice = useShowNotice();
  const { address } = club;
  const isUpcoming =
    event.status !== 'cancelled' && !isInProgress(event) && !isPast(event, serverTime.now());
  if (address === null && !isUpcoming) return null;

  function openAddress(query: string) {
    systemApps
      .openAddress(query)
      .catch(() => showNotice({ tone: 'error', title: t('schedule.mapsFailed') }));
  }

  function addToCalendar() {
    const title = getEventTitle(t, event);
    systemApps
      .openCalendarForm({
        title: `${title} · ${club.name}`,
        startDate: new Date(event.startsAt),
        endDate: estimateEndDate(event),
        location: address ?? undefined,
        notes: event.description ?? undefined,
      })
      .catch(() => showNotice({ tone: 'error', title: t('schedule.calendarFailed') }));
  }

  return (
    <ListGroup>
      {address !== null && (
        <ListRow
          role="link"
          icon="location-outline"
          title={address}
          onPress={() => openAddress(address)}
        />
      )}
      {isUpcoming && (
        <ListRow
          icon="calendar-outline"
          title={t('schedule.addToCalendar')}
          onPress={addToCalendar}
        />
      )}
    </ListGroup>
  );
}
