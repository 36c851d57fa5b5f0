import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppConfig } from '../adapters/types';
import { App } from '../App';
import type { Me } from '../lib/api/types';
import { writeCredentials } from '../lib/session/credentials';
import { FakeApi } from './fakeApi';
import { installFakeWebSocket, type FakeWebSocket } from './fakeWebSocket';
import { buildMe, buildPage, NOW } from './fixtures';
import { createTestDevice } from './testAdapters';

/** Longer than the throttle of the query cache's persister. */
const PERSIST_DELAY_MS = 2000;

/**
 * The whole app on one phone, with fake timers, a fake API and a fake socket. Set up `api` and
 * `adapters`, then call `launch`. Every list is empty until a test gives it a handler.
 */
export class TestApp {
  readonly api = new FakeApi();
  readonly socketServer = installFakeWebSocket();
  readonly device = createTestDevice();
  readonly adapters = this.device.adapters;
  readonly config: AppConfig = {
    apiUrl: 'https://api.klover.test',
    version: '1.0.0',
    privacyPolicyUrl: 'https://klover.test/privacy',
    termsUrl: 'https://klover.test/terms',
    supportUrl: 'https://klover.test/support',
  };
  /** What `GET /me` answers. */
  me: Me;

  private readonly appStateListeners = new Set<(state: AppStateStatus) => void>();

  constructor(me: Partial<Me> = {}) {
    jest.useFakeTimers({ now: NOW });
    this.me = buildMe(me);
    this.api.install();
    this.handleDefaultRequests();
    this.installFakeAppState();
  }

  /** Starts the app with a stored session. The socket stays in its handshake until `connect`. */
  async launch(): Promise<void> {
    await writeCredentials(this.adapters, { token: 'stored-token', profileId: this.me.profile.id });
    await this.launchWithStoredState();
  }

  /** Starts the app on whatever the phone has stored, which at first is nothing. */
  async launchWithStoredState(): Promise<void> {
    await render(<App config={this.config} adapters={this.adapters} />);
    await advanceTime(0);
  }

  /** Lets the cache reach storage, and ends the app. */
  async quit(): Promise<void> {
    await advanceTime(PERSIST_DELAY_MS);
    await screen.unmount();
  }

  async restart({ isOffline = false } = {}): Promise<void> {
    await this.quit();
    if (isOffline) await this.goOffline();
    await this.launchWithStoredState();
  }

  async connect(): Promise<void> {
    await act(() => this.socketServer.lastSocket.open());
    await advanceTime(0);
  }

  async emit(event: Parameters<FakeWebSocket['emit']>[0]): Promise<void> {
    await act(() => this.socketServer.lastSocket.emit(event));
    await advanceTime(0);
  }

  /** Airplane mode. For Wi-Fi that carries nothing, set `api.isReachable` to false instead. */
  async goOffline(): Promise<void> {
    this.api.isReachable = false;
    await act(() => {
      this.device.setHasNetwork(false);
      this.socketServer.sockets.at(-1)?.disconnect();
    });
  }

  async goOnline(): Promise<void> {
    this.api.isReachable = true;
    await act(() => this.device.setHasNetwork(true));
    await advanceTime(0);
  }

  async setAppState(state: AppStateStatus): Promise<void> {
    AppState.currentState = state;
    await act(() => {
      for (const listener of [...this.appStateListeners]) listener(state);
    });
    await advanceTime(0);
  }

  private handleDefaultRequests(): void {
    const { api } = this;
    api.handle('post', '/auth/google', () => ({ token: 'new-token', profile: this.me.profile }));
    api.handle('post', '/auth/refresh', () => ({ token: 'renewed-token' }));
    api.handle('post', '/auth/sign-out', () => undefined);
    api.handle('post', '/devices', () => undefined);
    api.handle('get', '/me', () => this.me);
    api.handle('get', '/clubs', () => buildPage([]));
    api.handle('get', '/clubs/{id}/tournaments', () => buildPage([]));
    api.handle('get', '/clubs/{id}/cash-nights', () => buildPage([]));
    api.handle('get', '/clubs/{id}/news', () => buildPage([]));
    api.handle('get', '/threads', () => buildPage([]));
    api.handle('get', '/threads/{id}/messages', () => buildPage([]));
    api.handle('get', '/clubs/{id}/results', () => ({ ...buildPage([]), bestPosition: null }));
    api.handle('get', '/clubs/{id}/rankings', () => ({
      ...buildPage([]),
      season: null,
      seasons: [],
      myRow: null,
      nextRankRow: null,
    }));
  }

  private installFakeAppState(): void {
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      const changeListener = listener as (state: AppStateStatus) => void;
      this.appStateListeners.add(changeListener);
      return { remove: () => void this.appStateListeners.delete(changeListener) };
    });
  }
}

/** Runs the timers that are due within `durationMs`, and the renders and requests that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // A render can start a request, whose response causes the next render.
  for (let round = 0; round < 3; round += 1) await act(() => jest.advanceTimersByTimeAsync(0));
}
