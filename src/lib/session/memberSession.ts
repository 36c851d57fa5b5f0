import { Image } from 'expo-image';
import { AppState } from 'react-native';

import type { Adapters, AppConfig, KeyValueStorage, Unsubscribe } from '../../adapters/types';
import type { ApiError } from '../api/apiError';
import { createApiClient } from '../api/client';
import { sendWrite } from '../api/sendWrite';
import { LiveSocket } from '../live/liveSocket';
import { ServerTime } from '../live/serverTime';
import { watchClubAccess } from '../queries/clubAccess';
import { applyConfirmedWrite, applySocketEvent, refetchWriteTarget } from '../queries/cacheUpdates';
import { createCachePersistence } from '../queries/persistence';
import { createQueryClient } from '../queries/queryClient';
import type { Write } from '../write-queue/types';
import { WriteQueue } from '../write-queue/writeQueue';
import { Connectivity } from './connectivity';
import { writeCredentials, type Credentials } from './credentials';
import { createLocalStateStore, loadLocalState } from './localState';

export interface MemberSessionOptions {
  config: AppConfig;
  adapters: Adapters;
  credentials: Credentials;
  onUnauthorized: () => void;
  onWriteRefused: (write: Write, error: ApiError) => void;
  onQueueUnreadable: () => void;
}

/**
 * Everything that belongs to one sign-in. The next sign-in gets new objects, so a response that
 * arrives late cannot reach another profile's screens or storage.
 */
export class MemberSession {
  readonly profileId;
  readonly api;
  readonly queryClient = createQueryClient();
  readonly connectivity;
  readonly writeQueue;
  readonly serverTime;
  readonly socket;
  readonly localState;

  private readonly adapters;
  private readonly onQueueUnreadable;
  private readonly cachePersistence;
  private token;
  private subscriptions: Unsubscribe[] = [];
  private isStopped = false;

  constructor(options: MemberSessionOptions) {
    const { config, adapters, credentials, onUnauthorized, onWriteRefused } = options;
    const { profileId } = credentials;
    const { storage } = adapters;
    const connection = { apiUrl: config.apiUrl, getToken: () => this.token };

    this.adapters = adapters;
    this.onQueueUnreadable = options.onQueueUnreadable;
    this.profileId = profileId;
    this.token = credentials.token;
    this.serverTime = new ServerTime(storage);
    const sessionStorage = this.createSessionStorage();
    this.localState = createLocalStateStore(sessionStorage, profileId);
    this.cachePersistence = createCachePersistence(this.queryClient, sessionStorage, profileId);

    this.api = createApiClient({
      ...connection,
      onReachability: (isReachable) => this.connectivity.setServerReachable(isReachable),
      onError: (error) => {
        if (error.status === 401) onUnauthorized();
      },
    });
    this.connectivity = new Connectivity({
      probe: (): Promise<unknown> => this.api.get('/me'),
      onReconnect: () => {
        this.socket.reconnectNow();
        this.synchronize();
      },
    });
    this.writeQueue = new WriteQueue({
      storage,
      profileId,
      send: async (write) =>
        applyConfirmedWrite(this.queryClient, await sendWrite(this.api, write)),
      onRefused: (write, error) => {
        refetchWriteTarget(this.queryClient, write);
        onWriteRefused(write, error);
      },
    });
    this.socket = new LiveSocket({
      ...connection,
      serverTime: this.serverTime,
      onEvent: (event) => applySocketEvent(this, event),
      onOpen: () => {
        // iOS does not report a network that returns while the app is in the background.
        this.connectivity.setHasNetwork(true);
        this.connectivity.setServerReachable(true);
        this.synchronize();
      },
      onUnauthorized,
    });
  }

  getToken(): string {
    return this.token;
  }

  /** Reads what the phone has stored, and starts the network activity without waiting for it. */
  async start(): Promise<void> {
    // A corrupt cache is discarded, and the app opens without it.
    await Promise.allSettled([
      this.cachePersistence.restore(),
      this.serverTime.load(),
      loadLocalState(this.localState),
    ]);
    await this.writeQueue.load().catch(this.onQueueUnreadable);
    if (this.isStopped) return;

    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') this.enterForeground();
      if (state === 'background') this.socket.stop();
    });
    this.subscriptions = [
      () => appStateSubscription.remove(),
      this.cachePersistence.subscribe(),
      watchClubAccess(this.queryClient),
      this.adapters.network.subscribe((isConnected) =>
        this.connectivity.setHasNetwork(isConnected),
      ),
    ];
    if (AppState.currentState !== 'background') this.socket.start();
  }

  /** Extends the session on the server, and stores the new token. */
  async renew(): Promise<void> {
    const { token } = await this.api.post('/auth/refresh');
    if (this.isStopped) return;
    this.token = token;
    await writeCredentials(this.adapters, { token, profileId: this.profileId });
  }

  stop(): void {
    this.isStopped = true;
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.socket.stop();
    this.writeQueue.stop();
    this.connectivity.stop();
    void this.queryClient.cancelQueries();
  }

  /** Removes what can be fetched again. Call it after `stop`. */
  async clearCaches(): Promise<void> {
    await Promise.allSettled([
      this.cachePersistence.remove(),
      this.adapters.localNotifications.replaceAll([]),
      this.adapters.push.dismissAll(),
      this.adapters.systemApps.removeSharedFiles(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  }

  /** Removes the unsent writes and the drafts. Call it after `stop`. */
  async clearLocalWrites(): Promise<void> {
    this.localState.persist.clearStorage();
    await this.writeQueue.clear();
  }

  /** Drops writes after `stop`, so that a late response or a throttled save cannot undo a sign-out. */
  private createSessionStorage(): KeyValueStorage {
    const { storage } = this.adapters;
    return {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      setItem: async (key, value) => {
        if (!this.isStopped) await storage.setItem(key, value);
      },
    };
  }

  private enterForeground(): void {
    this.socket.start();
    this.writeQueue.flush();
    void this.queryClient.refetchQueries({ type: 'active', stale: true });
  }

  /** Catches up after a time without a connection. */
  private synchronize(): void {
    this.writeQueue.flush();
    void this.queryClient.invalidateQueries();
  }
}
