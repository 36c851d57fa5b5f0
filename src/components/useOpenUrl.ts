import { useTranslation } from 'react-i18next';

import { useAdapters, useShowNotice } from '../lib/appContext';

/** Returns a function that opens a URL outside the app, and tells the member if it cannot. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { systemApps } = useAdapters();
  const showNotice = useShowNotice();
  return (url) => {
    systemApps
      .openUrl(url)
      .catch(() => showNotice({ tone: 'error', title: t('common.linkFailed'), message: url }));
  };
}
