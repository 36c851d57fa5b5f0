import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, type AddressInfo, type Server } from 'node:net';

import getPort from 'get-port';

export const HOST = '127.0.0.1';

/**
 * Returns a port for a process that restarts. It is below the ephemeral range, so that no outgoing
 * connection takes it while the process is down.
 */
export function findStablePort(): Promise<number> {
  return getPort({ host: HOST, port: Array.from({ length: 50 }, () => randomInt(18_900, 19_000)) });
}

/** Returns the URL at which `server` listens. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, HOST), 'listening');
  return `http://${HOST}:${(server.address() as AddressInfo).port}`;
}

export async function acceptsConnections(port: number): Promise<boolean> {
  const socket = connect(port, HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
