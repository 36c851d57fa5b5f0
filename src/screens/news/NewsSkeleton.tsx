import { StyleSheet } from 'react-native';

import { Card, SkeletonShape } from '../../components/ui';
import { radii, spacing } from '../../theme';

const CARD_COUNT = 3;

export function NewsSkeleton() {
  return Array.from({ length: CARD_COUNT }, (_, index) => (
    <Card key={index} style={styles.card}>
      {index === 0 && <SkeletonShape height={150} radius={radii.control} />}
      <SkeletonShape width="30%" height={12} />
      <SkeletonShape width="70%" height={18} />
      <SkeletonShape height={12} />
      <SkeletonShape width="85%" height={12} />
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
