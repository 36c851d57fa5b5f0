import { View } from 'react-native';

import { SkeletonShape } from '../../components/ui';
import { createStyles, radii, spacing } from '../../theme';
import { useLiveLayout } from './useLiveLayout';

export function LiveSkeleton() {
  const styles = useStyles();
  const { contentWidth, ringSize } = useLiveLayout();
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
      <View style={[styles.ring, { width: ringSize, height: ringSize }]} />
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
  ring: { borderWidth: 10, borderRadius: radii.full, borderColor: colors.gradientOverlay },
  tiles: { flexDirection: 'row', gap: spacing.sm },
}));
