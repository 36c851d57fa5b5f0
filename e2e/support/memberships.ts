import type { Account } from './accounts.ts';
import { readBody } from './apiClient.ts';
import type { AppDriver } from './AppDriver.ts';
import { platformApi, withId } from './platform.ts';

export async function applyToClub(account: Account, clubName: string, note?: string) {
  const query = { limit: 200 };
  const { items } = await readBody(account.api.GET('/clubs', { params: { query } }));
  const club = items.find(({ name }) => name === clubName);
  if (!club) throw new Error(`No listed club is named "${clubName}".`);
  return readBody(account.api.POST('/applications', { body: { clubId: club.id, note } }));
}

export function decideApplication(applicationId: string, status: 'approved' | 'rejected') {
  const body = { status };
  return readBody(platformApi.PATCH('/applications/{id}', { ...withId(applicationId), body }));
}

export async function openMe(app: AppDriver): Promise<void> {
  await app.page.getByRole('tab', { name: app.t('common.tabs.Me'), exact: true }).click();
}

/** Opens the club finder through Me, which works with and without a club. */
export async function openClubFinder(app: AppDriver): Promise<void> {
  await openMe(app);
  await app
    .getButton(app.t('clubs.joinAnother'))
    .or(app.getButton(app.t('account.joinFirstClub')))
    .click();
  await app.getButton(app.t('clubs.findOnMapHint')).click();
}

/** Presses a button of the open sheet, whose label the screen under it may also have. */
export async function pressInSheet(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
