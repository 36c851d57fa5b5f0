import { subWeeks } from 'date-fns';

import type { Member } from './accounts.ts';
import { readBody } from './apiClient.ts';
import type { AppDriver } from './AppDriver.ts';
import { openMe } from './memberships.ts';
import { createTournament, platformApi, withId, type Club } from './platform.ts';

interface Placement {
  title: string;
  position: number;
  fieldSize: number;
  points?: number;
}

/** Publishes `rowCount` rows that are 10.5 points apart. All but the member's are guests. */
export function publishRankings(
  member: Member,
  { rank, rowCount, season = '2026/27' }: { rank: number; rowCount: number; season?: string },
) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    profileId: index + 1 === rank ? member.profile.id : null,
    rank: index + 1,
    points: (rowCount - index) * 10.5,
  }));
  const request = { ...withId(member.membership.clubId), body: { season, rows } };
  return readBody(platformApi.PUT('/clubs/{id}/rankings', request));
}

/** Publishes a finished tournament for each placement, a week apart and newest first. */
export async function publishPlacements(club: Club, member: Member, placements: Placement[]) {
  for (const [index, { title, fieldSize, ...row }] of placements.entries()) {
    const startsAt = subWeeks(new Date(), index + 1).toISOString();
    const tournament = await createTournament(club, { title, startsAt, status: 'finished' });
    const body = { fieldSize, rows: [{ profileId: member.profile.id, ...row }] };
    await platformApi.PUT('/tournaments/{id}/results', { ...withId(tournament.id), body });
  }
}

export async function openFromMe(app: AppDriver, rowTitle: string) {
  await openMe(app);
  await app.page.getByRole('button', { name: rowTitle, exact: true }).click();
  await app.page.getByRole('heading', { name: rowTitle, exact: true }).waitFor();
}

export function openResults(app: AppDriver) {
  return openFromMe(app, app.t('results.title'));
}
