import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown under the input while there is no `error`. */
  hint?: string;
  error?: string;
}

/** The label, hint and error around an input. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="caption" weight="semibold" color="textSecondary" aria-hidden>
        {label}
      </Text>
      {children}
      <InlineError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

export const useInputStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.error },
}));
