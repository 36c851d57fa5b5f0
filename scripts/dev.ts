// Starts the dev server, the browser preview and the phone entry, and stops them together.
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

import getPort, { portNumbers } from 'get-port';

import { expoCliPath, expoEnvironment, repositoryRoot } from './lib/commands.ts';
import { buildDevServer, spawnDevServer, stopProcess, waitUntilReady } from './lib/devServer.ts';
import { requireFreePort, requireServerPrerequisites } from './lib/prerequisites.ts';

const httpAddress = process.env.HTTP_ADDRESS ?? ':8080';
const apiPort = Number(httpAddress.split(':').at(-1));
const children: ChildProcess[] = [];
let isStopping = false;

async function stopAll(exitCode: number) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(children.map(stopProcess));
  process.exit(exitCode);
}

function superviseProcess(child: ChildProcess) {
  children.push(child);
  return child.on('exit', (exitCode) => stopAll(exitCode ?? 0));
}

function spawnExpo(projectDirectory: string, port: number, stdio: StdioOptions) {
  return spawn(process.execPath, [expoCliPath, 'start', projectDirectory, '--port', `${port}`], {
    cwd: repositoryRoot,
    env: { ...process.env, ...expoEnvironment, EXPO_PUBLIC_DEV_API_PORT: `${apiPort}` },
    stdio,
  });
}

async function startAll() {
  await requireServerPrerequisites();
  await requireFreePort(apiPort, 'HTTP_ADDRESS');

  console.log('Building and starting the server...');
  await buildDevServer();
  const server = spawnDevServer({ HTTP_ADDRESS: httpAddress }, ['ignore', 'inherit', 'inherit']);
  await waitUntilReady(superviseProcess(server), `http://localhost:${apiPort}`);

  const metroPorts = [...portNumbers(apiPort + 1, apiPort + 100)];
  const phonePort = await getPort({ port: metroPorts });
  const browserPort = await getPort({ port: metroPorts });
  console.log(`
  Browser preview         http://localhost:${browserPort}/phone.html
  Club platform stand-in  http://localhost:${apiPort}/dev/
  Phone                   Scan the QR code below with Expo Go, on this computer's network,
                          or open exp://<this computer's address>:${phonePort}

  Ctrl-C stops everything.
`);
  superviseProcess(spawnExpo('dev/browser', browserPort, ['ignore', 'ignore', 'inherit']));
  // This one gets the terminal, for its QR code and its keyboard commands.
  superviseProcess(spawnExpo('dev/phone', phonePort, 'inherit'));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

await startAll().catch(async (error: Error) => {
  if (!isStopping) console.error(error.message);
  await stopAll(1);
});
