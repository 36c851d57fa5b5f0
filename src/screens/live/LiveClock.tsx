import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, StateMessage } from '../../components/ui';
import { useClockPosition } from '../../components/useClockPosition';
import type { Tournament } from '../../lib/api/types';
import { spacing } from '../../theme';
import { Blinds } from './Blinds';
import { BreakAlertSwitch } from './BreakAlertSwitch';
import { ClockBanner } from './ClockBanner';
import { ClockDial } from './ClockDial';
import { ClockStats } from './ClockStats';
import { LateRegistration } from './LateRegistration';
import { useKeepAwake } from './useKeepAwake';
import { useLevelChangeAlert } from './useLevelChangeAlert';
import { useLiveLayout } from './useLiveLayout';

const BLINDS_FONT_SIZE = 42;

/** Everything about one running or paused tournament. It renders once a level, not once a second. */
export function LiveClock({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth, ringSize } = useLiveLayout();
  const position = useClockPosition(tournament, 'level');
  const routeParams = { clubId: tournament.clubId, tournamentId: tournament.id };
  useKeepAwake();
  useLevelChangeAlert(tournament, position);

  const structureButton = (
    <Button
      label={t('live.structure')}
      icon="list"
      variant={position ? 'text' : 'secondary'}
      onPress={() => navigation.navigate('TournamentDetail', routeParams)}
    />
  );

  if (!position) {
    return (
      <StateMessage
        icon="hourglass-outline"
        tone="onGradient"
        title={t('live.waitingTitle')}
        message={t('live.waitingMessage')}
      >
        {structureButton}
      </StateMessage>
    );
  }

  const clockProps = { tournament, position };
  const hasBreakLeft = tournament.levels
    ?.slice(position.level.index)
    .some(({ kind }) => kind === 'break');
  return (
    <View style={styles.container}>
      <ClockBanner {...clockProps} />
      <ClockDial {...clockProps} size={ringSize} />
      <Blinds {...clockProps} fontSize={BLINDS_FONT_SIZE} maxWidth={contentWidth} />
      <View>
        <ClockStats {...clockProps} width={contentWidth} columnCount={2} />
        {hasBreakLeft && <BreakAlertSwitch tournament={tournament} />}
        <View style={styles.links}>
          {structureButton}
          <Button
            label={t('live.fullScreen')}
            icon="expand-outline"
            variant="text"
            onPress={() => navigation.navigate('FullScreenClock', routeParams)}
          />
        </View>
        <LateRegistration {...clockProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The transparent header and the tab bar already leave room above and below.
  container: { gap: 10, marginVertical: -spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
