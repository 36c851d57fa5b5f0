import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, Icon, Text, useIsTextLarge } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import type { ScheduleEvent } from '../../lib/queries/schedule';
import { useQueueEntries, useSession } from '../../lib/session/sessionContext';
import { applyPendingAttendance } from '../../lib/write-queue/applyPending';
import { spacing } from '../../theme';
import { DateTile } from './DateTile';
import { getEventTitle, isPast, isTournament } from './eventRules';
import { StatusChip } from './StatusChip';

export function EventRow({ event }: { event: ScheduleEvent }) {
  const { t } = useTranslation();
  const { formatTime, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { serverTime } = useSession();
  const maxLineCount = useIsTextLarge() ? undefined : 2;
  const { isAttending, isPending, attendeeCount } = applyPendingAttendance(
    event,
    useQueueEntries((write) => write.kind === 'attendance' && write.eventId === event.id),
  );
  const { id, clubId, startsAt, status } = event;
  const isCancelled = status === 'cancelled';
  const isActive = !isCancelled && !isPast(event, serverTime.now());

  const title = getEventTitle(t, event);
  const endTime =
    !isTournament(event) && event.endsAt !== null ? `–${formatTime(event.endsAt)}` : '';
  const format = isTournament(event) ? event.structureName : event.games.join(', ');
  const subtitle = [formatTime(startsAt) + endTime, format].filter(Boolean).join(' · ');

  function openDetail() {
    if (isTournament(event)) navigation.navigate('TournamentDetail', { clubId, tournamentId: id });
    else navigation.navigate('CashNightDetail', { clubId, cashNightId: id });
  }

  return (
    <Card onPress={openDetail} style={styles.card}>
      <DateTile date={startsAt} isMuted={!isActive} />
      <View style={styles.details}>
        <Text
          variant="cardTitle"
          color={isCancelled ? 'textTertiary' : 'textPrimary'}
          numberOfLines={maxLineCount}
          style={isCancelled && styles.struck}
        >
          {title}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={maxLineCount}>
          {subtitle}
        </Text>
        <View style={styles.footer}>
          <View style={styles.chips}>
            <StatusChip status={status} />
            {isPending && <Chip label={t('common.pending')} tone="warning" icon="time-outline" />}
            {!isPending && isActive && isAttending && (
              <Chip label={t('schedule.coming')} tone="success" icon="checkmark" />
            )}
          </View>
          {!isCancelled && (
            <View
              // Native layout removes a plain view, and its label with it.
              collapsable={false}
              role="img"
              aria-label={t('schedule.attendeeCount', { count: attendeeCount })}
              style={styles.count}
            >
              <Icon name="people-outline" size={16} />
              <Text variant="caption" color="textTertiary" isTabular>
                {formatNumber(attendeeCount)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: spacing.xxs },
  struck: { textDecorationLine: 'line-through' },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, marginTop: spacing.xs },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingBottom: 3 },
});
