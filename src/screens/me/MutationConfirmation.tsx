import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Confirmation } from '../../components/ui';
import { getErrorMessage } from '../../lib/api/errorMessage';
import { useShowNotice } from '../../lib/appContext';

interface Props {
  mutation: UseMutationResult<unknown, Error, void>;
  message: string;
  confirmLabel: string;
  /** Shown as a notice after the mutation has succeeded. */
  successTitle?: string;
  onClose(): void;
}

/** The content of a sheet that asks before `mutation`, and shows its progress and its failure. */
export function MutationConfirmation({ mutation, successTitle, onClose, ...texts }: Props) {
  const { t } = useTranslation();
  const showNotice = useShowNotice();

  function handleSuccess() {
    if (successTitle !== undefined) showNotice({ tone: 'success', title: successTitle });
    onClose();
  }

  return (
    <Confirmation
      {...texts}
      // It stays disabled while the sheet closes, so that a second tap cannot repeat the mutation.
      isLoading={mutation.isPending || mutation.isSuccess}
      error={mutation.error && getErrorMessage(t, mutation.error)}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
