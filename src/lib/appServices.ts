import type { Adapters, AppConfig, Unsubscribe } from '../adapters/types';
import { createI18n } from '../i18n/createI18n';
import { getErrorMessage } from './api/errorMessage';
import { createNoticeStore } from './notices';
import { createPreferencesStore } from './preferences';
import { createPushPermissionStore } from './push/pushPermission';
import { SessionManager } from './session/sessionManager';

/** Creates the objects that live for as long as the app runs. */
export function createAppServices(config: AppConfig, adapters: Adapters) {
  const i18n = createI18n();
  const notices = createNoticeStore();
  const preferences = createPreferencesStore(adapters.storage);
  const pushPermission = createPushPermissionStore(adapters.push);
  const sessionManager = new SessionManager({
    config,
    adapters,
    onWriteRefused: (write, error) =>
      notices.getState().showNotice({
        tone: 'error',
        title: i18n.t(`common.writeRefused.${write.kind}`),
        message: getErrorMessage(i18n.t, error),
      }),
    onQueueUnreadable: () =>
      notices.getState().showNotice({
        tone: 'error',
        title: i18n.t('common.queueUnreadableTitle'),
        message: i18n.t('common.queueUnreadableMessage'),
      }),
  });
  return { config, adapters, i18n, notices, preferences, pushPermission, sessionManager };
}

export type AppServices = ReturnType<typeof createAppServices>;

/** Loads the preferences and the session, and returns the function that stops their activity. */
export function startAppServices(services: AppServices): Unsubscribe {
  const { adapters, preferences, sessionManager } = services;
  void Promise.resolve(preferences.persist.rehydrate()).then(() => sessionManager.restore());
  const unsubscribe = adapters.network.subscribe((isConnected) => {
    if (isConnected) sessionManager.revokeSignedOutSession();
  });
  return () => {
    unsubscribe();
    sessionManager.stop();
  };
}
