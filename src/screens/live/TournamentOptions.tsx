import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SwitchRow, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/format';
import { estimateLateRegistrationEnd, findNextLevel } from '../../lib/live/clock';
import type { ClockProps } from './types';
import { useBreakAlertSwitch } from './useBreakAlertSwitch';

/** The break alert and late registration, where the tournament has them. */
export function TournamentOptions({ tournament, position }: ClockProps) {
  const { t } = useTranslation();
  const breakAlert = useBreakAlertSwitch(tournament);
  const { level } = position;
  const hasBreakLeft =
    level.kind === 'break' || findNextLevel(tournament.levels ?? [], level.index, 'break') !== null;
  const hasLateRegistration = tournament.lateRegistrationEndIndex !== null;
  if (!hasBreakLeft && !hasLateRegistration) return null;

  return (
    <ListGroup>
      {hasBreakLeft && (
        <SwitchRow
          icon="alarm-outline"
          title={t('live.breakAlert.label')}
          subtitle={t('live.breakAlert.hint')}
          value={breakAlert.isEnabled}
          onChange={breakAlert.setIsEnabled}
        />
      )}
      {hasBreakLeft && breakAlert.isDenied && (
        <ListRow
          icon="notifications-off-outline"
          title={t('live.breakAlert.denied')}
          subtitle={t('live.breakAlert.openSettings')}
          onPress={breakAlert.openSettings}
        />
      )}
      {hasLateRegistration && <LateRegistrationRow tournament={tournament} position={position} />}
    </ListGroup>
  );
}

function LateRegistrationRow({ tournament, position }: ClockProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const endTime = estimateLateRegistrationEnd(tournament, tournament.levels ?? [], position);

  function getStatus(): string {
    if (!endTime) return t('live.lateRegistration.closed');
    if (position.isPaused) return t('live.lateRegistration.open');
    return t('live.lateRegistration.until', { time: formatTime(endTime) });
  }

  return (
    <ListRow
      icon="enter-outline"
      title={t('live.lateRegistration.title')}
      trailing={
        <Text
          weight="semibold"
          color={endTime ? 'brand' : 'textTertiary'}
          maxFontSizeMultiplier={1.3}
        >
          {getStatus()}
        </Text>
      }
    />
  );
}
