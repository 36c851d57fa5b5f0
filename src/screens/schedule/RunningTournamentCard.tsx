import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Countdown } from '../../components/Countdown';
import { Icon, Text, Touchable, type IconName } from '../../components/ui';
import { useClockPosition, useIsClockConnected } from '../../components/useClockPosition';
import { useLevelText } from '../../components/useLevelText';
import type { Tournament } from '../../lib/api/types';
import { findPlayingLevel, type ClockPosition } from '../../lib/live/clock';
import { createStyles, radii, shadows, spacing } from '../../theme';

const COUNTDOWN_MAX_WIDTH = 100;

/** Above this text scale the countdown goes under the title. */
const MAX_ROW_FONT_SCALE = 1.3;

const STATUS_ICONS = {
  liveNow: 'ellipse',
  paused: 'pause',
  reconnecting: 'sync',
  estimated: 'sync',
} as const satisfies Record<string, IconName>;

function getStatus(
  position: ClockPosition | null,
  isConnected: boolean,
): keyof typeof STATUS_ICONS {
  if (!isConnected) return position?.isProjected ? 'estimated' : 'reconnecting';
  return position?.isPaused ? 'paused' : 'liveNow';
}

interface Props {
  tournament: Tournament;
  onPress: () => void;
}

/** A running or paused tournament with its ticking clock. */
export function RunningTournamentCard({ tournament, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatName, formatBlindsAndAnte } = useLevelText(tournament);
  const { fontScale } = useWindowDimensions();
  const isRow = fontScale <= MAX_ROW_FONT_SCALE;
  const position = useClockPosition(tournament, 'level');
  const status = getStatus(position, useIsClockConnected());

  const overline = [t(`live.statuses.${status}`), position && formatName(position.level)]
    .filter(Boolean)
    .join(' · ');

  function getDetail(): string {
    if (!position) return t('live.waitingTitle');
    const playingLevel = findPlayingLevel(tournament.levels ?? [], position.level);
    if (!playingLevel) return tournament.structureName;
    const blinds = formatBlindsAndAnte(playingLevel);
    return playingLevel === position.level ? blinds : t('live.next', { level: blinds });
  }
  const detail = getDetail();

  return (
    <Touchable
      aria-label={[tournament.title, overline, detail].join(', ')}
      accessibilityHint={t('live.openHint')}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.statusRow}>
        <Icon name={STATUS_ICONS[status]} size={status === 'liveNow' ? 9 : 12} color="highlight" />
        <Text variant="overline" color="highlight" style={styles.shrinking}>
          {overline}
        </Text>
      </View>
      <View style={isRow && styles.titleRow}>
        <Text
          variant="cardTitle"
          color="onGradient"
          numberOfLines={isRow ? 2 : undefined}
          style={isRow && styles.title}
        >
          {tournament.title}
        </Text>
        {position && (
          <Countdown
            tournament={tournament}
            endIndex={position.level.index + 1}
            fontSize={32}
            maxWidth={COUNTDOWN_MAX_WIDTH * (isRow ? 1 : 2)}
            weight="bold"
          />
        )}
      </View>
      <Text variant="caption" color="onGradientSecondary">
        {detail}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.liveCard,
    boxShadow: shadows.card,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  titleRow: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
