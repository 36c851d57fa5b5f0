import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipGate } from '../../components/MembershipGate';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StackHeader } from '../../components/StackHeader';
import { StatTile, StatTileRow } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { Club, EventType } from '../../lib/api/types';
import { useMembership } from '../../lib/queries/memberships';
import { useEvent, type EventByType, type EventReference } from '../../lib/queries/schedule';
import { useQueueEntries } from '../../lib/session/sessionContext';
import { applyPendingAttendance } from '../../lib/write-queue/applyPending';
import { EventActionBar } from './EventActionBar';
import { isTournament } from './eventRules';

interface Props<Type extends EventType> {
  reference: EventReference<Type>;
  /** Renders the header's tiles after the attendee count. */
  renderStats: (event: EventByType[Type]) => ReactNode;
  renderContent: (event: EventByType[Type], club: Club) => ReactNode;
}

/** What both detail screens share: access, loading states, the header and the attendance bar. */
export function EventDetailLayout<Type extends EventType>(props: Props<Type>) {
  const { t } = useTranslation();
  const { clubId, eventType }: EventReference = props.reference;
  const title = t(`schedule.eventTitles.${eventType}`);
  return (
    <Screen>
      <MembershipGate membership={useMembership(clubId)} header={<StackHeader title={title} />}>
        {({ club }) => <EventDetail {...props} club={club} defaultTitle={title} />}
      </MembershipGate>
    </Screen>
  );
}

function EventDetail<Type extends EventType>({
  reference,
  renderStats,
  renderContent,
  club,
  defaultTitle,
}: Props<Type> & { club: Club; defaultTitle: string }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatNumber } = useFormatters();
  const query = useEvent(reference);
  const entries = useQueueEntries();
  const event = query.data && applyPendingAttendance<EventByType[Type]>(query.data, entries);

  return (
    <>
      <StackHeader
        overline={
          event &&
          `${formatDate(event.startsAt, 'shortWeekdayDayMonth')} · ${formatTime(event.startsAt)}`
        }
        title={event && isTournament(event) ? event.title : defaultTitle}
      >
        {event && (
          <StatTileRow>
            <StatTile label={t('schedule.coming')} value={formatNumber(event.attendeeCount)} />
            {renderStats(event)}
          </StatTileRow>
        )}
      </StackHeader>
      <QueryContent query={query}>
        {(data) => (
          <ScrollContent onRefresh={query.refetch}>{renderContent(data, club)}</ScrollContent>
        )}
      </QueryContent>
      {event && <EventActionBar reference={reference} event={event} />}
    </>
  );
}
