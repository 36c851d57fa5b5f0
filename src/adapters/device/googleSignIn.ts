import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

import type { GoogleSignIn } from '../types';

/** Runs the authorization code flow with PKCE. `clientId` is this platform's OAuth client. */
export function createGoogleSignIn(clientId: string | undefined): GoogleSignIn {
  return {
    async requestIdToken() {
      if (!clientId) throw new Error('No Google OAuth client ID is set for this platform');
      const redirectUri = `${applicationId}:/oauthredirect`;
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid'],
        prompt: Prompt.SelectAccount,
      });

      const result = await request.promptAsync(discovery);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw result.error ?? new Error('Google authorization failed');
      }
      if (result.type !== 'success') return null;

      const { code } = result.params;
      if (!code || !request.codeVerifier) throw new Error('Google returned no authorization code');
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
      );
      if (!idToken) throw new Error('Google returned no ID token');
      return idToken;
    },
  };
}
