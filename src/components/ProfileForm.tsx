import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../lib/api/apiError';
import { getErrorMessage } from '../lib/api/errorMessage';
import { useMe, useUpdateProfile } from '../lib/queries/me';
import { countCharacters } from '../lib/text';
import { Button, InlineError, TextField } from './ui';

const NAME_LENGTH = { min: 2, max: 40 };

interface FormValues {
  displayName: string;
  nickname: string;
}

export function useProfileForm() {
  const { profile } = useMe();
  return useForm<FormValues>({
    defaultValues: { displayName: profile.displayName ?? '', nickname: profile.nickname ?? '' },
  });
}

interface Props {
  form: ReturnType<typeof useProfileForm>;
  submitLabel: string;
  onSaved?: () => void;
}

/** Edits and saves the display name and the nickname. */
export function ProfileForm({ form, submitLabel, onSaved }: Props) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();

  function validateLength(value: string) {
    const characterCount = countCharacters(value);
    const isValid = characterCount >= NAME_LENGTH.min && characterCount <= NAME_LENGTH.max;
    return isValid || t('onboarding.profile.invalidLength', NAME_LENGTH);
  }

  function showSaveError(error: Error) {
    const fieldError = error instanceof ApiError ? error.problem?.errors?.[0] : undefined;
    if (fieldError?.field !== 'displayName' && fieldError?.field !== 'nickname') {
      form.setError('root', { message: getErrorMessage(t, error) });
      return;
    }
    const reason = fieldError.code === 'contains_phone_number' ? 'containsPhoneNumber' : 'invalid';
    form.setError(fieldError.field, { message: t(`onboarding.profile.${reason}`) });
  }

  const submit = form.handleSubmit(({ displayName, nickname }) =>
    updateProfile.mutate(
      { displayName: displayName.trim(), nickname: nickname.trim() || null },
      { onSuccess: onSaved, onError: showSaveError },
    ),
  );

  return (
    <>
      <Controller
        control={form.control}
        name="displayName"
        rules={{ validate: validateLength }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('onboarding.profile.displayName')}
            hint={t('onboarding.profile.displayNameHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('nickname')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="nickname"
        rules={{ validate: (value) => value.trim() === '' || validateLength(value) }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('onboarding.profile.nickname')}
            hint={t('onboarding.profile.nicknameHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => submit()}
          />
        )}
      />
      <InlineError message={form.formState.errors.root?.message} />
      <Button label={submitLabel} isLoading={updateProfile.isPending} onPress={submit} />
    </>
  );
}
