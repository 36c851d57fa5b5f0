import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach } from 'node:test';

import { buildServer, startInstance } from './instances.ts';
import { listenOnLoopback } from './ports.ts';
import { PushRelay } from './PushRelay.ts';
import { startMysql, startRedis } from './storage.ts';

// All tests share these servers and run one at a time, each in a club of its own.

export const runDirectory = mkdtempSync(path.join(tmpdir(), 'klover-faults-'));
process.on('exit', () => rmSync(runDirectory, { recursive: true, force: true, maxRetries: 5 }));
// A signal's default action would skip the exit listeners, which kill the servers.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));

export const [mysql, redis] = await Promise.all([
  startMysql(runDirectory),
  startRedis(runDirectory),
  buildServer(),
]);
export const relay = new PushRelay();

export const databaseName = 'klover';
export const instanceSettings = {
  DATABASE_URL: await mysql.createDatabase(databaseName),
  REDIS_URL: redis.url,
  PUSH_RELAY_URL: await listenOnLoopback(relay.server),
  FILES_DIRECTORY: path.join(runDirectory, 'files'),
};
export const firstInstance = await startInstance('first-instance', instanceSettings);
export const secondInstance = await startInstance('second-instance', instanceSettings);

/** Starts each server that has been stopped, and resolves when all are ready. */
export async function startCluster(): Promise<void> {
  for (const { service } of [mysql, redis, firstInstance, secondInstance]) await service.start();
}

beforeEach(startCluster);
