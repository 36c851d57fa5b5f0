import { createHash } from 'node:crypto';

import { openAuthSessionAsync, type WebBrowserResultType } from 'expo-web-browser';

import { createGoogleSignIn } from './googleSignIn';

// expo-auth-session itself runs. Only the system browser, the network and native crypto are mocked.
jest.mock('expo-application', () => ({ applicationId: 'no.klover.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digestStringAsync: async (_: unknown, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const signIn = createGoogleSignIn('client-id');
const fetchMock = jest.fn<Promise<unknown>, [string, { body: string }]>();

function mockRedirect(query: string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?${query}&state=${new URL(url).searchParams.get('state')}`,
  }));
}

function mockTokenResponse(body: object) {
  fetchMock.mockResolvedValue({
    headers: new Map([['content-type', 'application/json']]),
    text: async () => JSON.stringify(body),
    json: async () => body,
  });
}

function getAuthorizationParameters() {
  return new URL(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0] ?? '').searchParams;
}

beforeEach(() => {
  Object.assign(globalThis, { fetch: fetchMock });
  mockRedirect('code=authorization-code');
  mockTokenResponse({ access_token: 'access-token', id_token: 'id-token' });
});

test('returns the ID token from the code exchange', async () => {
  await expect(signIn.requestIdToken()).resolves.toBe('id-token');
});

test('asks only for the openid scope, with a redirect to the application ID', async () => {
  await signIn.requestIdToken();

  expect(Object.fromEntries(getAuthorizationParameters())).toMatchObject({
    client_id: 'client-id',
    scope: 'openid',
    redirect_uri: 'no.klover.app:/oauthredirect',
  });
});

test('exchanges the code with the verifier of the challenge', async () => {
  await signIn.requestIdToken();

  const verifier = new URLSearchParams(fetchMock.mock.lastCall?.[1].body).get('code_verifier');
  const challenge = createHash('sha256')
    .update(verifier ?? '')
    .digest('base64url');
  expect(getAuthorizationParameters().get('code_challenge')).toBe(challenge);
});

test.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: type as WebBrowserResultType });

  await expect(signIn.requestIdToken()).resolves.toBeNull();
});

test('returns null when the member declines consent', async () => {
  mockRedirect('error=access_denied');

  await expect(signIn.requestIdToken()).resolves.toBeNull();
});

test('rejects when the authorization fails', async () => {
  mockRedirect('error=invalid_request');

  await expect(signIn.requestIdToken()).rejects.toMatchObject({ code: 'invalid_request' });
});

test('rejects when the code exchange fails', async () => {
  mockTokenResponse({ error: 'invalid_grant' });

  await expect(signIn.requestIdToken()).rejects.toMatchObject({ code: 'invalid_grant' });
});

test('rejects without a client ID', async () => {
  await expect(createGoogleSignIn(undefined).requestIdToken()).rejects.toThrow('client ID');
});
