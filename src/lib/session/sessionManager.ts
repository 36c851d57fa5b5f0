import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '../api/apiError';
import { createApiClient } from '../api/client';
import { getMeOptions } from '../queries/meOptions';
import {
  readCredentials,
  removeCredentials,
  writeCredentials,
  type Credentials,
} from './credentials';
import { MemberSession, type MemberSessionOptions } from './memberSession';
import { scheduleRevocation, sendPendingRevocation } from './revocation';

export type SessionState =
  | { status: 'loading' }
  /** The stored token could not be read, as on a locked iPhone. This is not a sign-out. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; isExpired: boolean }
  | { status: 'signedIn'; session: MemberSession };

type SessionManagerOptions = Omit<MemberSessionOptions, 'credentials' | 'onUnauthorized'>;

/** Moves the app between signed out and signed in. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'loading' }));

  private readonly options: SessionManagerOptions;
  private session: MemberSession | null = null;
  private isDeletingAccount = false;

  constructor(options: SessionManagerOptions) {
    this.options = options;
  }

  /** Resumes the stored session, if there is one, without waiting for the network. */
  async restore(): Promise<void> {
    let credentials;
    try {
      credentials = await readCredentials(this.options.adapters);
    } catch {
      this.setState({ status: 'unreadable' });
      return;
    }
    if (!credentials) {
      this.setState({ status: 'signedOut', isExpired: false });
      return;
    }
    const session = await this.startSession(credentials);
    this.publishSession(session);
    // The next launch renews the session if this attempt fails.
    session.renew().catch(() => undefined);
  }

  async signIn(idToken: string, birthDate: string | undefined): Promise<void> {
    const { config, adapters } = this.options;
    const { token, profile } = await createApiClient(config).post('/auth/google', {
      body: { idToken, birthDate },
    });
    this.revokeSignedOutSession();

    const credentials = { token, profileId: profile.id };
    await writeCredentials(adapters, credentials);
    const session = await this.startSession(credentials);
    await session.queryClient.prefetchQuery(getMeOptions(session.api));
    this.publishSession(session);
  }

  /** Removes everything of the member's from the phone, and works with no connection. */
  async signOut(): Promise<void> {
    const { session } = this;
    if (!session) return;
    await scheduleRevocation(this.options.adapters.secureStorage, session.getToken());
    await this.endSession(session, { isExpired: false });
    this.revokeSignedOutSession();
  }

  /** Deletes the account on the server, then everything of the member's on the phone. */
  async deleteAccount(): Promise<void> {
    const { session } = this;
    if (!session) return;
    // The deletion revokes the session, which the socket can report before the response arrives.
    this.isDeletingAccount = true;
    try {
      await session.api.delete('/me');
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) await this.endSession(session, { isExpired: true });
      throw error;
    } finally {
      this.isDeletingAccount = false;
    }
    await this.endSession(session, { isExpired: false });
  }

  /** Tells the server of a sign-out that it has not confirmed. A failure leaves it pending. */
  revokeSignedOutSession(): void {
    const { config, adapters } = this.options;
    sendPendingRevocation(adapters.secureStorage, config.apiUrl).catch(() => undefined);
  }

  stop(): void {
    this.session?.stop();
    this.session = null;
  }

  private async startSession(credentials: Credentials): Promise<MemberSession> {
    this.stop();
    const session: MemberSession = new MemberSession({
      ...this.options,
      credentials,
      onUnauthorized: () => {
        if (!this.isDeletingAccount) void this.endSession(session, { isExpired: true });
      },
    });
    this.session = session;
    await session.start();
    return session;
  }

  private publishSession(session: MemberSession): void {
    if (session === this.session) this.setState({ status: 'signedIn', session });
  }

  /** An expired session keeps its unsent writes, for when the same profile signs in again. */
  private async endSession(session: MemberSession, { isExpired }: { isExpired: boolean }) {
    if (session !== this.session) return;
    this.stop();
    await Promise.allSettled([
      removeCredentials(this.options.adapters),
      session.clearCaches(),
      isExpired ? undefined : session.clearLocalWrites(),
    ]);
    this.setState({ status: 'signedOut', isExpired });
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
