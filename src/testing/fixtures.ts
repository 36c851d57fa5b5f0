import type { CashNight, Club, Me, Membership, Profile, Tournament } from '../lib/api/types';
import { getEveningTime, standardLevels } from './clockFixtures';

/** The time at which every screen test starts: Tuesday 12 January 2027, 20:47 in Oslo. */
export const NOW = getEveningTime('20:47:00');

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'profile-1',
    displayName: 'Ingrid Solberg',
    nickname: 'Nordlys',
    birthDate: '1991-03-14',
    playerCode: 'K7M2Q9XW4TRB',
    createdAt: '2026-08-01T10:00:00.000Z',
    ...overrides,
  };
}

export function buildClub(overrides: Partial<Club> = {}): Club {
  return {
    id: 'oslo',
    name: 'Oslo Pokerklubb',
    city: 'Oslo',
    lat: 59.91,
    lng: 10.75,
    listedOnMap: true,
    publishesRankings: true,
    brandColor: null,
    logoUrl: null,
    address: null,
    ...overrides,
  };
}

export const bergenClub = buildClub({
  id: 'bergen',
  name: 'Bergen Kortklubb',
  city: 'Bergen',
  lat: 60.39,
  lng: 5.32,
});

/** The IDs follow the club's: `membership-oslo` and `thread-oslo` by default. */
export function buildMembership({
  club = buildClub(),
  ...overrides
}: Partial<Membership> = {}): Membership {
  return {
    id: `membership-${club.id}`,
    profileId: 'profile-1',
    clubId: club.id,
    status: 'active',
    messagesMuted: false,
    joinedAt: '2026-08-01T10:00:00.000Z',
    threadId: `thread-${club.id}`,
    club,
    ...overrides,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    profile: buildProfile(),
    memberships: [buildMembership()],
    applications: [],
    notificationPreferences: { schedule: true, live: true, news: true, messages: true },
    ...overrides,
  };
}

export function buildTournament(overrides: Partial<Tournament> = {}): Tournament {
  return {
    id: 'tournament-1',
    clubId: 'oslo',
    title: 'Friday Freezeout',
    startsAt: '2027-01-15T18:00:00.000Z',
    structureName: 'Standard 20 min',
    status: 'scheduled',
    description: null,
    startingStack: null,
    lateRegistrationEndIndex: null,
    anteType: 'bigBlind',
    attendeeCount: 24,
    isAttending: false,
    levels: standardLevels,
    clock: null,
    ...overrides,
  };
}

export function buildCashNight(overrides: Partial<CashNight> = {}): CashNight {
  return {
    id: 'cash-night-1',
    clubId: 'oslo',
    startsAt: '2027-01-15T18:00:00.000Z',
    endsAt: null,
    games: ["No-Limit Hold'em", 'Omaha'],
    status: 'planned',
    description: null,
    attendeeCount: 9,
    isAttending: false,
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor, totalCount: items.length };
}
