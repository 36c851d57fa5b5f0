import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Gradient } from '../../components/ui';
import { useClockPosition } from '../../components/useClockPosition';
import type { Tournament } from '../../lib/api/types';
import { useAdapters } from '../../lib/appContext';
import type { ScreenProps } from '../../lib/routes';
import { FullScreenClock } from './FullScreenClock';
import { useKeepAwake } from './useKeepAwake';
import { useLevelChangeAlert } from './useLevelChangeAlert';
import { useLiveTournament } from './useLiveTournament';

/** The landscape clock. It closes when there is no clock left to show, and Live then says why. */
export function FullScreenClockScreen({ route, navigation }: ScreenProps<'FullScreenClock'>) {
  const { display } = useAdapters();
  const tournament = useLiveTournament(route.params)?.tournament;
  useKeepAwake();

  useFocusEffect(
    useCallback(() => {
      // Where the system refuses to rotate, as in split view, the layout fits the window as it is.
      display.lockOrientation('landscape').catch(() => undefined);
      return () => void display.lockOrientation('portrait').catch(() => undefined);
    }, [display]),
  );

  return (
    <Gradient variant="live" style={styles.screen}>
      <StatusBar hidden style="light" />
      {tournament ? (
        <TournamentClock tournament={tournament} onClose={navigation.goBack} />
      ) : (
        <CloseOnMount onClose={navigation.goBack} />
      )}
    </Gradient>
  );
}

function TournamentClock({ tournament, onClose }: { tournament: Tournament; onClose: () => void }) {
  const position = useClockPosition(tournament, 'level');
  useLevelChangeAlert(tournament, position);
  if (!position) return <CloseOnMount onClose={onClose} />;
  return <FullScreenClock tournament={tournament} position={position} onClose={onClose} />;
}

function CloseOnMount({ onClose }: { onClose: () => void }) {
  useEffect(() => onClose(), [onClose]);
  return null;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
