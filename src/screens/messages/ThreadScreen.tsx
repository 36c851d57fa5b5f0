import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MembershipGate } from '../../components/MembershipGate';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { IconButton } from '../../components/ui';
import { useMembership } from '../../lib/queries/memberships';
import type { ScreenProps } from '../../lib/routes';
import { spacing, ThemeProvider } from '../../theme';
import { Conversation } from './Conversation';
import { ThreadMenuSheet } from './ThreadMenuSheet';

/** The thread with one club, in that club's color. A suspended member keeps the menu. */
export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const membership = useMembership(route.params.clubId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <ThemeProvider brandColor={membership?.club.brandColor ?? null}>
      <Screen>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the home indicator, so the composer needs no room for that.
          keyboardVerticalOffset={Math.min(spacing.md - insets.bottom, 0)}
          style={styles.fill}
        >
          <StackHeader
            title={membership?.club.name ?? t('common.tabs.Messages')}
            overline={membership ? t('common.tabs.Messages') : undefined}
            trailing={
              membership && (
                <IconButton
                  icon="ellipsis-horizontal"
                  label={t('messages.menu')}
                  onPress={() => setIsMenuOpen(true)}
                />
              )
            }
          />
          <MembershipGate membership={membership}>
            {(activeMembership) => <Conversation membership={activeMembership} />}
          </MembershipGate>
        </KeyboardAvoidingView>
        {membership && (
          <ThreadMenuSheet
            key={membership.id}
            membership={membership}
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
