import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubHeader } from '../../components/ClubHeader';
import { MembershipGate } from '../../components/MembershipGate';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/ui';
import type { EventType } from '../../lib/api/types';
import { useSelectedMembership } from '../../lib/queries/memberships';
import { EventList } from './EventList';

const EVENT_TYPES = ['tournament', 'cash'] as const;

export function ScheduleScreen() {
  const { t } = useTranslation();
  const membership = useSelectedMembership();
  const [eventType, setEventType] = useState<EventType>('tournament');

  return (
    <Screen>
      <ClubHeader title={t('common.tabs.Schedule')}>
        {membership?.status === 'active' && (
          <SegmentedControl<EventType>
            options={EVENT_TYPES.map((value) => ({
              value,
              label: t(`schedule.eventTypes.${value}`),
            }))}
            value={eventType}
            onChange={setEventType}
          />
        )}
      </ClubHeader>
      <MembershipGate membership={membership}>
        {({ clubId }) => (
          <EventList
            key={eventType}
            clubId={clubId}
            eventType={eventType}
            onShowOtherType={() => setEventType(eventType === 'cash' ? 'tournament' : 'cash')}
          />
        )}
      </MembershipGate>
    </Screen>
  );
}
