import { View } from 'react-native';

import { SkeletonShape } from '../../components/ui';
import { createStyles, radii, spacing } from '../../theme';
import { useLiveLayout } from './useLiveLayout';

/** At this size the ring is centered on the spinner of `LoadingState`. */
const RING_SIZE = 236;

export function LiveSkeleton() {
  const styles = useStyles();
  const { contentWidth } = useLiveLayout();
  const tile = (
    <SkeletonShape
      width={(contentWidth - spacing.sm) / 2}
      height={80}
      radius={radii.button}
      color="gradientOverlay"
    />
  );
  return (
    <View style={styles.container}>
      <View style={styles.ring} />
      <SkeletonShape width={200} height={42} radius={radii.control} color="gradientOverlay" />
      <View style={styles.tiles}>
        {tile}
        {tile}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.xl, marginTop: -spacing.md },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 9,
    borderRadius: radii.full,
    borderColor: colors.gradientOverlay,
  },
  tiles: { flexDirection: 'row', gap: spacing.sm },
}));
