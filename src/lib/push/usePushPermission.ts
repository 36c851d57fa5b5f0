import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppServices, useShowNotice } from '../appContext';
import { useOpenSettings } from '../useOpenSettings';
import { setLocalizedChannels } from './channels';

/** Returns the system's permission status, and the two actions that can change it. */
export function usePushPermission() {
  const { t } = useTranslation();
  const { adapters, pushPermission } = useAppServices();
  const { status, requestPermission } = useStore(pushPermission);
  const showNotice = useShowNotice();
  const openSettings = useOpenSettings();

  return {
    status,
    requestPermission(): void {
      // Android shows its permission dialog only once a channel exists.
      setLocalizedChannels(adapters.push, t)
        .then(requestPermission)
        .catch(() => showNotice({ tone: 'error', title: t('notifications.requestFailed') }));
    },
    openSettings,
  };
}
