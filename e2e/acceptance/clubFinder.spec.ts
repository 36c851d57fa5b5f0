import { randomUUID } from 'node:crypto';

import { createAccount, createLogin } from '../support/accounts.ts';
import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { applyToClub, decideApplication, openMe, pressInSheet } from '../support/memberships.ts';
import { signUp } from '../support/onboarding.ts';
import { createClub, platformApi, withId } from '../support/platform.ts';

/** A seeded club whose pin no other pin covers. */
const northernClubName = 'Tromsø Arktiske Pokerklubb';

function createListedClub() {
  return createClub({ name: `Hamar ${randomUUID()}`, listedOnMap: true });
}

test('Acceptance check 4: Map application', async ({ app, t }) => {
  const account = await createAccount();
  await app.launchAs(account);
  const applyButton = app.page.getByRole('button', { name: t('finder.apply'), exact: true });

  await app.getButton(t('clubs.findOnMap')).click();
  await app.getButton(northernClubName).click();
  await applyButton.click();
  await app.getButton(t('finder.send')).click();
  await app.getButton(t('finder.sent')).click();
  await app.getButton(t('common.back')).click();

  await openMe(app);
  await expect(app.getButton(northernClubName)).toContainText(t('finder.statuses.pending'));

  await app.getButton(t('clubs.joinAnother')).click();
  await app.getButton(t('clubs.findOnMap')).click();
  await app.getButton(`${northernClubName}, Tromsø`).click();
  await expect(applyButton).toBeDisabled();
});

test('A note sent from the list reaches the club', async ({ app, t }) => {
  const club = await createListedClub();
  await app.launchAs(await createAccount(), { hasMapsKey: false });

  await app.getButton(t('clubs.findOnMap')).click();
  await app.getButton(club.name).click();
  await app.getField(t('finder.note')).fill('Hei! Jeg spiller Omaha 🍀');
  await app.getButton(t('finder.send')).click();
  await expect(app.getText(t('finder.sent'))).toBeVisible();

  const { items } = await readBody(platformApi.GET('/clubs/{id}/applications', withId(club.id)));
  expect(items).toMatchObject([{ status: 'pending', note: 'Hei! Jeg spiller Omaha 🍀' }]);
});

test("The club's rejection reaches the open app", async ({ app, t }) => {
  const account = await createAccount();
  const application = await applyToClub(account, northernClubName);
  await app.launchAs(account);
  await openMe(app);
  await expect(app.getButton(northernClubName)).toContainText(t('finder.statuses.pending'));

  await decideApplication(application.id, 'rejected');

  await expect(app.getButton(northernClubName)).toContainText(t('finder.statuses.rejected'));
});

test("The club's approval opens its schedule in the open app", async ({ app, t }) => {
  const account = await createAccount();
  const application = await applyToClub(account, northernClubName);
  await app.launchAs(account);
  await expect(app.getText(t('clubs.awaitingApprovalTitle'))).toBeVisible();

  await decideApplication(application.id, 'approved');

  await expect(app.getButton('Friday Freezeout').first()).toBeVisible();
});

test('A member withdraws an application', async ({ app, t }) => {
  const account = await createAccount();
  await applyToClub(account, northernClubName);
  await app.launchAs(account);
  await openMe(app);

  await app.getButton(northernClubName).click();
  await pressInSheet(app, t('account.club.withdraw'));
  await pressInSheet(app, t('account.club.withdraw'));

  await expect(app.getText(t('account.club.withdrawn'))).toBeVisible();
  const { applications } = await readBody(account.api.GET('/me'));
  expect(applications).toMatchObject([{ status: 'withdrawn' }]);
});

test('An invitation link outlasts onboarding', async ({ app, t, club }) => {
  await app.launch({ login: createLogin(), path: `/join/${club.inviteCode}` });

  await signUp(app);
  await expect(app.getField(t('clubs.inviteCode'))).toHaveValue(club.inviteCode);
  await app.getButton(t('clubs.joinClub')).click();

  await expect(app.getText(club.name)).toBeVisible();
});
