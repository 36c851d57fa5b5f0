import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Icon, Text, type IconName } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { estimateLevelStartTime, findNextLevel } from '../../lib/live/clock';
import { createStyles, radii, spacing } from '../../theme';
import type { ClockProps } from './types';

/** The banner is above the clock, which larger text would push out of view. */
const MAX_FONT_SCALE = 1.4;

interface Interruption {
  icon: IconName;
  title: string;
  message: string;
}

/** Describes why play has stopped. Returns null while a level is being played. */
function useInterruption({ tournament, position }: ClockProps): Interruption | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const levels = tournament.levels ?? [];
  const { level } = position;

  if (position.isPaused) {
    return { icon: 'pause', title: t('live.statuses.paused'), message: t('live.pausedMessage') };
  }
  if (level.kind !== 'break') return null;

  const resumeIndex = findNextLevel(levels, level.index, 'level')?.index ?? levels.length;
  const time = formatTime(estimateLevelStartTime(position, levels, resumeIndex));
  return {
    icon: 'cafe',
    title: [t('live.break'), level.note].filter(Boolean).join(' · '),
    message: t('live.resumesAt', { time }),
  };
}

export function ClockBanner(props: ClockProps) {
  const styles = useStyles();
  const interruption = useInterruption(props);
  if (!interruption) return null;
  const { isPaused } = props.position;
  const color = isPaused ? 'liveCard' : 'onHighlight';

  return (
    <Animated.View
      accessible
      role="status"
      entering={FadeIn}
      style={[styles.banner, isPaused && styles.paused]}
    >
      <Icon name={interruption.icon} size={24} color={color} />
      <View style={styles.text}>
        <Text
          variant="cardTitle"
          weight="bold"
          color={color}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {interruption.title}
        </Text>
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {interruption.message}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.highlight,
  },
  paused: { backgroundColor: colors.onGradientSecondary },
  text: { flex: 1 },
}));
