import type { SocketEvent } from '../lib/api/types';

type WithoutServerTime<Event> = Event extends unknown ? Omit<Event, 'serverTime'> : never;

/** The client's side is the part of `WebSocket` that the app uses. A test plays the server. */
export class FakeWebSocket {
  readonly url: string;
  readonly protocols: string[];
  state: 'connecting' | 'open' | 'closed' = 'connecting';
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  private readonly server: FakeSocketServer;

  constructor(server: FakeSocketServer, url: string, protocols: string[]) {
    this.server = server;
    this.url = url;
    this.protocols = protocols;
  }

  /** The client's `close`. As on Android, it does nothing during the handshake. */
  close(): void {
    if (this.state === 'open') this.disconnect(1000);
  }

  /** Completes the handshake and sends nothing. */
  accept(): void {
    this.state = 'open';
    this.onopen?.();
  }

  /** Completes the handshake and sends the first heartbeat, as the real server does. */
  open(): void {
    this.accept();
    this.emit({ type: 'heartbeat', data: null });
  }

  emit(event: WithoutServerTime<SocketEvent>): void {
    if (this.state !== 'open') return;
    const serverTime = new Date(Date.now() + this.server.clockOffsetMs).toISOString();
    this.onmessage?.({ data: JSON.stringify({ ...event, serverTime }) });
  }

  /** Closes from the server's side. The default code is that of a failed connection. */
  disconnect(code = 1006): void {
    this.state = 'closed';
    this.onclose?.({ code });
  }
}

/** Sends nothing by itself, so a test goes silent by advancing the timers without an `emit`. */
export class FakeSocketServer {
  /** Every socket that the app has created, oldest first. */
  readonly sockets: FakeWebSocket[] = [];
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;

  get lastSocket(): FakeWebSocket {
    const socket = this.sockets.at(-1);
    if (!socket) throw new Error('The app has not created a WebSocket.');
    return socket;
  }
}

/** Replaces the global `WebSocket`. Each call starts with no sockets. */
export function installFakeWebSocket(): FakeSocketServer {
  const server = new FakeSocketServer();

  class ConnectedFakeWebSocket extends FakeWebSocket {
    constructor(url: string, protocols: string[]) {
      super(server, url, protocols);
      server.sockets.push(this);
    }
  }

  Object.assign(globalThis, { WebSocket: ConnectedFakeWebSocket });
  return server;
}
