import { create } from 'zustand';

import type { GoogleSignIn } from '../../src/adapters/types';

interface SignInRequest {
  resolve(idToken: string | null): void;
  reject(error: Error): void;
}

/** The request that `SignInPrompt` is showing. */
export const useSignInRequest = create<{ request: SignInRequest | null }>(() => ({
  request: null,
}));

/**
 * The dev server accepts a login name as the ID token. With `login`, every sign-in returns that
 * name. Without it, `SignInPrompt` asks for one.
 */
export function createFakeGoogleSignIn(login?: string): GoogleSignIn {
  return {
    async requestIdToken() {
      if (login !== undefined) return login;
      try {
        return await new Promise<string | null>((resolve, reject) =>
          useSignInRequest.setState({ request: { resolve, reject } }),
        );
      } finally {
        useSignInRequest.setState({ request: null });
      }
    },
  };
}
