import { randomBytes, randomUUID } from 'node:crypto';

import { addDays, setHours, startOfHour, subSeconds } from 'date-fns';

import { apiUrl } from './addresses.ts';
import { createApiClient, readBody } from './apiClient.ts';
import type { components, paths } from './platform.gen.ts';

type Schemas = components['schemas'];
export type Club = Schemas['Club'];
export type Tournament = Schemas['Tournament'];

/** For the operations that have no function here. */
export const platformApi = createApiClient<paths>(`${apiUrl}/platform`, 'dev-platform-key');

/** Every level lasts 600 s. Index 2 is the break. */
export const defaultLevels: Schemas['LevelInput'][] = [
  { kind: 'level', durationSec: 600, smallBlind: 100, bigBlind: 200 },
  { kind: 'level', durationSec: 600, smallBlind: 200, bigBlind: 400, ante: 400 },
  { kind: 'break', durationSec: 600 },
  { kind: 'level', durationSec: 600, smallBlind: 300, bigBlind: 600, ante: 600 },
  { kind: 'level', durationSec: 600, smallBlind: 500, bigBlind: 1000, ante: 1000 },
];

/** Returns 19:00 on the day that is `dayOffset` days from today. */
export function getEveningTimestamp(dayOffset: number): string {
  return setHours(startOfHour(addDays(new Date(), dayOffset)), 19).toISOString();
}

export function withId(id: string = randomUUID()) {
  return { params: { path: { id } } };
}

/** The club is not listed by default, so that it stays off other tests' maps. */
export function createClub(overrides: Partial<Schemas['ClubInput']> = {}) {
  const body = {
    name: 'Hamar Pokerklubb',
    city: 'Hamar',
    lat: 60.79,
    lng: 11.07,
    listedOnMap: false,
    publishesRankings: true,
    inviteCode: randomBytes(4).toString('hex').toUpperCase(),
    ...overrides,
  };
  return readBody(platformApi.PUT('/clubs/{id}', { ...withId(), body }));
}

export function updateClub(club: Club, changes: Partial<Schemas['ClubInput']>) {
  const body = { ...club, ...changes };
  return readBody(platformApi.PUT('/clubs/{id}', { ...withId(club.id), body }));
}

export function createTournament(club: Club, overrides: Partial<Schemas['TournamentInput']> = {}) {
  const body: Schemas['TournamentInput'] = {
    clubId: club.id,
    title: 'Club Freezeout',
    startsAt: getEveningTimestamp(2),
    structureName: 'Turbo 10 min',
    status: 'scheduled',
    levels: defaultLevels,
    ...overrides,
  };
  return readBody(platformApi.PUT('/tournaments/{id}', { ...withId(), body }));
}

/** Publishes a clock whose current level started `elapsedSec` ago. */
export function setClock(
  tournament: Tournament,
  { elapsedSec = 0, ...overrides }: Partial<Schemas['ClockInput']> & { elapsedSec?: number } = {},
) {
  const now = new Date();
  const body = {
    currentLevelIndex: 0,
    levelStartedAt: subSeconds(now, elapsedSec).toISOString(),
    updatedAt: now.toISOString(),
    ...overrides,
  };
  return readBody(platformApi.PUT('/tournaments/{id}/clock', { ...withId(tournament.id), body }));
}

export function createCashNight(club: Club, overrides: Partial<Schemas['CashNightInput']> = {}) {
  const body: Schemas['CashNightInput'] = {
    clubId: club.id,
    startsAt: getEveningTimestamp(3),
    games: ["No-Limit Hold'em", 'Pot-Limit Omaha'],
    status: 'planned',
    ...overrides,
  };
  return readBody(platformApi.PUT('/cash-nights/{id}', { ...withId(), body }));
}

export function createNewsPost(club: Club, overrides: Partial<Schemas['NewsPostInput']> = {}) {
  const body = {
    clubId: club.id,
    title: 'New tables have arrived',
    body: 'We set them up on Thursday.',
    publishedAt: new Date().toISOString(),
    ...overrides,
  };
  return readBody(platformApi.PUT('/news/{id}', { ...withId(), body }));
}

export function sendClubMessage(threadId: string, text: string) {
  const body = { id: randomUUID(), body: text };
  return readBody(platformApi.POST('/threads/{id}/messages', { ...withId(threadId), body }));
}

export function setMembershipStatus(
  membershipId: string,
  status: Schemas['MembershipUpdate']['status'],
) {
  const body = { status };
  return readBody(platformApi.PATCH('/memberships/{id}', { ...withId(membershipId), body }));
}
