import assert from 'node:assert/strict';
import { test } from 'node:test';

import pMap from 'p-map';

import { firstInstance } from './support/cluster.ts';
import { createMembers } from './support/members.ts';
import { createClub } from './support/Platform.ts';
import { isShortRun, size } from './support/settings.ts';
import { connectSockets } from './support/SocketClient.ts';
import { drainSocket, openStalledSocket } from './support/stalledSockets.ts';
import { waitUntil } from './support/waiting.ts';

const MEBIBYTE = 2 ** 20;
const READER_COUNT = 10;
/** With the largest structure, this sends about 5 MiB to each socket. */
const UPDATE_COUNT = 80;
const MAX_MEMORY_GROWTH_BYTES = 100 * MEBIBYTE;
const MAX_BUFFERED_BYTES_PER_SOCKET = MEBIBYTE;
/** Waiting for a stalled socket would take the server's write timeout, 5 s. */
const MAX_DELIVERY_MS = 2000;

function buildLargestStructure(version: number) {
  const level = { kind: 'break', durationSec: 600 + version, note: 'x'.repeat(200) } as const;
  return Array.from({ length: 200 }, () => level);
}

void test(`${size.stalledClientCount} clients stop reading`, async (t) => {
  const { service, url, getMetric } = firstInstance;
  // Memory that an earlier test has left in the process would hide any growth.
  await service.stop('SIGTERM');
  await service.start();
  const platform = await createClub(url);
  const tournament = await platform.startTournament();
  const readers = await connectSockets(t, url, await createMembers(platform.clubId, READER_COUNT));
  const initialMemoryBytes = await getMetric('process_resident_memory_bytes');
  const stalledSockets = await pMap(
    await createMembers(platform.clubId, size.stalledClientCount),
    (member) => openStalledSocket(url, member),
    { concurrency: 50 },
  );
  t.after(() => stalledSockets.forEach((socket) => socket.destroy()));

  let peakMemoryBytes = 0;
  let slowestDeliveryMs = 0;
  await t.test('the other clients get every update on their first connection', async (t) => {
    for (let version = 0; version < UPDATE_COUNT; version += 1) {
      const levels = buildLargestStructure(version);
      await platform.putTournament(tournament.id, { status: 'running', levels });
      const startMs = performance.now();
      const clock = await platform.updateClock(tournament);
      await waitUntil('every reader has the clock', () =>
        readers.every((reader) => reader.hasClock(clock)),
      );
      slowestDeliveryMs = Math.max(slowestDeliveryMs, performance.now() - startMs);
      peakMemoryBytes = Math.max(peakMemoryBytes, await getMetric('process_resident_memory_bytes'));
    }

    t.diagnostic(`The slowest clock update took ${Math.round(slowestDeliveryMs)} ms.`);
    assert.ok(readers.every(({ connectionCount }) => connectionCount === 1));
    assert.ok(isShortRun || slowestDeliveryMs < MAX_DELIVERY_MS);
  });

  await t.test("the server's memory stays bounded", (t) => {
    const growthBytes = peakMemoryBytes - initialMemoryBytes;

    t.diagnostic(`Resident memory grew by ${Math.round(growthBytes / MEBIBYTE)} MiB.`);
    assert.ok(growthBytes < MAX_MEMORY_GROWTH_BYTES);
  });

  await t.test('the stalled clients are disconnected', async () => {
    await waitUntil('only the readers are connected', async () => {
      return (await getMetric('klover_sockets_open')) === READER_COUNT;
    });
  });

  await t.test("the kernel's buffers stay bounded", async (t) => {
    // What can still be read after this was held by the kernel, on either side.
    await service.stop('SIGKILL');
    const bufferedBytes = Math.max(...(await Promise.all(stalledSockets.map(drainSocket))));

    t.diagnostic(`At most ${Math.round(bufferedBytes / 1024)} KiB were buffered for one socket.`);
    assert.ok(bufferedBytes < MAX_BUFFERED_BYTES_PER_SOCKET);
  });
});
