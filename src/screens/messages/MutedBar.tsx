import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button, IconTile, InlineError, Text } from '../../components/ui';
import { getErrorMessage } from '../../lib/api/errorMessage';
import type { Membership } from '../../lib/api/types';
import { useSetMessagesMuted } from '../../lib/queries/threads';
import { spacing } from '../../theme';

/** The bar does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

/** Replaces the composer in a muted thread. */
export function MutedBar({ membership }: { membership: Membership }) {
  const { t } = useTranslation();
  const setMuted = useSetMessagesMuted(membership);
  return (
    <BottomBar>
      <View accessible style={styles.row}>
        <IconTile icon="notifications-off-outline" tone="neutral" />
        <View style={styles.text}>
          <Text weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('messages.mutedTitle')}
          </Text>
          <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('messages.mutedMessage')}
          </Text>
        </View>
      </View>
      <InlineError message={setMuted.error && getErrorMessage(t, setMuted.error)} />
      <Button
        label={t('messages.unmute')}
        variant="secondary"
        isLoading={setMuted.isPending}
        onPress={() => setMuted.mutate(false)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  text: { flex: 1 },
});
