import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAdapters, useAppServices } from '../appContext';
import { useIsOffline, useSession } from '../session/sessionContext';
import { setLocalizedChannels } from './channels';
import { startDeviceRegistration } from './deviceRegistration';

/** Prepares the phone to receive the signed-in member's pushes. No screen waits for it. */
export function usePushSetup(): void {
  useLocalizedChannels();
  usePermissionRefresh();
  useDeviceRegistration();
}

function useLocalizedChannels(): void {
  const { t } = useTranslation();
  const { push } = useAdapters();
  useEffect(() => {
    // The permission request sets the channels again, and reports a failure.
    setLocalizedChannels(push, t).catch(() => undefined);
  }, [push, t]);
}

/** The member can change the permission in system settings while the app is in the background. */
function usePermissionRefresh(): void {
  const { pushPermission } = useAppServices();
  useEffect(() => {
    const { refreshStatus } = pushPermission.getState();
    void refreshStatus();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshStatus();
    });
    return () => subscription.remove();
  }, [pushPermission]);
}

/**
 * Registers with or without the permission: that also takes the token over from an earlier
 * session on this phone, whose sign-out may not have reached the server.
 */
function useDeviceRegistration(): void {
  const { push } = useAdapters();
  const { api } = useSession();
  const locale = useTranslation().i18n.language;
  const isOffline = useIsOffline();
  useEffect(() => {
    if (!isOffline) return startDeviceRegistration({ push, api, locale });
  }, [push, api, locale, isOffline]);
}
