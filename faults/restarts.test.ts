import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import type { RowDataPacket } from 'mysql2';

import { databaseName, firstInstance, mysql, secondInstance } from './support/cluster.ts';
import { createMember, createMemberApi, createMembers } from './support/members.ts';
import { createClub } from './support/Platform.ts';
import { acceptsConnections } from './support/ports.ts';
import { isShortRun, size } from './support/settings.ts';
import { connectSockets } from './support/SocketClient.ts';
import { waitUntil } from './support/waiting.ts';

const MAX_RECONNECT_SECONDS = 30;

void test(`${size.reconnectingClientCount} sockets are served again after a restart`, async (t) => {
  const platform = await createClub(secondInstance.url);
  const tournament = await platform.startTournament();
  const members = await createMembers(platform.clubId, size.reconnectingClientCount);
  const clients = await connectSockets(t, firstInstance.url, members);

  const startMs = performance.now();
  await firstInstance.service.stop('SIGTERM');
  const clock = await platform.updateClock(tournament);
  await firstInstance.service.start();

  await waitUntil('every client has the clock that it missed', () =>
    clients.every((client) => client.hasClock(clock)),
  );
  const seconds = (performance.now() - startMs) / 1000;
  t.diagnostic(`The last socket was served ${seconds.toFixed(1)} s after SIGTERM.`);
  assert.ok(isShortRun || seconds < MAX_RECONNECT_SECONDS);
});

void test('SIGTERM finishes a request in flight', async (t) => {
  const { clubId } = await createClub(firstInstance.url);
  const member = await createMember(clubId);
  const { threadId } = member;
  const api = createMemberApi(member);
  // The row lock keeps the request in its transaction until the shutdown has begun.
  const connection = await mysql.connectAsRoot(databaseName);
  t.after(() => connection.end());
  await connection.beginTransaction();
  await connection.query('SELECT id FROM threads WHERE id = ? FOR UPDATE', [threadId]);
  const body = { id: randomUUID(), body: 'Er det plass i kveld?' };
  const outcome = api.post('/threads/{id}/messages', { id: threadId, body }).then(
    (message) => message.id,
    (error: unknown) => error,
  );
  await waitUntil('the request waits for the row lock', async () => {
    const [[status]] = await connection.query<RowDataPacket[]>(
      "SHOW GLOBAL STATUS LIKE 'Innodb_row_lock_current_waits'",
    );
    return status?.Value !== '0';
  });

  const exitCode = firstInstance.service.stop('SIGTERM');
  await waitUntil('the listener is closed', async () => {
    return !(await acceptsConnections(firstInstance.port));
  });
  await connection.commit();

  assert.equal(await outcome, body.id);
  assert.equal(await exitCode, 0);
});
