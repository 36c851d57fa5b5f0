import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Tournament } from '../../lib/api/types';
import { createStyles, radii } from '../../theme';
import { useLevelProgress } from './useLevelProgress';

export function LevelProgressBar({ tournament }: { tournament: Tournament }) {
  const styles = useStyles();
  const { progress, color } = useLevelProgress(tournament);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, scaleStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.gradientOverlay,
  },
  fill: { flex: 1, transformOrigin: 'left' },
}));
