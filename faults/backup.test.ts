import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { repositoryRoot, runCommand, type Environment } from '../scripts/lib/commands.ts';
import {
  databaseName,
  firstInstance,
  instanceSettings,
  mysql,
  runDirectory,
} from './support/cluster.ts';
import { platformApiKey, startInstance } from './support/instances.ts';
import { createMember, createMemberApi, type Member } from './support/members.ts';
import { createClub } from './support/Platform.ts';
import { HOST } from './support/ports.ts';
import { connectSockets } from './support/SocketClient.ts';
import { mysqlAccount } from './support/storage.ts';
import { waitUntil } from './support/waiting.ts';

/** Runs the shell block of docs/deployment.md that follows the paragraph starting with `label`. */
async function runDocumentedCommands(label: string, cwd: string, env: Environment) {
  const guide = await readFile(path.join(repositoryRoot, 'docs/deployment.md'), 'utf8');
  const commands = new RegExp(`^${label}.*\n\n\`\`\`sh\n([^\`]+)\`\`\``, 'm').exec(guide)?.[1];
  assert.ok(commands, `docs/deployment.md has no shell block after "${label}".`);
  await runCommand('bash', ['-e', '-c', commands], { cwd, env });
}

/** Backs up the running cluster, and starts an instance on the restored copy. */
async function startRestoredInstance() {
  const directory = await mkdtemp(path.join(runDirectory, 'backup-'));
  const options = Object.entries({ host: HOST, port: mysql.port, ...mysqlAccount });
  const optionLines = ['[client]', ...options.map(([name, value]) => `${name} = ${value}`)];
  await writeFile(path.join(directory, 'klover.cnf'), optionLines.join('\n'));
  await runDocumentedCommands('Back up', directory, {
    DATABASE_NAME: databaseName,
    FILES_DIRECTORY: instanceSettings.FILES_DIRECTORY,
  });

  const target = { DATABASE_NAME: 'restored', FILES_DIRECTORY: path.join(directory, 'files') };
  const DATABASE_URL = await mysql.createDatabase(target.DATABASE_NAME);
  await runDocumentedCommands('Restore', directory, target);
  return startInstance('restored-instance', { ...instanceSettings, ...target, DATABASE_URL });
}

async function uploadImage(clubId: string): Promise<string> {
  const fileId = randomUUID();
  const body = new FormData();
  const image = await readFile(path.join(repositoryRoot, 'assets/notification-icon.png'));
  body.append('file', new Blob([image], { type: 'image/png' }));
  const response = await fetch(`${firstInstance.url}/platform/clubs/${clubId}/files/${fileId}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${platformApiKey}` },
    body,
  });
  assert.equal(response.status, 200);
  return fileId;
}

async function downloadFile(apiUrl: string, { token }: Member, fileId: string) {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(`${apiUrl}/files/${fileId}`, { headers });
  assert.equal(response.status, 200);
  return response.bytes();
}

void test('a backup taken as documented restores into a working server', async (t) => {
  const platform = await createClub(firstInstance.url);
  const member = await createMember(platform.clubId);
  const api = createMemberApi(member);
  const clock = await platform.updateClock(await platform.startTournament());
  const fileId = await uploadImage(platform.clubId);
  await platform.putNewsPost(randomUUID(), { imageFileId: fileId });
  const thread = { id: member.threadId };
  const body = { id: randomUUID(), body: 'Blåbærsyltetøy på bordet 🃏' };
  const message = await api.post('/threads/{id}/messages', { ...thread, body });

  const restored = await startRestoredInstance();
  t.after(() => restored.service.stop('SIGKILL'));
  const restoredApi = createMemberApi(member, restored);

  await t.test('the session opens the same profile', async () => {
    assert.deepEqual(await restoredApi.get('/me'), await api.get('/me'));
  });

  await t.test('an image has the same bytes', async () => {
    assert.deepEqual(
      await downloadFile(restored.url, member, fileId),
      await downloadFile(firstInstance.url, member, fileId),
    );
  });

  await t.test('a new message follows the restored one', async () => {
    const body = { id: randomUUID(), body: 'Etter gjenopprettingen' };
    const newMessage = await restoredApi.post('/threads/{id}/messages', { ...thread, body });

    const { items } = await restoredApi.get('/threads/{id}/messages', thread);
    assert.deepEqual(items, [newMessage, message]);
  });

  await t.test('a socket gets the running clock', async (t) => {
    const clients = await connectSockets(t, restored.url, [member]);

    await waitUntil('the socket has the clock', () =>
      clients.every((client) => client.hasClock(clock)),
    );
  });
});
