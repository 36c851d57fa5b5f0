import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../i18n/format';
import { getRelationTimestamp, type ClubRelation } from '../lib/clubRelations';
import type { Tone } from '../theme';
import { Chip, ListRow, type IconName } from './ui';

const APPEARANCES: Record<ClubRelation['status'], { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'checkmark' },
  suspended: { tone: 'error', icon: 'pause' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  rejected: { tone: 'neutral', icon: 'close' },
};

export function ClubRelationChip({ relation: { status } }: { relation: ClubRelation }) {
  const { t } = useTranslation();
  return <Chip label={t(`finder.statuses.${status}`)} tone={APPEARANCES[status].tone} />;
}

/** Says in a sentence how the member stands with a club, and since when. */
export function ClubRelationSummary({ relation }: { relation: ClubRelation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status } = relation;
  const date = formatDate(getRelationTimestamp(relation), 'dayMonthYear');

  return (
    <View accessible role="status">
      <ListRow
        icon={APPEARANCES[status].icon}
        iconTone={APPEARANCES[status].tone}
        title={t(`finder.statusTitles.${status}`)}
        subtitle={t(`finder.statusDetails.${status}`, { date })}
      />
    </View>
  );
}
