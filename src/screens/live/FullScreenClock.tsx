import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Countdown } from '../../components/Countdown';
import { IconButton, Text } from '../../components/ui';
import { useIsClockConnected } from '../../components/useClockPosition';
import { useLevelText } from '../../components/useLevelText';
import { spacing } from '../../theme';
import { Blinds } from './Blinds';
import { ClockBanner } from './ClockBanner';
import { getClockColor } from './clockColor';
import { ClockStats } from './ClockStats';
import { LevelProgressBar } from './LevelProgressBar';
import { ReconnectingBadge } from './ReconnectingBadge';
import type { ClockProps } from './types';

/** Font sizes relative to the window's shorter side. */
const COUNTDOWN_FONT_RATIO = 0.38;
const BLINDS_FONT_RATIO = 0.17;

/** The countdown's share of the width in landscape. The blinds get the rest. */
const COUNTDOWN_WIDTH_RATIO = 0.55;

/** Beyond this text scale the header stops growing, and the tiles wrap and scroll. */
const MAX_FONT_SCALE = 1.3;

/** The clock in figures that can be read across a table. */
export function FullScreenClock({ onClose, ...clockProps }: ClockProps & { onClose: () => void }) {
  const { tournament, position } = clockProps;
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isConnected = useIsClockConnected();
  const levelName = useLevelText(tournament).formatName(position.level);
  const isEstimated = !isConnected && position.isProjected;

  const padding = {
    paddingHorizontal: Math.max(insets.left, insets.right, spacing.xl),
    paddingTop: Math.max(insets.top, spacing.md),
    paddingBottom: Math.max(insets.bottom, spacing.md),
  };
  const isLandscape = width > height;
  const shortSide = Math.min(width, height);
  const contentWidth = width - 2 * padding.paddingHorizontal;
  const countdownWidth = isLandscape ? contentWidth * COUNTDOWN_WIDTH_RATIO : contentWidth;
  const blindsWidth = isLandscape ? contentWidth - countdownWidth - spacing.xxl : contentWidth;
  const isPlaying = !position.isPaused && position.level.kind === 'level';

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.content, padding]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            variant="title"
            color={getClockColor(position)}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {isEstimated ? `${levelName} · ${t('live.statuses.estimated')}` : levelName}
          </Text>
          <Text
            variant="caption"
            color="onGradientSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {tournament.title}
          </Text>
        </View>
        {!isConnected && <ReconnectingBadge />}
        <IconButton icon="contract-outline" label={t('live.exitFullScreen')} onPress={onClose} />
      </View>
      <View style={[styles.figures, isLandscape && styles.landscapeFigures]}>
        <Countdown
          tournament={tournament}
          endIndex={position.level.index + 1}
          fontSize={shortSide * COUNTDOWN_FONT_RATIO}
          maxWidth={countdownWidth}
        />
        <Blinds {...clockProps} fontSize={shortSide * BLINDS_FONT_RATIO} maxWidth={blindsWidth} />
      </View>
      <LevelProgressBar tournament={tournament} />
      {isPlaying ? (
        <ClockStats
          {...clockProps}
          width={contentWidth}
          columnCount={isLandscape ? 4 : 2}
          hasFixedColumns={fontScale <= MAX_FONT_SCALE}
        />
      ) : (
        <ClockBanner {...clockProps} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  figures: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  landscapeFigures: { flexDirection: 'row', justifyContent: 'space-between' },
});
