import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { ProfileForm, useProfileForm } from '../../components/ProfileForm';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Button, Card, Text } from '../../components/ui';
import { useAppServices } from '../../lib/appContext';
import { useSession } from '../../lib/session/sessionContext';
import { spacing } from '../../theme';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const { localState } = useSession();
  const form = useProfileForm();

  useEffect(() => {
    localState.setState({ isJoinStepPending: true });
  }, [localState]);

  return (
    <Screen>
      <Header overline={t('onboarding.step', { step: 2 })} title={t('onboarding.profileTitle')} />
      <ScrollContent>
        <Card style={styles.card}>
          <View style={styles.introduction}>
            <Text role="heading" variant="heading">
              {t('onboarding.profileHeading')}
            </Text>
            <Text color="textSecondary">{t('onboarding.profileMessage')}</Text>
          </View>
          <ProfileForm form={form} submitLabel={t('common.continue')} />
        </Card>
        <Button
          label={t('onboarding.useAnotherAccount')}
          variant="text"
          onPress={() => sessionManager.signOut()}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  introduction: { gap: spacing.xs },
});
