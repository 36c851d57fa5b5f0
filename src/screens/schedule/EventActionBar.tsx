import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '../../components/BottomBar';
import { Button, Text } from '../../components/ui';
import type { EventReference, ScheduleEvent } from '../../lib/queries/schedule';
import { useEnqueueWrite } from '../../lib/queries/useEnqueueWrite';
import { useIsOffline, useSession } from '../../lib/session/sessionContext';
import type { WithPending } from '../../lib/write-queue/applyPending';
import { isAttendanceOpen, isInProgress } from './eventRules';

interface Props {
  reference: EventReference;
  event: WithPending<ScheduleEvent>;
}

/** The event's main action: attendance while it is open, and then the live clock. */
export function EventActionBar({ reference, event }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverTime } = useSession();
  const isOffline = useIsOffline();
  const enqueueWrite = useEnqueueWrite();
  const { isAttending, isPending } = event;

  if (isAttendanceOpen(event, serverTime.now())) {
    const pendingHint = isOffline ? 'schedule.attendancePending' : 'schedule.attendanceSending';
    const confirmedHint = isAttending ? 'schedule.attendanceConfirmed' : 'schedule.attendanceHint';
    return (
      <BottomBar>
        <Button
          role="checkbox"
          aria-checked={isAttending}
          label={t('schedule.imComing')}
          icon={isAttending ? 'checkmark-circle' : 'hand-left-outline'}
          variant={isAttending ? 'secondary' : 'primary'}
          onPress={() =>
            enqueueWrite({ kind: 'attendance', ...reference, isAttending: !isAttending })
          }
        />
        <Text
          variant="caption"
          color={isPending && isOffline ? 'warning' : 'textTertiary'}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {t(isPending ? pendingHint : confirmedHint)}
        </Text>
      </BottomBar>
    );
  }

  if (!isInProgress(event)) return null;
  const params = { tournamentId: event.id };
  return (
    <BottomBar>
      <Button
        label={t('schedule.followClock')}
        icon="timer-outline"
        onPress={() => navigation.navigate('Home', { screen: 'Live', params }, { pop: true })}
      />
    </BottomBar>
  );
}
