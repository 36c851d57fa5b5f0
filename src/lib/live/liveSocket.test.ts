import { buildClock } from '../../testing/clockFixtures';
import { type FakeSocketServer, installFakeWebSocket } from '../../testing/fakeWebSocket';
import { createMemoryStorage } from '../../testing/memoryStorage';
import { LiveSocket } from './liveSocket';
import { ServerTime } from './serverTime';

const onEvent = jest.fn();
const onOpen = jest.fn();
const onUnauthorized = jest.fn();
let server: FakeSocketServer;
let serverTime: ServerTime;
let liveSocket: LiveSocket;

function isConnected(): boolean {
  return liveSocket.store.getState().isConnected;
}

/** Drops the connection and returns the delay until the next socket is created. */
function measureReconnectDelayMs(): number {
  server.lastSocket.disconnect();
  const droppedAt = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

function dropAfterAccepting(count: number): number[] {
  return Array.from({ length: count }, () => {
    server.lastSocket.open();
    return measureReconnectDelayMs();
  });
}

function emitHeartbeats(count: number): void {
  for (let index = 0; index < count; index += 1) {
    jest.advanceTimersByTime(10_000);
    server.lastSocket.emit({ type: 'heartbeat', data: null });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server = installFakeWebSocket();
  serverTime = new ServerTime(createMemoryStorage());
  liveSocket = new LiveSocket({
    apiUrl: 'https://klover.test',
    getToken: () => 'session-token',
    serverTime,
    onEvent,
    onOpen,
    onUnauthorized,
  });
  liveSocket.start();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('connecting', () => {
  it('sends the token as a subprotocol, never in the URL', () => {
    expect(server.lastSocket).toMatchObject({
      url: 'wss://klover.test/live',
      protocols: ['klover.v1', 'bearer.session-token'],
    });
  });

  it('is not connected until an event arrives', () => {
    server.lastSocket.accept();

    expect(isConnected()).toBe(false);
  });

  it('delivers events', () => {
    const event = { type: 'clock', data: buildClock(0, 0) } as const;
    server.lastSocket.open();

    server.lastSocket.emit(event);

    expect(onEvent).toHaveBeenLastCalledWith(expect.objectContaining(event));
  });

  it('reports each connection once', () => {
    dropAfterAccepting(1);
    server.lastSocket.open();
    emitHeartbeats(2);

    expect(onOpen).toHaveBeenCalledTimes(2);
  });

  it('refreshes the server time on each connection', () => {
    dropAfterAccepting(1);
    server.clockOffsetMs = -4000;

    server.lastSocket.open();

    expect(serverTime.now()).toBe(Date.now() - 4000);
  });

  it('ignores a second start', () => {
    liveSocket.start();

    expect(server.sockets).toHaveLength(1);
  });
});

describe('idle timeout', () => {
  it('counts 25 s without an event as a drop', () => {
    server.lastSocket.open();

    jest.advanceTimersByTime(25_000);

    expect(isConnected()).toBe(false);
    expect(server.lastSocket.state).toBe('closed');
  });

  it('stays connected on heartbeats alone', () => {
    server.lastSocket.open();

    emitHeartbeats(10);

    expect(isConnected()).toBe(true);
    expect(server.sockets).toHaveLength(1);
  });

  it('retries a handshake that never completes', () => {
    jest.advanceTimersByTime(26_000);

    expect(server.sockets).toHaveLength(2);
  });
});

describe('backoff', () => {
  it('doubles up to 30 s while the server accepts and closes at once', () => {
    expect(dropAfterAccepting(7)).toEqual([1, 2, 4, 8, 16, 30, 30].map((sec) => sec * 1000));
  });

  it('creates one socket for each drop', () => {
    dropAfterAccepting(7);

    expect(server.sockets.filter(({ state }) => state !== 'closed')).toEqual([server.sockets[7]]);
  });

  it('resets after a stable connection', () => {
    dropAfterAccepting(4);
    server.lastSocket.open();
    emitHeartbeats(2);

    expect(measureReconnectDelayMs()).toBe(1000);
  });

  it('applies jitter', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    expect(measureReconnectDelayMs()).toBe(750);
  });
});

describe('reconnectNow', () => {
  it('replaces the backoff with one immediate attempt', () => {
    server.lastSocket.disconnect();

    liveSocket.reconnectNow();
    expect(server.sockets).toHaveLength(2);

    jest.advanceTimersByTime(5000);
    expect(server.sockets).toHaveLength(2);
  });

  it('keeps a working connection', () => {
    server.lastSocket.open();

    liveSocket.reconnectNow();

    expect(server.sockets).toHaveLength(1);
  });

  it('closes a superseded socket that opens late', () => {
    const supersededSocket = server.lastSocket;
    liveSocket.reconnectNow();

    supersededSocket.open();

    expect(supersededSocket.state).toBe('closed');
    expect(onEvent).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  it('closes the socket and never reconnects', () => {
    server.lastSocket.open();

    liveSocket.stop();
    liveSocket.reconnectNow();
    jest.advanceTimersByTime(60_000);

    expect(server.sockets.map(({ state }) => state)).toEqual(['closed']);
  });

  it('connects again on the next start', () => {
    liveSocket.stop();

    liveSocket.start();
    server.lastSocket.open();

    expect(isConnected()).toBe(true);
  });

  it('reports close code 4401 and does not retry', () => {
    server.lastSocket.accept();

    server.lastSocket.disconnect(4401);
    jest.advanceTimersByTime(60_000);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
    expect(server.sockets).toHaveLength(1);
  });
});
