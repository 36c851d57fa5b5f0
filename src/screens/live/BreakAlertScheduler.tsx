import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalNotification } from '../../adapters/types';
import { useIsClockConnected } from '../../components/useClockPosition';
import { useLevelText } from '../../components/useLevelText';
import { useFormatters } from '../../i18n/format';
import type { Tournament } from '../../lib/api/types';
import { useAdapters, useShowNotice } from '../../lib/appContext';
import { getBreakAlerts } from '../../lib/live/breakAlerts';
import { usePushPermission } from '../../lib/push/usePushPermission';
import { useLocalState, useSession } from '../../lib/session/sessionContext';
import { useLiveTournament, type TournamentReference } from './useLiveTournament';

/**
 * Keeps the phone's scheduled notifications in step with the clock that the member asked to be
 * alerted about. It draws nothing, and is mounted outside the screens so that it runs on every tab.
 */
export function BreakAlertScheduler() {
  const breakAlert = useLocalState((state) => state.breakAlert);
  const { status } = usePushPermission();
  if (status === null) return null;
  if (!breakAlert || status !== 'granted') return <CancelledAlerts />;
  return <TournamentWatcher {...breakAlert} />;
}

function TournamentWatcher(reference: TournamentReference) {
  const live = useLiveTournament(reference);
  if (!live) return <CancelledAlerts />;
  return <ScheduledAlerts clubName={live.club.name} tournament={live.tournament} />;
}

function CancelledAlerts() {
  const { localNotifications } = useAdapters();
  useEffect(() => {
    // This also runs at every launch, for members who never asked for an alert.
    localNotifications.replaceAll([]).catch(() => undefined);
  }, [localNotifications]);
  return null;
}

function ScheduledAlerts({ clubName, tournament }: { clubName: string; tournament: Tournament }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { formatName, formatBlindsAndAnte } = useLevelText(tournament);
  const { localNotifications } = useAdapters();
  const { serverTime } = useSession();
  const showNotice = useShowNotice();
  // A new connection refreshes the server time offset, on which the delivery times depend.
  const isConnected = useIsClockConnected();

  useEffect(() => {
    const { id, clubId, title, clock, levels } = tournament;
    const alerts = clock ? getBreakAlerts(clock, levels ?? [], serverTime.now()) : [];
    const notifications = alerts.map(({ level, resumesAt, alertsAt }): LocalNotification => ({
      title: t('live.resumesAt', { time: formatTime(resumesAt) }),
      body: `${clubName} · ${title}\n${formatName(level)}: ${formatBlindsAndAnte(level)}`,
      data: { category: 'live', clubId, target: 'live', targetId: id },
      date: serverTime.toPhoneTime(alertsAt),
    }));
    localNotifications
      .replaceAll(notifications)
      .catch(() => showNotice({ tone: 'error', title: t('live.breakAlert.failed') }));
  }, [
    tournament,
    clubName,
    isConnected,
    serverTime,
    localNotifications,
    showNotice,
    t,
    formatTime,
    formatName,
    formatBlindsAndAnte,
  ]);
  return null;
}
