import * as fc from 'fast-check';

import type { Write } from '../../src/lib/write-queue/types.ts';
import type { Member } from './members.ts';
import { seed, size } from './settings.ts';

export const POLL_OPTIONS = ['Torsdag', 'Fredag', 'Lørdag'];

const DROP_PATTERN_LENGTH = 1000;
const DROPPED_RESPONSES_PER_PATTERN = 30;

export type FaultKind = 'instance' | 'mysql' | 'redis';

/** What one write may change. A batch uses each target once, so no write replaces another. */
export interface Target {
  tournamentId: string;
  pollId: string;
}

function buildWriteArbitrary(clubId: string, member: Member, target: Target) {
  return fc.oneof(
    fc.uuid({ version: 4 }).map((id): Write => {
      return { kind: 'message', threadId: member.threadId, id, body: `Melding ${id}` };
    }),
    fc.boolean().map((isAttending): Write => {
      const eventId = target.tournamentId;
      return { kind: 'attendance', clubId, eventType: 'tournament', eventId, isAttending };
    }),
    fc.nat(POLL_OPTIONS.length - 1).map((optionIndex): Write => {
      return { kind: 'vote', clubId, pollId: target.pollId, optionIndex };
    }),
  );
}

function buildShuffleArbitrary<Item>(items: Item[]) {
  return fc.shuffledSubarray(items, { minLength: items.length });
}

async function generateValue<Value>(arbitrary: fc.Arbitrary<Value>): Promise<Value> {
  const [value] = await fc.sample(fc.noBias(arbitrary), { seed, numRuns: 1 });
  return value as Value;
}

export function generateDropPattern(): Promise<boolean[]> {
  const pattern = Array.from(
    { length: DROP_PATTERN_LENGTH },
    (_, index) => index < DROPPED_RESPONSES_PER_PATTERN,
  );
  return generateValue(buildShuffleArbitrary(pattern));
}

/**
 * Returns one round for each fault. In a round every member enqueues a batch of writes, and the
 * fault starts when `faultPercentage` of them are acknowledged.
 */
export async function generateRounds(clubId: string, members: Member[], targets: Target[]) {
  const otherFaultKinds = [
    ...Array<FaultKind>(size.instanceKillCount).fill('instance'),
    ...Array<FaultKind>(size.mysqlRestartCount).fill('mysql'),
    ...Array<FaultKind>(size.redisRestartCount - 1).fill('redis'),
  ];
  // Losing Redis last loses the last clock event, and releases the jobs of the killed instances.
  const faultKinds: FaultKind[] = [
    ...(await generateValue(buildShuffleArbitrary(otherFaultKinds))),
    'redis',
  ];
  const batches = members.map((member) =>
    fc.tuple(...targets.map((target) => buildWriteArbitrary(clubId, member, target))),
  );
  const rounds = faultKinds.map((faultKind) =>
    fc.record({
      faultKind: fc.constant(faultKind),
      faultPercentage: fc.integer({ min: 10, max: 60 }),
      batches: fc.tuple(...batches),
    }),
  );
  return generateValue(fc.tuple(...rounds));
}
