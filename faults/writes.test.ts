import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Write } from '../src/lib/write-queue/types.ts';
import { relay } from './support/cluster.ts';
import { createMemberApi } from './support/members.ts';
import { waitUntil } from './support/waiting.ts';
import { runWriteScenario } from './support/writeScenario.ts';

const query = { limit: 200 };

function selectWrites<Kind extends Write['kind']>(writes: Write[], kind: Kind) {
  return writes.filter((write): write is Extract<Write, { kind: Kind }> => write.kind === kind);
}

void test('writes through killed instances, MySQL and Redis, and dropped responses', async (t) => {
  const { clubId, clients, writeCount, postIds, clock } = await runWriteScenario(t);

  await t.test('no member is signed out', () => {
    assert.equal(clients.filter((client) => client.isSignedOut).length, 0);
  });

  await t.test('every write is acknowledged once', () => {
    assert.deepEqual(
      clients.flatMap((client) => client.refusals),
      [],
    );
    assert.equal(clients.flatMap((client) => client.acknowledgedWrites).length, writeCount);
  });

  await t.test('every acknowledged message is stored once, in order', async () => {
    for (const { member, acknowledgedWrites } of clients) {
      const options = { id: member.threadId, query };
      const { items } = await createMemberApi(member).get('/threads/{id}/messages', options);

      assert.deepEqual(
        items.map(({ body }) => body).reverse(),
        selectWrites(acknowledgedWrites, 'message').map(({ body }) => body),
      );
    }
  });

  await t.test('the last acknowledged attendance is stored and counted', async () => {
    const states = clients.map(({ member, acknowledgedWrites }) => {
      const writes = selectWrites(acknowledgedWrites, 'attendance');
      const attendance = new Map(writes.map((write) => [write.eventId, write.isAttending]));
      return { member, attendance };
    });
    for (const { member, attendance } of states) {
      const options = { id: clubId, query };
      const { items } = await createMemberApi(member).get('/clubs/{id}/tournaments', options);

      for (const { id, isAttending, attendeeCount } of items) {
        assert.equal(isAttending, attendance.get(id) ?? false);
        assert.equal(attendeeCount, states.filter((state) => state.attendance.get(id)).length);
      }
    }
  });

  await t.test('the last acknowledged vote is stored', async () => {
    for (const { member, acknowledgedWrites } of clients) {
      const options = { id: clubId, query };
      const { items } = await createMemberApi(member).get('/clubs/{id}/news', options);

      const storedVotes = items.flatMap(({ poll }) =>
        poll && poll.myOptionIndex !== null ? [[poll.id, poll.myOptionIndex] as const] : [],
      );
      const votes = selectWrites(acknowledgedWrites, 'vote');
      assert.deepEqual(
        new Map(storedVotes),
        new Map(votes.map(({ pollId, optionIndex }) => [pollId, optionIndex])),
      );
    }
  });

  await t.test('every due push reaches the relay', async () => {
    await waitUntil('the relay has every post for every device', () =>
      clients.every(({ member }) => postIds.every((id) => relay.hasReceived(member.profileId, id))),
    );
  });

  await t.test('every client ends on the current clock', async () => {
    await waitUntil('every client is connected and has the last clock', () =>
      clients.every(({ live }) => live.isConnected && live.hasClock(clock)),
    );
  });
});
