import { connect, createServer, type Socket } from 'node:net';

import { HOST } from './ports.ts';

/** Passes each TCP connection to the next port in turn, and drops some successful responses. */
export class LoadBalancer {
  readonly server = createServer({ noDelay: true }, (client) => this.forwardConnection(client));
  droppedResponseCount = 0;

  private readonly ports;
  private readonly dropPattern;
  private connectionCount = 0;
  private responseCount = 0;

  /** `dropPattern` repeats, and has true for each response to drop. */
  constructor(ports: [number, ...number[]], dropPattern: boolean[]) {
    this.ports = ports;
    this.dropPattern = dropPattern;
  }

  private forwardConnection(client: Socket): void {
    const port = this.ports[this.connectionCount++ % this.ports.length] ?? this.ports[0];
    const upstream = connect({ host: HOST, port, noDelay: true });

    client.pipe(upstream);
    upstream.on('data', (chunk: Buffer) => {
      if (this.shouldDrop(chunk)) {
        this.droppedResponseCount += 1;
        client.destroy();
      } else {
        client.write(chunk);
      }
    });
    // An error is followed by 'close'.
    client.on('error', () => undefined).on('close', () => upstream.destroy());
    upstream.on('error', () => undefined).on('close', () => client.end());
  }

  /** A 200 means that the server has committed the write, so the client's retry is a repeat. */
  private shouldDrop(chunk: Buffer): boolean {
    if (!chunk.toString('latin1', 0, 16).startsWith('HTTP/1.1 200')) return false;
    return this.dropPattern[this.responseCount++ % this.dropPattern.length] === true;
  }
}
