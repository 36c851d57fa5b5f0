import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { runGo } from './commands.ts';
import { databaseUrl, redisUrl } from './devServer.ts';

async function requireGo() {
  await runGo(['version']).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new Error('Go is not on PATH. Install Go 1.26 or later from https://go.dev/dl/.')
      : error;
  });
}

async function requireService(name: string, setting: string, url: string, defaultPort: number) {
  if (!URL.canParse(url)) throw new Error(`${setting} is not a URL.`);
  const { hostname, port } = new URL(url);
  const address = { host: hostname.replace(/^\[|\]$/g, ''), port: Number(port || defaultPort) };
  const socket = connect(address);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(5000) });
  } catch {
    throw new Error(
      `${name} is not reachable at ${hostname}:${address.port}. Start it, or set ${setting}.`,
    );
  } finally {
    socket.destroy();
  }
}

/** Throws an error whose one-line message names the first missing prerequisite. */
export async function requireServerPrerequisites(): Promise<void> {
  await requireGo();
  await requireService('MySQL', 'DATABASE_URL', databaseUrl, 3306);
  await requireService('Redis', 'REDIS_URL', redisUrl, 6379);
}

export async function requireFreePort(port: number, setting: string): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is not available. Free it, or set ${setting}.`);
  });
  await once(server.close(), 'close');
}
