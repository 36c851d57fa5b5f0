import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedText, type FittedTextStyle } from './FittedText';
import { useClockPosition } from './useClockPosition';
import type { Tournament } from '../lib/api/types';
import { formatCountdown, getSecondsUntilLevel } from '../lib/live/clock';

interface Props extends FittedTextStyle {
  tournament: Tournament;
  /** The index of the level whose start it counts down to. */
  endIndex: number;
}

/** Ticking digits. The label changes only once a minute, since a screen reader speaks each change. */
export function Countdown({ tournament, endIndex, ...textStyle }: Props) {
  const { t } = useTranslation();
  const position = useClockPosition(tournament, 'second');
  if (!position) return null;
  const remainingSec = getSecondsUntilLevel(position, tournament.levels ?? [], endIndex);
  const label = t('live.minutesLeft', { minutes: Math.ceil(remainingSec / 60) });
  return (
    <View accessible role="timer" aria-label={label}>
      <FittedText {...textStyle} importantForAccessibility="no">
        {formatCountdown(remainingSec)}
      </FittedText>
    </View>
  );
}
