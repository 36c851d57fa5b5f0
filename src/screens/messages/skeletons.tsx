import { StyleSheet, View } from 'react-native';

import { Card, SkeletonShape } from '../../components/ui';
import { radii, spacing } from '../../theme';

const BUBBLE_SHAPES = [
  { width: '70%', height: 76, isOwn: false },
  { width: '55%', height: 54, isOwn: true },
  { width: '62%', height: 54, isOwn: false },
  { width: '74%', height: 76, isOwn: true },
] as const;

export function ThreadListSkeleton({ rowCount }: { rowCount: number }) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Card key={index} style={styles.row}>
      <SkeletonShape width={48} height={48} radius={radii.full} />
      <View style={styles.lines}>
        <SkeletonShape width="55%" height={16} />
        <SkeletonShape width="85%" height={12} />
      </View>
    </Card>
  ));
}

export function ThreadSkeleton() {
  return BUBBLE_SHAPES.map(({ isOwn, ...size }, index) => (
    <View key={index} style={isOwn && styles.ownBubble}>
      <SkeletonShape {...size} radius={radii.card} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  ownBubble: { alignItems: 'flex-end' },
});
