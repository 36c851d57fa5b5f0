import { useTranslation } from 'react-i18next';

import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { estimateLateRegistrationEnd } from '../../lib/live/clock';
import type { ClockProps } from './types';

export function LateRegistration({ tournament, position }: ClockProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const levels = tournament.levels ?? [];
  const endIndex = tournament.lateRegistrationEndIndex;
  if (endIndex === null || endIndex >= levels.length) return null;
  const endTime = estimateLateRegistrationEnd(tournament, levels, position);

  function getStatus(): string {
    if (!endTime) return t('live.lateRegistration.closed');
    if (position.isPaused) return t('live.lateRegistration.open');
    return t('live.lateRegistration.until', { time: formatTime(endTime) });
  }

  return (
    <Text variant="caption" color={endTime ? 'onGradientSecondary' : 'textTertiary'} align="center">
      {getStatus()}
    </Text>
  );
}
