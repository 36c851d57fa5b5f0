import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { Card, SkeletonShape } from './ui';

const CARD_COUNT = 4;

export function CardListSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={styles.card}>
      <SkeletonShape width={56} height={64} radius={radii.control} />
      <View style={styles.lines}>
        <SkeletonShape width="70%" height={16} />
        <SkeletonShape width="50%" height={12} />
        <SkeletonShape width="30%" height={16} />
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
