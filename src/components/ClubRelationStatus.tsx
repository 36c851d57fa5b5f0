import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/format';
import { getRelationTimestamp, type ClubRelation } from '../lib/clubRelations';
import { radii, spacing, tones, useTheme, type Tone } from '../theme';
import { Chip, Icon, Text, type IconName } from './ui';

const APPEARANCES: Record<ClubRelation['status'], { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'checkmark-circle-outline' },
  suspended: { tone: 'error', icon: 'pause-circle-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  rejected: { tone: 'neutral', icon: 'close-circle-outline' },
};

export function ClubRelationChip({ relation: { status } }: { relation: ClubRelation }) {
  const { t } = useTranslation();
  return <Chip label={t(`finder.statuses.${status}`)} tone={APPEARANCES[status].tone} />;
}

/** Says in a sentence how the member stands with a club, and since when. */
export function ClubRelationSummary({ relation }: { relation: ClubRelation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const { tone, icon } = APPEARANCES[relation.status];
  const { text, fill } = tones[tone];
  const date = formatDate(getRelationTimestamp(relation), 'dayMonthYear');

  return (
    <View accessible role="status" style={[styles.summary, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={24} color={text} />
      <View style={styles.text}>
        <Text weight="semibold" color={text}>
          {t(`finder.statusTitles.${relation.status}`)}
        </Text>
        <Text variant="caption" color={text}>
          {t(`finder.statusDetails.${relation.status}`, { date })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
