import type { Adapters } from '../../adapters/types';

const TOKEN_KEY = 'klover.token';
const PROFILE_ID_KEY = 'klover.profileId';

export interface Credentials {
  token: string;
  profileId: string;
}

type Storages = Pick<Adapters, 'storage' | 'secureStorage'>;

/**
 * The iOS keychain outlasts an uninstall and ordinary storage does not. Requiring a value from each
 * makes a reinstalled app start signed out.
 */
export async function readCredentials(storages: Storages): Promise<Credentials | null> {
  const profileId = await storages.storage.getItem(PROFILE_ID_KEY);
  if (profileId === null) return null;
  const token = await storages.secureStorage.getItem(TOKEN_KEY);
  return token === null ? null : { token, profileId };
}

export async function writeCredentials(
  storages: Storages,
  credentials: Credentials,
): Promise<void> {
  await storages.secureStorage.setItem(TOKEN_KEY, credentials.token);
  await storages.storage.setItem(PROFILE_ID_KEY, credentials.profileId);
}

export async function removeCredentials(storages: Storages): Promise<void> {
  await storages.storage.removeItem(PROFILE_ID_KEY);
  await storages.secureStorage.removeItem(TOKEN_KEY);
}
