import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import type { Member } from './members.ts';

/** Completes the WebSocket handshake, and returns the connection, which nothing reads. */
export async function openStalledSocket(apiUrl: string, member: Member): Promise<Socket> {
  const request = get(`${apiUrl}/live`, {
    agent: false,
    headers: {
      Connection: 'Upgrade',
      Upgrade: 'websocket',
      'Sec-WebSocket-Version': '13',
      'Sec-WebSocket-Key': randomBytes(16).toString('base64'),
      'Sec-WebSocket-Protocol': `klover.v1, bearer.${member.token}`,
    },
  });
  const [, socket] = (await once(request, 'upgrade')) as [IncomingMessage, Socket];
  // The server may reset the connection of a client that it has given up on.
  return socket.on('error', () => undefined);
}

/** Reads a connection that the server has closed. Returns how many bytes were buffered for it. */
export async function drainSocket(socket: Socket): Promise<number> {
  if (!socket.closed) await new Promise((resolve) => socket.resume().once('close', resolve));
  return socket.bytesRead;
}
