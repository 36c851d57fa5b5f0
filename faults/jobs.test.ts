import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { firstInstance, relay, secondInstance } from './support/cluster.ts';
import { createMember, registerDevice } from './support/members.ts';
import { createClub } from './support/Platform.ts';
import { isShortRun } from './support/settings.ts';
import { waitUntil } from './support/waiting.ts';

/** asynq recovers the task of a dead worker within about 2 minutes, too long for the short run. */
const RECOVERY_TIMEOUT_MS = 200_000;

if (!isShortRun) {
  void test('the other instance sends the push that a killed instance was sending', async (t) => {
    const platform = await createClub(firstInstance.url);
    const member = await createMember(platform.clubId);
    await registerDevice(member);
    await secondInstance.service.stop('SIGTERM');
    relay.holdRequests();
    t.after(() => relay.dropHeldRequests());
    const post = await platform.putNewsPost(randomUUID());
    await waitUntil('the push is in progress', () => relay.isHoldingRequest);

    await firstInstance.service.stop('SIGKILL');
    relay.dropHeldRequests();
    await secondInstance.service.start();

    const hasPush = () => relay.hasReceived(member.profileId, post.id);
    await waitUntil('the relay has the push', hasPush, RECOVERY_TIMEOUT_MS);
  });
}
