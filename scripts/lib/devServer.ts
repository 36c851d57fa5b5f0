import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { cacheDirectory, runGo, serverDirectory, type Environment } from './commands.ts';

export const databaseUrl = process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/klover_dev';
export const redisUrl = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

const binaryPath = path.join(cacheDirectory, 'dev-server');
const readinessPollIntervalMs = 200;

/** The binary runs directly because `go run` does not forward signals to it. */
export async function buildDevServer(): Promise<void> {
  await runGo(['build', '-o', binaryPath, './dev']);
}

export function spawnDevServer(env: Environment, stdio: StdioOptions): ChildProcess {
  return spawn(binaryPath, { cwd: serverDirectory, env: { ...process.env, ...env }, stdio });
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves once the server has migrated and seeded its database. Rejects if it exits first. */
export async function waitUntilReady(server: ChildProcess, apiUrl: string): Promise<void> {
  while (isRunning(server)) {
    const response = await fetch(`${apiUrl}/healthz`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(readinessPollIntervalMs);
  }
  throw new Error('The server exited before it was ready.');
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}
