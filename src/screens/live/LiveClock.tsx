import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, StateMessage } from '../../components/ui';
import { useClockPosition } from '../../components/useClockPosition';
import type { Tournament } from '../../lib/api/types';
import { spacing } from '../../theme';
import { Blinds } from './Blinds';
import { ClockBanner } from './ClockBanner';
import { ClockDial } from './ClockDial';
import { ClockStats } from './ClockStats';
import { TournamentOptions } from './TournamentOptions';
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
  return (
    <View style={styles.container}>
      <ClockBanner {...clockProps} />
      <ClockDial {...clockProps} size={ringSize} />
      <Blinds {...clockProps} fontSize={BLINDS_FONT_SIZE} maxWidth={contentWidth} />
      <View style={styles.details}>
        <ClockStats {...clockProps} width={contentWidth} columnCount={2} />
        <View style={styles.links}>
          {structureButton}
          <Button
            label={t('live.fullScreen')}
            icon="expand-outline"
            variant="text"
            onPress={() => navigation.navigate('FullScreenClock', routeParams)}
          />
        </View>
        <TournamentOptions {...clockProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The transparent header's bottom padding already separates it from the content.
  container: { gap: spacing.md, marginTop: -spacing.md },
  details: { gap: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
