import type { FakePermissionSettings } from '../fakes/permission';

/** The prefix of each store's keys in `localStorage`. */
export const storagePrefixes = {
  storage: 'storage/',
  secureStorage: 'secureStorage/',
  system: 'system/',
};

/** Playwright assigns these to `window.previewSettings` before the app loads. */
export interface PreviewSettings {
  apiUrl?: string;
  /** Signs in as this login without the prompt. */
  login?: string;
  pushPermission?: FakePermissionSettings;
  locationPermission?: FakePermissionSettings;
  /** False gives the app no map, like a build without a Maps key. */
  hasMapsKey?: boolean;
}

declare global {
  interface Window {
    previewSettings?: PreviewSettings;
  }
}
