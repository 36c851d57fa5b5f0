import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

export function SectionLabel({ label }: { label: string }) {
  return (
    <Text role="heading" variant="overline" color="textTertiary" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
