import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { createTournament, sendClubMessage, withId } from '../support/platform.ts';
import { getStoredBodies, openThread, sendMessage } from '../support/threads.ts';

test('Acceptance check 11: Offline queue', async ({ app, t, page, network, club, member }) => {
  const tournament = await createTournament(club);
  await app.launchAs(member);
  await app.getButton(tournament.title).click();
  await network.goOffline();

  await page.getByRole('checkbox', { name: "I'm coming" }).click();
  await expect(app.getText(t('schedule.attendancePending'))).toBeVisible();
  await app.getButton('Back').click();
  await openThread(app, club.name);
  await sendMessage(app, 'My bus is late.');
  await expect(page.getByLabel(/^You, .*, Pending$/)).toBeVisible();
  expect(await getStoredBodies(member)).toEqual([]);

  await network.goOnline();

  await expect(page.getByLabel(/^You, .*, Sent$/)).toBeVisible();
  await app.getButton('Back').click();
  await app.getTab('Schedule').click();
  await app.getButton(tournament.title).click();
  await expect(app.getText(t('schedule.attendanceConfirmed'))).toBeVisible();
  expect(await getStoredBodies(member)).toEqual(['My bus is late.']);
  expect(await readBody(member.api.GET('/tournaments/{id}', withId(tournament.id)))).toMatchObject({
    isAttending: true,
    attendeeCount: 1,
  });
});

test('a thread that was never opened is readable after an offline restart', async ({
  app,
  network,
  club,
  member,
}) => {
  await sendClubMessage(member.membership.threadId, 'Welcome to the club!');
  await sendClubMessage(member.membership.threadId, 'Doors open at six.');
  await app.launchAs(member);
  await app.waitUntilCached('Welcome to the club!');
  await app.waitUntilCached('unreadCount');
  await network.goOffline();

  await app.restart();
  await openThread(app, club.name);

  await expect(app.getText('Welcome to the club!')).toBeVisible();
});
