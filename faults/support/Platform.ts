import { randomBytes, randomUUID } from 'node:crypto';

import { createApiClient, readBody } from '../../e2e/support/apiClient.ts';
import type { components, paths } from '../../e2e/support/platform.gen.ts';
import { defaultLevels, getEveningTimestamp, withId } from '../../e2e/support/platform.ts';
import { platformApiKey } from './instances.ts';

type Schemas = components['schemas'];
type Tournament = Schemas['Tournament'];

/** The club platform's side of one club. */
export class Platform {
  readonly api;
  readonly clubId = randomUUID();

  constructor(apiUrl: string) {
    this.api = createApiClient<paths>(`${apiUrl}/platform`, platformApiKey);
  }

  putClub() {
    const body = {
      name: 'Ålesund Pokerklubb',
      city: 'Ålesund',
      lat: 62.47,
      lng: 6.15,
      listedOnMap: false,
      publishesRankings: true,
      inviteCode: randomBytes(4).toString('hex'),
    };
    return readBody(this.api.PUT('/clubs/{id}', { ...withId(this.clubId), body }));
  }

  putTournament(id: string, overrides: Partial<Schemas['TournamentInput']> = {}) {
    const body: Schemas['TournamentInput'] = {
      clubId: this.clubId,
      title: 'Club Freezeout',
      startsAt: getEveningTimestamp(2),
      structureName: 'Turbo',
      status: 'scheduled',
      levels: defaultLevels,
      ...overrides,
    };
    return readBody(this.api.PUT('/tournaments/{id}', { ...withId(id), body }));
  }

  /** Returns a running tournament, with a clock. */
  async startTournament(): Promise<Tournament> {
    const tournament = await this.putTournament(randomUUID(), { status: 'running' });
    await this.updateClock(tournament);
    return tournament;
  }

  updateClock({ id }: Tournament) {
    const now = new Date().toISOString();
    const body = { currentLevelIndex: 0, levelStartedAt: now, updatedAt: now };
    return readBody(this.api.PUT('/tournaments/{id}/clock', { ...withId(id), body }));
  }

  putNewsPost(id: string, overrides: Partial<Schemas['NewsPostInput']> = {}) {
    const body = {
      clubId: this.clubId,
      title: 'Nye bord på lørdag',
      body: 'Velkommen!',
      publishedAt: new Date().toISOString(),
      ...overrides,
    };
    return readBody(this.api.PUT('/news/{id}', { ...withId(id), body }));
  }
}

export async function createClub(apiUrl: string): Promise<Platform> {
  const platform = new Platform(apiUrl);
  await platform.putClub();
  return platform;
}
