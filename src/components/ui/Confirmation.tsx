import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { Text } from './Text';

interface Props {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  onConfirm(): void;
  onCancel(): void;
}

/** The content of a `Sheet` that asks before an action. */
export function Confirmation({
  message,
  confirmLabel,
  isDestructive = true,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{message}</Text>
      <InlineError message={error} />
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs, marginTop: spacing.sm } });
