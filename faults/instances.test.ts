import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';

import { withId } from '../e2e/support/platform.ts';
import type { SocketEvent } from '../src/lib/api/types.ts';
import { firstInstance, secondInstance } from './support/cluster.ts';
import { createMember, createMemberApi } from './support/members.ts';
import { createClub } from './support/Platform.ts';
import { SocketClient } from './support/SocketClient.ts';
import { waitUntil } from './support/waiting.ts';

/** The platform uses the first instance, and the member's socket the second. */
async function connectAcrossInstances(t: TestContext) {
  const platform = await createClub(firstInstance.url);
  const member = await createMember(platform.clubId);
  const events: SocketEvent[] = [];
  const client = new SocketClient(secondInstance.url, member, {
    onEvent: (event) => events.push(event),
  });
  t.after(() => client.socket.stop());
  await client.connect();
  return { platform, member, client, events };
}

void test('a clock update reaches a socket on the other instance', async (t) => {
  const { platform, client } = await connectAcrossInstances(t);
  // A heartbeat resends only running clocks, so it cannot deliver this one.
  const tournament = await platform.putTournament(randomUUID());

  const clock = await platform.updateClock(tournament);

  await waitUntil('the socket has the clock', () => client.hasClock(clock));
});

void test('a suspension stops the club events on the other instance', async (t) => {
  const { platform, member, client, events } = await connectAcrossInstances(t);

  const body = { status: 'suspended' } as const;
  await platform.api.PATCH('/memberships/{id}', { ...withId(member.membershipId), body });
  await platform.startTournament();

  const eventCount = events.length;
  await waitUntil('the next heartbeat arrives', () =>
    events.slice(eventCount).some(({ type }) => type === 'heartbeat'),
  );
  assert.equal(client.clock, null);
  assert.deepEqual(
    events.filter(({ type }) => type !== 'heartbeat').map(({ data }) => data),
    [{ clubId: platform.clubId, resource: 'membership' }],
  );
});

void test('a sign-out closes the socket on the other instance before the next event', async (t) => {
  const { platform, member, client } = await connectAcrossInstances(t);

  await createMemberApi(member).post('/auth/sign-out');
  await platform.startTournament();

  await waitUntil('the socket is closed as unauthorized', () => client.isSignedOut);
  assert.equal(client.clock, null);
});
