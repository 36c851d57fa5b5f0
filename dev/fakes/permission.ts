import type { KeyValueStorage, PermissionStatus } from '../../src/adapters/types';
import { logFakeCall } from './log';

export interface FakePermissionSettings {
  initialStatus: PermissionStatus;
  /** The answer to the first request while the status is undetermined. */
  answer: 'granted' | 'denied';
}

export interface FakePermission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export const grantedOnRequest: FakePermissionSettings = {
  initialStatus: 'undetermined',
  answer: 'granted',
};

/** Keeps the answer in `storage`, as the operating system keeps it across launches. */
export function createFakePermission(
  name: string,
  storage: KeyValueStorage,
  { initialStatus, answer }: FakePermissionSettings,
): FakePermission {
  const key = `fake.permission.${name}`;

  async function getPermission() {
    return ((await storage.getItem(key)) as PermissionStatus | null) ?? initialStatus;
  }

  return {
    getPermission,
    async requestPermission() {
      logFakeCall(`${name}.requestPermission`);
      if ((await getPermission()) === 'undetermined') await storage.setItem(key, answer);
      return getPermission();
    },
  };
}
