import { createApiClient } from '../../src/lib/api/client.ts';
import { sendWrite } from '../../src/lib/api/sendWrite.ts';
import { Connectivity } from '../../src/lib/session/connectivity.ts';
import type { Write } from '../../src/lib/write-queue/types.ts';
import { WriteQueue } from '../../src/lib/write-queue/writeQueue.ts';
import { createMemoryStorage } from '../../src/testing/memoryStorage.ts';
import type { Member } from './members.ts';
import { SocketClient } from './SocketClient.ts';

/** The app's API client, write queue and socket for one member, wired as `MemberSession` does. */
export class WritingClient {
  readonly member;
  readonly live;
  readonly acknowledgedWrites: Write[] = [];
  readonly refusals: string[] = [];

  private readonly queue;
  private readonly connectivity;
  private hasUnauthorizedResponse = false;

  constructor(apiUrl: string, member: Member) {
    const api = createApiClient({
      apiUrl,
      getToken: () => member.token,
      onReachability: (isReachable) => this.connectivity.setServerReachable(isReachable),
      onError: (error) => (this.hasUnauthorizedResponse ||= error.status === 401),
    });
    this.member = member;
    this.connectivity = new Connectivity({
      probe: (): Promise<unknown> => api.get('/me'),
      onReconnect: () => {
        this.live.socket.reconnectNow();
        this.queue.flush();
      },
    });
    this.queue = new WriteQueue({
      storage: createMemoryStorage(),
      profileId: member.profileId,
      send: async (write) => {
        await sendWrite(api, write);
        this.acknowledgedWrites.push(write);
      },
      onRefused: (write, error) => this.refusals.push(`${write.kind}: ${error.message}`),
    });
    this.live = new SocketClient(apiUrl, member, {
      onOpen: () => {
        this.connectivity.setServerReachable(true);
        this.queue.flush();
      },
    });
  }

  get isSignedOut(): boolean {
    return this.hasUnauthorizedResponse || this.live.isSignedOut;
  }

  /** Is 0 after a sign-out, which pauses the queue for good. */
  get pendingWriteCount(): number {
    if (this.isSignedOut) return 0;
    return this.queue.store.getState().entries.filter(({ status }) => status === 'pending').length;
  }

  async start(): Promise<void> {
    await this.queue.load();
    await this.live.connect();
  }

  async enqueueWrites(writes: Write[]): Promise<void> {
    for (const write of writes) await this.queue.enqueue(write);
  }

  stop(): void {
    this.live.socket.stop();
    this.queue.stop();
    this.connectivity.stop();
  }
}
