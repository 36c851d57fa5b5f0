import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, InlineError, Text } from '../../components/ui';
import { ApiError } from '../../lib/api/apiError';
import { getErrorMessage } from '../../lib/api/errorMessage';
import { useAppServices } from '../../lib/appContext';
import type { ScreenProps } from '../../lib/routes';
import { spacing } from '../../theme';
import { BrandLayout } from './BrandLayout';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { adapters, sessionManager } = useAppServices();
  const { birthDate, isExpired = false } = route.params ?? {};
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn() {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      const idToken = await adapters.googleSignIn.requestIdToken();
      if (idToken !== null) await sessionManager.signIn(idToken, birthDate);
    } catch (error) {
      showError(error);
    }
    setIsSigningIn(false);
  }

  function showError(error: unknown) {
    if (!(error instanceof ApiError)) {
      setErrorMessage(t('onboarding.googleFailed'));
    } else if (error.code === 'birth_date_required' || error.code === 'under_age') {
      navigation.popTo('Welcome', { errorCode: error.code });
    } else {
      setErrorMessage(getErrorMessage(t, error));
    }
  }

  return (
    <BrandLayout onBack={() => navigation.goBack()}>
      {birthDate !== undefined && (
        <Text variant="overline" color="brand">
          {t('onboarding.step', { step: 1 })}
        </Text>
      )}
      <Text role="heading" variant="heading">
        {t(birthDate === undefined ? 'onboarding.signInHeading' : 'onboarding.signUpHeading')}
      </Text>
      <Text color="textSecondary">
        {t(isExpired ? 'onboarding.sessionExpired' : 'onboarding.signInMessage')}
      </Text>
      <InlineError message={errorMessage} />
      <Button
        label={t('onboarding.continueWithGoogle')}
        icon="logo-google"
        isLoading={isSigningIn}
        onPress={signIn}
        style={styles.button}
      />
      <Text variant="footnote" color="textTertiary" align="center">
        {t('onboarding.noGambling')}
      </Text>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: spacing.sm } });
