import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { Button, Gradient, IconButton, Sheet, Text, Watermark } from '../../components/ui';
import { useContentInsets } from '../../components/useContentInsets';
import { useMe, useRegeneratePlayerCode } from '../../lib/queries/me';
import type { ScreenProps } from '../../lib/routes';
import { spacing, ThemeProvider } from '../../theme';
import { MutationConfirmation } from './MutationConfirmation';
import { PlayerPass } from './PlayerPass';
import { useMaxBrightness } from './useMaxBrightness';

export function PlayerCodeScreen({ navigation }: ScreenProps<'PlayerCode'>) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const contentInsets = useContentInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  useMaxBrightness();

  return (
    <Gradient style={styles.screen}>
      <Watermark size={480} position={{ bottom: -110, left: -190 }} />
      <Header
        isTransparent
        title={t('common.playerCode')}
        leading={
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        }
      />
      <ScrollView bounces={false} contentContainerStyle={[contentInsets, styles.content]}>
        <View style={styles.pass}>
          <ThemeProvider scheme="light" brandColor={null}>
            <PlayerPass profile={profile} />
          </ThemeProvider>
          <Text color="onGradientSecondary" align="center">
            {t('playerCode.hint')}
          </Text>
        </View>
        <Button
          label={t('playerCode.regenerate')}
          icon="refresh"
          variant="textOnGradient"
          onPress={() => setIsSheetOpen(true)}
        />
      </ScrollView>
      <Sheet isOpen={isSheetOpen} title={t('playerCode.regenerateTitle')} onClose={closeSheet}>
        <RegenerationConfirmation onClose={closeSheet} />
      </Sheet>
    </Gradient>
  );
}

function RegenerationConfirmation({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <MutationConfirmation
      mutation={useRegeneratePlayerCode()}
      message={t('playerCode.regenerateMessage')}
      confirmLabel={t('playerCode.regenerateConfirm')}
      successTitle={t('playerCode.regenerated')}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: 0 },
  pass: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
