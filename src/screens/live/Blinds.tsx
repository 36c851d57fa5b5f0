import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../../components/FittedText';
import { Text } from '../../components/ui';
import { useLevelText } from '../../components/useLevelText';
import { findPlayingLevel } from '../../lib/live/clock';
import type { ClockProps } from './types';

/** The ante's font size and width, relative to those of the blinds. */
const ANTE_FONT_RATIO = 0.42;
const ANTE_WIDTH_RATIO = 0.8;

interface Props extends ClockProps {
  fontSize: number;
  maxWidth: number;
}

/** The blinds and the ante in play, or during a break the ones that play resumes with. */
export function Blinds({ tournament, position, fontSize, maxWidth }: Props) {
  const { t } = useTranslation();
  const { formatName, formatBlinds, formatAnte } = useLevelText(tournament);
  const level = findPlayingLevel(tournament.levels ?? [], position.level);
  if (!level) return null;
  const ante = formatAnte(level);

  return (
    <View accessible style={styles.container}>
      {level !== position.level && (
        <Text color="onGradientSecondary">{t('live.next', { level: formatName(level) })}</Text>
      )}
      <FittedText fontSize={fontSize} maxWidth={maxWidth}>
        {formatBlinds(level)}
      </FittedText>
      {ante !== null && (
        <FittedText
          fontSize={fontSize * ANTE_FONT_RATIO}
          maxWidth={maxWidth * ANTE_WIDTH_RATIO}
          isTabular={false}
          weight="regular"
          color="onGradientSecondary"
        >
          {ante}
        </FittedText>
      )}
      {level === position.level && level.note !== null && (
        <Text
          variant="caption"
          color="highlight"
          align="center"
          numberOfLines={3}
          style={{ maxWidth }}
        >
          {level.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
