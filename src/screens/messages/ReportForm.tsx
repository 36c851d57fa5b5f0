import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Field,
  InlineError,
  RadioRow,
  TextField,
  type IconName,
} from '../../components/ui';
import { getErrorMessage } from '../../lib/api/errorMessage';
import type { ReportReason } from '../../lib/api/types';
import { useShowNotice } from '../../lib/appContext';
import { useReportThread } from '../../lib/queries/threads';
import { useIsOffline } from '../../lib/session/sessionContext';
import { LengthCounter } from './LengthCounter';
import { isWithinLimit } from './textLimit';

const REASONS: { reason: ReportReason; icon: IconName }[] = [
  { reason: 'spam', icon: 'megaphone-outline' },
  { reason: 'harassment', icon: 'hand-left-outline' },
  { reason: 'other', icon: 'help-circle-outline' },
];

export function useReportForm() {
  return useForm<{ reason: ReportReason; text: string }>({ defaultValues: { text: '' } });
}

interface Props {
  form: ReturnType<typeof useReportForm>;
  threadId: string;
  onSent: () => void;
}

export function ReportForm({ form, threadId, onSent }: Props) {
  const { t } = useTranslation();
  const showNotice = useShowNotice();
  const isOffline = useIsOffline();
  const reportThread = useReportThread();
  const requestError = reportThread.error && getErrorMessage(t, reportThread.error);

  function finishReport() {
    form.reset();
    onSent();
    showNotice({
      tone: 'success',
      title: t('messages.report.sentTitle'),
      message: t('messages.report.sentMessage'),
    });
  }

  const submit = form.handleSubmit(({ reason, text }) =>
    reportThread.mutate(
      { threadId, reason, text: text.trim() || null },
      { onSuccess: finishReport },
    ),
  );

  return (
    <>
      <Controller
        control={form.control}
        name="reason"
        rules={{ required: t('messages.report.reasonRequired') }}
        render={({ field, fieldState }) => (
          <Field label={t('messages.report.reason')} error={fieldState.error?.message}>
            <View role="radiogroup" aria-label={t('messages.report.reason')}>
              {REASONS.map(({ reason, icon }) => (
                <RadioRow
                  key={reason}
                  icon={icon}
                  title={t(`messages.report.reasons.${reason}`)}
                  isSelected={reason === field.value}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <Controller
        control={form.control}
        name="text"
        rules={{ validate: isWithinLimit }}
        render={({ field }) => (
          <>
            <TextField
              ref={field.ref}
              multiline
              label={t('messages.report.text')}
              value={field.value}
              onChangeText={field.onChange}
            />
            <LengthCounter text={field.value} />
          </>
        )}
      />
      <InlineError message={isOffline ? t('messages.report.offline') : requestError} />
      <Button
        label={t('messages.report.send')}
        isDisabled={isOffline}
        isLoading={reportThread.isPending}
        onPress={() => submit()}
      />
    </>
  );
}
