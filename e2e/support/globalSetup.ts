import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import getPort from 'get-port';
import sirv from 'sirv';

import { cacheDirectory, repositoryRoot, runExpo, runGo } from '../../scripts/lib/commands.ts';
import {
  buildDevServer,
  databaseUrl,
  spawnDevServer,
  stopProcess,
  waitUntilReady,
} from '../../scripts/lib/devServer.ts';
import { requireServerPrerequisites } from '../../scripts/lib/prerequisites.ts';

const previewDirectory = path.join(cacheDirectory, 'preview');
const serverLogPath = path.join(repositoryRoot, 'test-results/server.log');

async function exportPreview() {
  await runExpo('dev/browser', ['export', '--no-minify', '--output-dir', previewDirectory]);
}

/** Starts the dev server on a new database. Returns a function that stops it and drops the data. */
async function startApi() {
  const testDatabaseUrl = new URL(databaseUrl);
  testDatabaseUrl.pathname = `klover_e2e_${randomBytes(6).toString('hex')}`;
  const env = {
    DATABASE_URL: testDatabaseUrl.href,
    HTTP_ADDRESS: `127.0.0.1:${await getPort()}`,
  };
  process.env.E2E_API_URL = `http://${env.HTTP_ADDRESS}`;

  mkdirSync(path.dirname(serverLogPath), { recursive: true });
  const logFile = openSync(serverLogPath, 'w');
  const server = spawnDevServer(env, ['ignore', logFile, logFile]);
  async function stopApi() {
    await stopProcess(server);
    await runGo(['run', './dev', '-reset'], env);
  }

  try {
    await waitUntilReady(server, process.env.E2E_API_URL);
  } catch (cause) {
    await stopApi();
    throw new Error(`The server did not start. See ${serverLogPath}.`, { cause });
  }
  return stopApi;
}

async function servePreview() {
  const port = await getPort();
  const server = createServer(sirv(previewDirectory, { single: true, dotfiles: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${port}`;
  server.unref();
}

/** The workers read the two addresses from the environment. */
export default async function setUpServers() {
  await requireServerPrerequisites();
  await Promise.all([buildDevServer(), exportPreview()]);
  await servePreview();
  return startApi();
}
