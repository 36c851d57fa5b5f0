import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';
import { Card } from './Card';

/** A card of rows, with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.outline },
}));
