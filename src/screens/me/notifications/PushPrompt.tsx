import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClubLogo } from '../../../components/ClubLogo';
import { Button, Sheet, Text, useIsAnySheetShown } from '../../../components/ui';
import type { Club } from '../../../lib/api/types';
import { usePushPermission } from '../../../lib/push/usePushPermission';
import { useMe } from '../../../lib/queries/me';
import { useLocalState, useSession } from '../../../lib/session/sessionContext';
import { createStyles, radii, spacing } from '../../../theme';

/** Lets the previous screen or sheet finish its transition, and the member see the club first. */
const OPEN_DELAY_MS = 800;

/** Asks once, with the reason, after the first club is joined. Mount it in the Home screen. */
export function PushPrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localState } = useSession();
  const { status, requestPermission } = usePushPermission();
  const club = useMe().memberships.find((membership) => membership.status === 'active')?.club;
  const hasSeenPrompt = useLocalState((state) => state.hasSeenPushPrompt);
  const isOpen = useOpenWhenUncovered(
    status === 'undetermined' && club !== undefined && !hasSeenPrompt,
  );

  const close = () => localState.setState({ hasSeenPushPrompt: true });

  return (
    <Sheet isOpen={isOpen} title={t('notifications.promptTitle')} onClose={close}>
      <Text color="textSecondary">{t('notifications.promptMessage')}</Text>
      {club && <ExampleNotification club={club} />}
      <Text variant="caption" color="textTertiary">
        {t('notifications.promptHint')}
      </Text>
      <View style={styles.actions}>
        <Button
          label={t('notifications.turnOn')}
          icon="notifications-outline"
          onPress={() => {
            close();
            requestPermission();
          }}
        />
        <Button label={t('common.notNow')} variant="text" onPress={close} />
      </View>
    </Sheet>
  );
}

/** iOS presents one modal at a time, so a due prompt waits until nothing covers the screen. */
function useOpenWhenUncovered(isDue: boolean): boolean {
  const isFocused = useIsFocused();
  const isAnySheetShown = useIsAnySheetShown();
  const [isOpen, setIsOpen] = useState(false);
  const canOpen = isDue && isFocused;
  if (isOpen && !canOpen) setIsOpen(false);

  useEffect(() => {
    if (!canOpen || isAnySheetShown) return;
    const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canOpen, isAnySheetShown]);
  return isOpen;
}

function ExampleNotification({ club }: { club: Club }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.example}>
      <ClubLogo club={club} size={40} />
      <View style={styles.exampleText}>
        <Text weight="semibold" numberOfLines={1}>
          {club.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('notifications.promptExample')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  exampleText: { flex: 1 },
  actions: { gap: spacing.xs, marginTop: spacing.sm },
}));
