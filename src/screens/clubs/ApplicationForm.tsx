import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, InlineError, Text, TextField } from '../../components/ui';
import { getErrorMessage } from '../../lib/api/errorMessage';
import type { Club } from '../../lib/api/types';
import { useShowNotice } from '../../lib/appContext';
import { useApplyToClub } from '../../lib/queries/applications';
import { countCharacters } from '../../lib/text';

const MAX_NOTE_LENGTH = 300;

export function useApplicationForm() {
  return useForm({ defaultValues: { note: '' }, mode: 'onChange' });
}

interface Props {
  club: Club;
  form: ReturnType<typeof useApplicationForm>;
  onSent: () => void;
}

export function ApplicationForm({ club, form, onSent }: Props) {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const applyToClub = useApplyToClub();

  function validateLength(note: string) {
    const length = countCharacters(note);
    return length <= MAX_NOTE_LENGTH || t('finder.noteTooLong', { length, max: MAX_NOTE_LENGTH });
  }

  function handleSuccess() {
    const message = t('finder.sentHint', { club: club.name });
    showNotice({ tone: 'success', title: t('finder.sent'), message });
    form.reset();
    onSent();
  }

  const submit = form.handleSubmit(({ note }) =>
    applyToClub.mutate(
      { clubId: club.id, note: note.trim() || null },
      { onSuccess: handleSuccess },
    ),
  );

  return (
    <>
      <Controller
        control={form.control}
        name="note"
        rules={{ validate: validateLength }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('finder.note')}
            placeholder={t('finder.notePlaceholder')}
            hint={`${countCharacters(field.value)} / ${MAX_NOTE_LENGTH}`}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            multiline
          />
        )}
      />
      <InlineError message={applyToClub.error && getErrorMessage(t, applyToClub.error)} />
      <Button label={t('finder.send')} isLoading={applyToClub.isPending} onPress={submit} />
      <Text variant="caption" color="textTertiary" align="center">
        {t('finder.disclosure')}
      </Text>
    </>
  );
}
