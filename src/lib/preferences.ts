import type { KeyValueStorage } from '../adapters/types';
import type { Language } from '../i18n/language';
import type { ColorScheme } from '../theme';
import { createPersistedStore } from './persistedStore';

/** Settings of the phone, which outlast a sign-out. */
export interface Preferences {
  language: Language | 'system';
  appearance: ColorScheme | 'system';
  /** The code of an invitation link, until Join club has shown it. */
  pendingInviteCode: string | null;
}

export function createPreferencesStore(storage: KeyValueStorage) {
  return createPersistedStore<Preferences>(storage, 'klover.preferences', {
    language: 'system',
    appearance: 'system',
    pendingInviteCode: null,
  });
}
