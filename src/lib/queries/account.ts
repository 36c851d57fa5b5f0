import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errorMessage';
import { useAppServices, useShowNotice } from '../appContext';
import { useSession } from '../session/sessionContext';

const EXPORT_FILE_NAME = 'klover-data.json';

/** Fetches everything that is stored about the member, and offers it in the system's share sheet. */
export function useDataExport() {
  const { t } = useTranslation();
  const { api } = useSession();
  const { systemApps } = useAppServices().adapters;
  const showNotice = useShowNotice();
  const download = useMutation({ mutationFn: () => api.get('/me/export') });

  function showError(error: unknown) {
    const message = getErrorMessage(t, error);
    showNotice({ tone: 'error', title: t('account.export.failed'), message });
  }

  function exportData() {
    if (download.isPending) return;
    // The callbacks of `mutate` do not run after an unmount, so nothing is shared after a sign-out.
    download.mutate(undefined, {
      onSuccess: (data) =>
        systemApps.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2)).catch(showError),
      onError: showError,
    });
  }

  return { exportData, isPending: download.isPending };
}

export function useSignOut() {
  const { sessionManager } = useAppServices();
  return useMutation({ mutationFn: () => sessionManager.signOut() });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const showNotice = useShowNotice();
  return useMutation({
    mutationFn: () => sessionManager.deleteAccount(),
    onSuccess: () => showNotice({ tone: 'success', title: t('account.deletion.done') }),
  });
}
