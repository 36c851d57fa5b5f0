import type { KeyValueStorage } from '../../adapters/types';
import { ApiError } from '../api/apiError';
import { createApiClient } from '../api/client';

const PENDING_TOKEN_KEY = 'klover.tokenToRevoke';

/**
 * Keeps `token` until the server has revoked its session, so that a sign-out with no signal still
 * ends that session's push notifications later.
 */
export function scheduleRevocation(secureStorage: KeyValueStorage, token: string): Promise<void> {
  return secureStorage.setItem(PENDING_TOKEN_KEY, token);
}

/** Rejects, and keeps the token for the next attempt, when the server gives no final answer. */
export async function sendPendingRevocation(
  secureStorage: KeyValueStorage,
  apiUrl: string,
): Promise<void> {
  const token = await secureStorage.getItem(PENDING_TOKEN_KEY);
  if (token === null) return;
  try {
    await createApiClient({ apiUrl, getToken: () => token }).post('/auth/sign-out');
  } catch (error) {
    if (!(error instanceof ApiError) || error.isTransient) throw error;
  }
  await secureStorage.removeItem(PENDING_TOKEN_KEY);
}
