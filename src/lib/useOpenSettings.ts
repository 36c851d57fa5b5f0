import { useTranslation } from 'react-i18next';

import { useAdapters, useShowNotice } from './appContext';

/** Returns a function that opens the app's system settings, and tells the member if it cannot. */
export function useOpenSettings(): () => void {
  const { t } = useTranslation();
  const { systemApps } = useAdapters();
  const showNotice = useShowNotice();

  return () => {
    systemApps
      .openSettings()
      .catch(() => showNotice({ tone: 'error', title: t('errors.settingsFailed') }));
  };
}
