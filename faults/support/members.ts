import { randomBytes, randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { SignJWT } from 'jose';

import { createApiClient } from '../../src/lib/api/client.ts';
import { databaseName, firstInstance, mysql } from './cluster.ts';
import { sessionSecret } from './instances.ts';

export type Member = Awaited<ReturnType<typeof buildMember>>;

async function buildMember(expiresAt: Date) {
  const profileId = randomUUID();
  const sessionId = randomUUID();
  const token = await new SignJWT({ jti: sessionId, sub: profileId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(sessionSecret));
  return { profileId, sessionId, token, membershipId: randomUUID(), threadId: randomUUID() };
}

/** Inserts signed-in members of the club, since the production server signs in only with Google. */
export async function createMembers(clubId: string, count: number): Promise<Member[]> {
  const now = new Date();
  const expiresAt = addDays(now, 1);
  const members = await Promise.all(Array.from({ length: count }, () => buildMember(expiresAt)));

  function buildInsert(target: string, getRow: (member: Member) => unknown[]): [string, unknown[]] {
    return [`INSERT INTO ${target} VALUES ?`, [members.map(getRow)]];
  }

  await mysql.runStatements(
    [
      buildInsert('profiles (id, display_name, birth_date, player_code, created_at)', (member) => [
        member.profileId,
        'Åse Bjørnstad',
        '1990-05-17',
        randomBytes(6).toString('hex'),
        now,
      ]),
      buildInsert('notification_preferences (profile_id)', (member) => [member.profileId]),
      buildInsert('sessions (id, profile_id, created_at, expires_at)', (member) => [
        member.sessionId,
        member.profileId,
        now,
        expiresAt,
      ]),
      buildInsert('memberships (id, profile_id, club_id, joined_at)', (member) => [
        member.membershipId,
        member.profileId,
        clubId,
        now,
      ]),
      buildInsert('threads (id, membership_id, club_id, last_activity_at)', (member) => [
        member.threadId,
        member.membershipId,
        clubId,
        now,
      ]),
    ],
    databaseName,
  );
  return members;
}

export async function createMember(clubId: string): Promise<Member> {
  const [member] = await createMembers(clubId, 1);
  if (!member) throw new Error('createMembers returned no member.');
  return member;
}

/** Returns the app's API client, connected straight to `instance`. */
export function createMemberApi(member: Member, instance = firstInstance) {
  return createApiClient({ apiUrl: instance.url, getToken: () => member.token });
}

/** The device token is the profile's ID. */
export async function registerDevice(member: Member): Promise<void> {
  const body = { token: member.profileId, platform: 'android', locale: 'nb' } as const;
  await createMemberApi(member).post('/devices', { body });
}
