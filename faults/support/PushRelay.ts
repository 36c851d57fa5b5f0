import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

interface RelayRequest {
  notifications: { tokens: string[]; data: { body: { targetId: string | null } } }[];
}

/** A stand-in for gorush that records each notification. */
export class PushRelay {
  readonly server = createServer((request, response) => {
    // The body is cut off when its sender is killed.
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  private readonly receivedKeys = new Set<string>();
  private heldResponses: ServerResponse[] | null = null;

  get isHoldingRequest(): boolean {
    return Boolean(this.heldResponses?.length);
  }

  hasReceived(deviceToken: string, targetId: string): boolean {
    return this.receivedKeys.has(`${deviceToken} ${targetId}`);
  }

  /** Leaves requests unanswered and unrecorded, which keeps their jobs in progress. */
  holdRequests(): void {
    this.heldResponses ??= [];
  }

  /** Fails the held requests, and accepts later ones. */
  dropHeldRequests(): void {
    for (const response of this.heldResponses ?? []) response.destroy();
    this.heldResponses = null;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { notifications } = (await json(request)) as RelayRequest;
    if (this.heldResponses) {
      this.heldResponses.push(response);
      return;
    }
    for (const { tokens, data } of notifications) {
      for (const token of tokens) this.receivedKeys.add(`${token} ${data.body.targetId}`);
    }
    response.end(JSON.stringify({ logs: [] }));
  }
}
