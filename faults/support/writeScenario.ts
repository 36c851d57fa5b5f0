import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { TestContext } from 'node:test';

import pMap from 'p-map';
import pRetry from 'p-retry';

import { firstInstance, mysql, redis, relay, secondInstance, startCluster } from './cluster.ts';
import { LoadBalancer } from './LoadBalancer.ts';
import { createMembers, registerDevice, type Member } from './members.ts';
import { createClub, type Platform } from './Platform.ts';
import { listenOnLoopback } from './ports.ts';
import type { Service } from './Service.ts';
import { seed, size } from './settings.ts';
import { waitUntil } from './waiting.ts';
import {
  generateDropPattern,
  generateRounds,
  POLL_OPTIONS,
  type FaultKind,
  type Target,
} from './writePlan.ts';
import { WritingClient } from './WritingClient.ts';

/** The platform repeats a write until it is acknowledged. */
function retryWrite<Result>(write: () => Promise<Result>): Promise<Result> {
  return pRetry(write, { retries: 600, minTimeout: 200, factor: 1 });
}

async function createTarget(platform: Platform): Promise<Target> {
  const target = { tournamentId: randomUUID(), pollId: randomUUID() };
  await platform.putTournament(target.tournamentId);
  const poll = { id: target.pollId, question: 'Hvilken dag?', options: POLL_OPTIONS };
  await platform.putNewsPost(randomUUID(), { poll });
  return target;
}

async function startClients(t: TestContext, members: Member[]) {
  const balancer = new LoadBalancer(
    [firstInstance.port, secondInstance.port],
    await generateDropPattern(),
  );
  const apiUrl = await listenOnLoopback(balancer.server);
  const clients = members.map((member) => new WritingClient(apiUrl, member));
  t.after(() => {
    for (const client of clients) client.stop();
    balancer.server.close();
    relay.dropHeldRequests();
  });
  await Promise.all(clients.map((client) => client.start()));
  return { clients, balancer };
}

function countPendingWrites(clients: WritingClient[]): number {
  return clients.reduce((sum, client) => sum + client.pendingWriteCount, 0);
}

function selectService(faultKind: FaultKind, roundIndex: number): Service {
  const instance = roundIndex % 2 === 0 ? firstInstance : secondInstance;
  return { instance, mysql, redis }[faultKind].service;
}

/** Runs every round of writes and faults, and returns what the servers have acknowledged. */
export async function runWriteScenario(t: TestContext) {
  const platform = await createClub(firstInstance.url);
  const tournament = await platform.startTournament();
  const targets = await pMap(Array(size.writesPerClientAndFault), () => createTarget(platform));
  const members = await createMembers(platform.clubId, size.writingClientCount);
  await pMap(members, registerDevice, { concurrency: 10 });
  const { clients, balancer } = await startClients(t, members);
  const rounds = await generateRounds(platform.clubId, members, targets);
  const writesPerRound = members.length * targets.length;

  const postIds: string[] = [];
  async function publishPost() {
    const id = randomUUID();
    await retryWrite(() => platform.putNewsPost(id));
    postIds.push(id);
  }

  let clock = await platform.updateClock(tournament);
  for (const [roundIndex, { faultKind, faultPercentage, batches }] of rounds.entries()) {
    relay.holdRequests();
    await publishPost();
    await waitUntil('a push is in progress', () => relay.isHoldingRequest);

    await Promise.all(clients.map((client, index) => client.enqueueWrites(batches[index] ?? [])));
    await waitUntil(`${faultPercentage}% of round ${roundIndex} is acknowledged`, () => {
      return countPendingWrites(clients) <= writesPerRound * (1 - faultPercentage / 100);
    });

    const service = selectService(faultKind, roundIndex);
    t.diagnostic(`Killed ${service.name} with ${countPendingWrites(clients)} writes pending.`);
    await service.stop('SIGKILL');
    relay.dropHeldRequests();
    [clock] = await Promise.all([
      retryWrite(() => platform.updateClock(tournament)),
      publishPost(),
      startCluster(),
    ]);
    await waitUntil(`round ${roundIndex} is sent`, () => countPendingWrites(clients) === 0);
  }

  assert.ok(balancer.droppedResponseCount > 0, 'The load balancer dropped no response.');
  const writeCount = rounds.length * writesPerRound;
  t.diagnostic(
    `Seed ${seed}: ${writeCount} writes, ${balancer.droppedResponseCount} dropped responses, ` +
      `${postIds.length * members.length} pushes due.`,
  );
  return { clubId: platform.clubId, clients, writeCount, postIds, clock };
}
