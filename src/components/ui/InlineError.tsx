import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An error beside its field or button. Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="caption" weight="semibold" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
