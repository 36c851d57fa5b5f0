import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '../../components/ui';
import { useClockPosition } from '../../components/useClockPosition';
import { useLevelText } from '../../components/useLevelText';
import { useFormatters } from '../../i18n/format';
import type { Level, Tournament } from '../../lib/api/types';
import { estimateLevelStartTimes, getLevelNumber } from '../../lib/live/clock';
import { spacing } from '../../theme';
import { StatusChip } from './StatusChip';
import { BreakRow, HeadingRow, LevelRow } from './StructureRows';

/** The screen width that the margins and the fixed columns take, and that of one digit. */
const FIXED_WIDTH = 205;
const DIGIT_WIDTH = 8;

export function StructureTable({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { formatBlinds } = useLevelText(tournament);
  const position = useClockPosition(tournament, 'level');
  const levels = tournament.levels ?? [];
  const startTimes = estimateLevelStartTimes(tournament.startsAt, levels, position);

  const formatAnte = (level: Level) => (level.ante ? formatNumber(level.ante) : null);

  const maxCharacterCount = Math.max(
    0,
    ...levels.map((level) => formatBlinds(level).length + (formatAnte(level)?.length ?? 0)),
  );
  const hasAnteColumn =
    levels.some((level) => level.ante) &&
    width / fontScale >= FIXED_WIDTH + maxCharacterCount * DIGIT_WIDTH;
  const anteLabel = t(`schedule.structure.ante.${tournament.anteType ?? 'standard'}`);

  function renderRow(level: Level) {
    const startTime = startTimes[level.index];
    const rowProps = {
      minutes: formatNumber(level.durationSec / 60),
      note: level.note,
      startTime: startTime ? formatTime(startTime) : null,
      isCurrent: level.index === position?.level.index,
    };
    if (level.kind === 'break') return <BreakRow key={level.id} {...rowProps} />;
    return (
      <LevelRow
        key={level.id}
        {...rowProps}
        number={getLevelNumber(levels, level.index)}
        blinds={formatBlinds(level)}
        ante={formatAnte(level)}
        anteLabel={anteLabel}
        hasAnteColumn={hasAnteColumn}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {tournament.structureName}
        </Text>
        <StatusChip status={tournament.status} />
      </View>
      {levels.length > 0 && <HeadingRow anteLabel={anteLabel} hasAnteColumn={hasAnteColumn} />}
      {levels.map(renderRow)}
      <Text variant="caption" color="textTertiary" style={styles.footnote}>
        {t(levels.length > 0 ? 'schedule.structure.estimateHint' : 'schedule.structure.empty')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { flexShrink: 1 },
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
