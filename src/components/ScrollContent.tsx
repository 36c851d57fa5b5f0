import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../theme';
import { useContentInsets } from './useContentInsets';
import { useRefreshControl } from './useRefreshControl';

/** Leaves room for an error and a button under the focused field. */
const KEYBOARD_CLEARANCE = 120;

interface Props {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, children }: Props) {
  const contentInsets = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentInsets]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
