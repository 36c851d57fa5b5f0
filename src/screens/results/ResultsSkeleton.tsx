import { StyleSheet, View } from 'react-native';

import { Card, SkeletonShape } from '../../components/ui';
import { radii, spacing } from '../../theme';

export function RowSkeletons({ count }: { count: number }) {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.row}>
      <SkeletonShape width={30} height={30} radius={radii.full} />
      <View style={styles.name}>
        <SkeletonShape width={index % 2 === 0 ? '60%' : '45%'} height={14} />
      </View>
      <SkeletonShape width={32} height={14} />
    </View>
  ));
}

export function ResultsSkeleton() {
  return [5, 4].map((rowCount) => (
    <Card key={rowCount} style={styles.card}>
      <View style={styles.row}>
        <SkeletonShape width="40%" height={18} />
      </View>
      <RowSkeletons count={rowCount} />
    </Card>
  ));
}

export function LeaderboardSkeleton() {
  return (
    <Card style={styles.card}>
      <RowSkeletons count={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  row: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  name: { flex: 1 },
});
