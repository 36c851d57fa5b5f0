import { randomUUID } from 'node:crypto';

import type { paths } from '../../src/lib/api/schema.gen.ts';
import { apiUrl } from './addresses.ts';
import { createApiClient, readBody } from './apiClient.ts';
import type { Club } from './platform.ts';

export type Account = Awaited<ReturnType<typeof createAccount>>;
export type Member = Awaited<ReturnType<typeof createMember>>;

/** The default seeded member. Tests run in parallel, so none may change this member's data. */
export const seededMember = { login: 'default' };

/** Returns a login that has no profile yet. */
export function createLogin(): string {
  return `new:${randomUUID()}`;
}

/** Starts a new session, and creates the profile if `login` has none. */
export function startSession(login: string) {
  const body = { idToken: login, birthDate: '1991-03-14' };
  return readBody(createApiClient<paths>(apiUrl).POST('/auth/google', { body }));
}

/** Returns a client for the member API, in a new session for `login`. */
export async function createMemberApi(login: string) {
  const { token } = await startSession(login);
  return createApiClient<paths>(apiUrl, token);
}

/** Creates a profile without a club. */
export async function createAccount(displayName = 'Kari Nordmann') {
  const login = createLogin();
  const api = await createMemberApi(login);
  const profile = await readBody(api.PATCH('/me', { body: { displayName } }));
  return { login, api, profile };
}

export function joinClub(account: Account, club: Club) {
  return readBody(account.api.POST('/memberships/join', { body: { code: club.inviteCode } }));
}

export async function createMember(club: Club, displayName?: string) {
  const account = await createAccount(displayName);
  return { ...account, membership: await joinClub(account, club) };
}
