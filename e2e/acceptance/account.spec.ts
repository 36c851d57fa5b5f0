import { readFile } from 'node:fs/promises';

import { startSession, type Account } from '../support/accounts.ts';
import { readBody } from '../support/apiClient.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import { expect, test } from '../support/fixtures.ts';
import { openMe, pressInSheet } from '../support/memberships.ts';

async function deleteAccount(app: AppDriver, account: Account) {
  await app.launchAs(account);
  await app.waitUntilCached(account.profile.playerCode);
  await openMe(app);
  await app.getButton(app.t('account.deletion.action')).click();
  await pressInSheet(app, app.t('account.deletion.confirm'));
  await expect(app.getText(app.t('account.deletion.done'))).toBeVisible();
}

test("Delete account ends the member's other sessions", async ({ app, member }) => {
  await deleteAccount(app, member);

  await expect(member.api.GET('/me')).rejects.toThrow(/returned 401/);
});

test("Delete account leaves nothing of the member's on the phone", async ({ app, t, member }) => {
  await deleteAccount(app, member);

  await expect(app.getText(t('onboarding.ageTitle'))).toBeVisible();
  expect(JSON.stringify(await app.page.context().storageState())).not.toContain(member.profile.id);
});

test('The Google account of a deleted member signs up as new', async ({ app, member }) => {
  await deleteAccount(app, member);

  const { profile } = await startSession(member.login);

  expect(profile.id).not.toBe(member.profile.id);
  expect(profile.displayName).toBeNull();
});

test("Download my data shares the member's records", async ({ app, t, club, member }) => {
  await app.launchAs(member);
  await openMe(app);

  const download = app.page.waitForEvent('download');
  await app.getButton(t('account.export.title')).click();

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: member.profile,
    memberships: [{ clubId: club.id }],
  });
});

test('Leaving the only club leads to the empty Home', async ({ app, t, club, member }) => {
  await app.launchAs(member);
  await openMe(app);

  await app.getButton(club.name).click();
  await pressInSheet(app, t('account.club.leave'));
  await pressInSheet(app, t('account.club.leave'));
  await app.getTab(t('common.tabs.Schedule')).click();

  await expect(app.getText(t('clubs.noClubTitle'))).toBeVisible();
  expect((await readBody(member.api.GET('/me'))).memberships).toEqual([]);
});
