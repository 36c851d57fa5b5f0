import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Checkbox, InlineError, Text } from '../../components/ui';
import type { ScreenProps } from '../../lib/routes';
import { spacing } from '../../theme';
import { isAdult } from './age';
import { BirthDateField } from './BirthDateField';
import { BrandLayout } from './BrandLayout';

export function WelcomeScreen({ navigation, route }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { birthDate: '', isAdultConfirmed: false },
  });
  const errorCode = route.params?.errorCode;

  const submit = handleSubmit(({ birthDate }) => navigation.navigate('SignIn', { birthDate }));

  return (
    <BrandLayout>
      <Text role="heading" variant="heading">
        {t('onboarding.ageTitle')}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {t('onboarding.ageMessage')}
      </Text>
      <InlineError message={errorCode && t(`errors.codes.${errorCode}`)} />
      <Controller
        control={control}
        name="birthDate"
        rules={{
          required: t('onboarding.birthDateMissing'),
          validate: (birthDate) => isAdult(birthDate, new Date()) || t('errors.codes.under_age'),
        }}
        render={({ field, fieldState }) => (
          <BirthDateField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="isAdultConfirmed"
        rules={{ required: t('onboarding.adultConfirmationMissing') }}
        render={({ field, fieldState }) => (
          <View>
            <Checkbox
              label={t('onboarding.adultConfirmation')}
              isChecked={field.value}
              onChange={field.onChange}
            />
            <InlineError message={fieldState.error?.message} />
          </View>
        )}
      />
      <View style={styles.actions}>
        <Button label={t('common.continue')} onPress={submit} />
        <Button
          label={t('onboarding.hasAccount')}
          variant="text"
          onPress={() => navigation.navigate('SignIn')}
        />
        <Text variant="footnote" color="textTertiary" align="center">
          {t('onboarding.noGambling')}
        </Text>
      </View>
    </BrandLayout>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
  actions: { marginTop: spacing.xs },
});
