import { createStore } from 'zustand/vanilla';

import type { SocketEvent } from '../api/types';
import { getBackoffDelayMs } from '../backoff';
import type { ServerTime } from './serverTime';

/** The server sends a heartbeat every 10 s. The timeout also limits the handshake. */
const IDLE_TIMEOUT_MS = 25_000;

/** A connection that delivers an event this long after opening resets the backoff. */
const STABLE_CONNECTION_MS = 15_000;

const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface LiveSocketOptions {
  /** The server's HTTP or HTTPS origin. */
  apiUrl: string;
  getToken: () => string;
  serverTime: ServerTime;
  onEvent: (event: SocketEvent) => void;
  /** Called once per connection, before its first event. Earlier events may have been missed. */
  onOpen: () => void;
  /** Called when the server rejects the session. The socket has then stopped. */
  onUnauthorized: () => void;
}

/** Keeps one connection to `/live` open between `start` and `stop`. */
export class LiveSocket {
  /** A connection counts from its first event, since the server also accepts in order to refuse. */
  readonly store = createStore<{ isConnected: boolean }>(() => ({ isConnected: false }));

  private readonly options: LiveSocketOptions;
  private socket: WebSocket | null = null;
  private isStarted = false;
  private retryCount = 0;
  /** The idle timeout while there is a socket, and the backoff while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: LiveSocketOptions) {
    this.options = options;
  }

  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.connect();
  }

  stop(): void {
    this.isStarted = false;
    this.disconnect();
  }

  /** Skips the backoff, or replaces a pending handshake. Does nothing while connected or stopped. */
  reconnectNow(): void {
    if (!this.isStarted || this.store.getState().isConnected) return;
    this.disconnect();
    this.connect();
  }

  private connect(): void {
    const { apiUrl, getToken, serverTime, onEvent, onOpen, onUnauthorized } = this.options;
    const url = `${apiUrl.replace(/^http/, 'ws')}/live`;
    const socket = new WebSocket(url, ['klover.v1', `bearer.${getToken()}`]);
    const createdAt = Date.now();
    let openedAt = createdAt;

    this.socket = socket;
    this.restartIdleTimeout();

    socket.onopen = () => {
      openedAt = Date.now();
      // On Android, `close` does nothing during the handshake, so a superseded socket still opens.
      if (socket !== this.socket) socket.close();
    };

    socket.onmessage = ({ data }: MessageEvent<string>) => {
      if (socket !== this.socket) return;
      const event = JSON.parse(data) as SocketEvent;
      this.restartIdleTimeout();
      if (Date.now() - openedAt >= STABLE_CONNECTION_MS) this.retryCount = 0;

      if (this.store.getState().isConnected) {
        serverTime.refine(event.serverTime);
      } else {
        // The handshake takes two round trips: TCP's and the upgrade's.
        serverTime.synchronize(event.serverTime, (openedAt - createdAt) / 2);
        this.store.setState({ isConnected: true });
        onOpen();
      }
      onEvent(event);
    };

    socket.onclose = ({ code }) => {
      if (socket !== this.socket) return;
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        this.stop();
        onUnauthorized();
      } else {
        this.scheduleReconnect();
      }
    };
  }

  private disconnect(): void {
    const { socket } = this;
    this.socket = null;
    socket?.close();
    clearTimeout(this.timer);
    this.store.setState({ isConnected: false });
  }

  private restartIdleTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.timer = setTimeout(() => this.connect(), getBackoffDelayMs(this.retryCount));
    this.retryCount += 1;
  }
}
