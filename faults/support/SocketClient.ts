import type { TestContext } from 'node:test';

import pMap from 'p-map';

import type { ClockState, SocketEvent } from '../../src/lib/api/types.ts';
import { selectNewerClock } from '../../src/lib/live/clock.ts';
import { LiveSocket } from '../../src/lib/live/liveSocket.ts';
import { ServerTime } from '../../src/lib/live/serverTime.ts';
import { createMemoryStorage } from '../../src/testing/memoryStorage.ts';
import type { Member } from './members.ts';
import { waitUntil } from './waiting.ts';

const CONNECT_CONCURRENCY = 100;

interface Listeners {
  onOpen?: () => void;
  onEvent?: (event: SocketEvent) => void;
}

/** The app's socket client for one member, and what it has received. */
export class SocketClient {
  readonly socket;
  clock: ClockState | null = null;
  connectionCount = 0;
  isSignedOut = false;

  constructor(apiUrl: string, member: Member, { onOpen, onEvent }: Listeners = {}) {
    this.socket = new LiveSocket({
      apiUrl,
      getToken: () => member.token,
      serverTime: new ServerTime(createMemoryStorage()),
      onEvent: (event) => {
        if (event.type === 'clock') this.clock = selectNewerClock(this.clock, event.data);
        onEvent?.(event);
      },
      onOpen: () => {
        this.connectionCount += 1;
        onOpen?.();
      },
      onUnauthorized: () => (this.isSignedOut = true),
    });
  }

  get isConnected(): boolean {
    return this.socket.store.getState().isConnected;
  }

  hasClock(clock: ClockState): boolean {
    return this.clock?.updatedAt === clock.updatedAt;
  }

  async connect(): Promise<void> {
    this.socket.start();
    await waitUntil('the socket is connected', () => this.isConnected);
  }
}

/** Connects one socket for each member, and closes them after the test. */
export async function connectSockets(t: TestContext, apiUrl: string, members: Member[]) {
  const clients = members.map((member) => new SocketClient(apiUrl, member));
  t.after(() => clients.forEach((client) => client.socket.stop()));
  await pMap(clients, (client) => client.connect(), { concurrency: CONNECT_CONCURRENCY });
  return clients;
}
