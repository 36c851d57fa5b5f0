import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubLogo } from '../../components/ClubLogo';
import { Card, Icon, Text, useIsTextLarge } from '../../components/ui';
import { capitalize, useFormatters } from '../../i18n/format';
import { createStyles, radii, spacing, type ColorName } from '../../theme';
import type { ThreadSummary } from './threadSummaries';

const MAX_BADGE_COUNT = 99;

const PREVIEW_COLORS: Partial<Record<ThreadSummary['preview']['kind'], ColorName>> = {
  paused: 'warning',
  pending: 'warning',
  draft: 'brand',
  failed: 'error',
};

export function ThreadRow({ summary }: { summary: ThreadSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const navigation = useNavigation();
  const { membership, unreadCount, lastSentAt, preview } = summary;
  const { club, messagesMuted } = membership;
  const isUnread = unreadCount > 0;

  function formatPreview(): string {
    const text = preview.text.trim().replace(/\s+/g, ' ');
    if (preview.kind === 'club') return text;
    if (preview.kind === 'paused') return t('clubs.pausedTitle');
    return t(`messages.preview.${preview.kind}`, { text });
  }

  function formatSentAt(sentAt: string): string {
    const dayCount = differenceInCalendarDays(new Date(), sentAt);
    if (dayCount <= 0) return formatTime(sentAt);
    return capitalize(formatDate(sentAt, dayCount < 7 ? 'shortWeekday' : 'shortDayMonth'));
  }

  return (
    <Card onPress={() => navigation.navigate('Thread', { clubId: club.id })} style={styles.card}>
      <ClubLogo club={club} size={48} />
      <View style={styles.lines}>
        <View style={!isTextLarge && styles.line}>
          <Text variant="cardTitle" numberOfLines={2} style={!isTextLarge && styles.text}>
            {club.name}
          </Text>
          {lastSentAt !== null && (
            <Text
              variant="caption"
              color={isUnread ? 'brand' : 'textTertiary'}
              weight={isUnread ? 'semibold' : 'regular'}
              maxFontSizeMultiplier={1.4}
              style={styles.time}
            >
              {formatSentAt(lastSentAt)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color={PREVIEW_COLORS[preview.kind] ?? (isUnread ? 'textPrimary' : 'textTertiary')}
            weight={isUnread ? 'semibold' : 'regular'}
            numberOfLines={2}
            style={styles.text}
          >
            {formatPreview()}
          </Text>
          {messagesMuted && (
            <View
              // Native layout removes a plain view, and its label with it.
              collapsable={false}
              role="img"
              aria-label={t('messages.mutedTitle')}
            >
              <Icon name="notifications-off-outline" size={18} />
            </View>
          )}
          {isUnread && (
            <View
              collapsable={false}
              role="img"
              aria-label={t('messages.unreadCount', { count: unreadCount })}
              style={styles.badge}
            >
              <Text variant="footnote" weight="bold" color="surface" maxFontSizeMultiplier={1.2}>
                {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  time: { marginTop: spacing.xxs },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
