import { createMember } from '../support/accounts.ts';
import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createTournament,
  platformApi,
  setMembershipStatus,
  type Tournament,
} from '../support/platform.ts';

async function countAttendees({ id }: Tournament) {
  const query = { eventType: 'tournament', eventId: id } as const;
  const { items } = await readBody(platformApi.GET('/attendance', { params: { query } }));
  return items.length;
}

test('Acceptance check 5: Attendance toggle', async ({ app, page, club, member }) => {
  const tournament = await createTournament(club);
  const otherMember = await createMember(club);
  await otherMember.api.PUT('/attendance', {
    body: { eventType: 'tournament', eventId: tournament.id, isAttending: true },
  });
  await app.launchAs(member);
  await app.getButton(tournament.title).click();
  const toggle = page.getByRole('checkbox', { name: "I'm coming" });
  await expect(page.getByLabel('Coming: 1')).toBeVisible();

  await toggle.click();

  await expect(page.getByLabel('Coming: 2')).toBeVisible();
  await expect.poll(() => countAttendees(tournament)).toBe(2);

  await toggle.click();

  await expect(page.getByLabel('Coming: 1')).toBeVisible();
  await expect.poll(() => countAttendees(tournament)).toBe(1);
});

test('attendance that is queued offline is sent after a restart', async ({
  app,
  page,
  network,
  club,
  member,
}) => {
  const tournament = await createTournament(club);
  await app.launchAs(member);
  await app.getButton(tournament.title).click();
  await app.waitUntilCached(tournament.id);
  await network.goOffline();
  await page.getByRole('checkbox', { name: "I'm coming" }).click();
  await app.getText(/^Pending\./).waitFor();

  await app.restart();
  await expect(app.getButton(tournament.title)).toContainText('Pending');
  await network.goOnline();

  await expect.poll(() => countAttendees(tournament)).toBe(1);
});

test('the schedule loads by itself when an unreachable server returns', async ({
  app,
  network,
  club,
  member,
}) => {
  const tournament = await createTournament(club);
  const restoreRequests = await network.overrideRequests(/tournaments/, 'abort');
  await app.launchAs(member);
  await expect(app.getText("You're offline")).toBeVisible();

  await restoreRequests();

  await expect(app.getButton(tournament.title)).toBeVisible();
});

test('a suspension replaces the open schedule', async ({ app, club, member }) => {
  const tournament = await createTournament(club);
  await app.launchAs(member);
  await app.getButton(tournament.title).waitFor();

  await setMembershipStatus(member.membership.id, 'suspended');

  await expect(app.getText('Membership paused')).toBeVisible();
  await expect(app.getButton(tournament.title)).toBeHidden();
});
