import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '../../components/Countdown';
import { Text } from '../../components/ui';
import { useIsClockConnected } from '../../components/useClockPosition';
import { useLevelText } from '../../components/useLevelText';
import { useFormatters } from '../../i18n/format';
import { getClockColor } from './clockColor';
import { ClockRing } from './ClockRing';
import { ReconnectingBadge } from './ReconnectingBadge';
import type { ClockProps } from './types';

/** Sizes of the ring's content, relative to its diameter. */
const COUNTDOWN_FONT_RATIO = 0.27;
const COUNTDOWN_WIDTH_RATIO = 0.78;

/** The ring has a fixed size, so the text inside it grows less than other text. */
const MAX_FONT_SCALE = 1.2;

/** The ring, with the level's name and the countdown inside it. */
export function ClockDial({ tournament, position, size }: ClockProps & { size: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isConnected = useIsClockConnected();
  const { formatName } = useLevelText(tournament);

  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <ClockRing tournament={tournament} size={size} />
      <View accessible style={styles.above}>
        {!isConnected && position.isProjected && (
          <Text
            variant="footnote"
            color="onGradientSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {t('live.statuses.estimated')}
          </Text>
        )}
        <Text
          variant="overline"
          color={getClockColor(position)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.levelLabel}
        >
          {formatName(position.level)}
        </Text>
      </View>
      <Countdown
        tournament={tournament}
        endIndex={position.level.index + 1}
        fontSize={size * COUNTDOWN_FONT_RATIO}
        maxWidth={size * COUNTDOWN_WIDTH_RATIO}
      />
      <View style={styles.below}>
        {isConnected ? (
          <Text color="onGradientSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('live.duration', { minutes: formatNumber(position.level.durationSec / 60) })}
          </Text>
        ) : (
          <ReconnectingBadge />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center' },
  above: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  levelLabel: { fontSize: 13, lineHeight: 17 },
  below: { flex: 1 },
});
