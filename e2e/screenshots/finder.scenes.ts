import { seededMember } from '../support/accounts.ts';
import { apiUrl } from '../support/addresses.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import { openClubFinder } from '../support/memberships.ts';
import { expect, scene } from './scene.ts';

const memberWithoutClub = { login: 'nora' };
const clubsPath = /^\/clubs$/;
const grantedLocation = { initialStatus: 'granted', answer: 'granted' } as const;

async function launchOnFinder(app: AppDriver, ...launch: Parameters<AppDriver['launchAs']>) {
  await app.launchAs(...launch);
  await openClubFinder(app);
}

/** Neighboring pins overlap on a small screen, so the click goes straight to the element. */
async function selectPin(app: AppDriver, city: string) {
  await app.getButton(`, ${city}`).dispatchEvent('click');
}

scene('map', async ({ app, t }) => {
  await launchOnFinder(app, memberWithoutClub);
  await expect(app.getText(t('finder.mapHint'))).toBeVisible();
});

scene('club card', async ({ app }) => {
  await launchOnFinder(app, memberWithoutClub);
  await selectPin(app, 'Bergen');
});

scene('near me with a long name', async ({ app }) => {
  await launchOnFinder(app, memberWithoutClub, { locationPermission: grantedLocation });
  await selectPin(app, 'Kristiansund');
});

scene('pending', async ({ app }) => {
  await launchOnFinder(app, seededMember);
  await selectPin(app, 'Trondheim');
});

scene('member', async ({ app }) => {
  await launchOnFinder(app, seededMember);
  await selectPin(app, 'Oslo');
});

scene('rejected', async ({ app }) => {
  await launchOnFinder(app, { login: 'jonas' });
  await selectPin(app, 'Bergen');
});

scene('suspended while offline', async ({ app, network }) => {
  await launchOnFinder(app, { login: 'sindre' });
  await selectPin(app, 'Oslo');
  await network.goOffline();
});

scene('application', async ({ app, t }) => {
  await launchOnFinder(app, memberWithoutClub);
  await selectPin(app, 'Bergen');
  await app.page.getByRole('button', { name: t('finder.apply'), exact: true }).click();
});

scene('note too long', async ({ app, t }) => {
  await launchOnFinder(app, memberWithoutClub);
  await selectPin(app, 'Kristiansund');
  await app.page.getByRole('button', { name: t('finder.apply'), exact: true }).click();
  await app.getField(t('finder.note')).fill('I have played home games for many years. '.repeat(8));
});

scene('location denied', async ({ app, t }) => {
  const locationPermission = { initialStatus: 'undetermined', answer: 'denied' } as const;
  await launchOnFinder(app, memberWithoutClub, { locationPermission });
  await app.getText(t('finder.mapHint')).waitFor();
  await app.getButton(t('finder.locate')).click();
  await expect(app.getText(t('finder.locationDeniedTitle'))).toBeVisible();
});

scene('list by distance', async ({ app, t }) => {
  await launchOnFinder(app, seededMember, { locationPermission: grantedLocation });
  await app.getTab(t('finder.modes.list')).click();
  await expect(app.getButton(t('finder.nearby'))).toBeVisible();
});

scene('no maps key', async ({ app }) => {
  await launchOnFinder(app, memberWithoutClub, { hasMapsKey: false });
  await expect(app.getButton('Bergen Kortklubb')).toBeVisible();
});

scene('loading', async ({ app, network }) => {
  await network.overrideRequests(clubsPath, 'stall');
  await launchOnFinder(app, memberWithoutClub);
  await expect(app.page.getByTestId('spinner')).toBeVisible();
});

scene('empty', async ({ app, t }) => {
  const json = { items: [], nextCursor: null };
  await app.page.route(`${apiUrl}/clubs?*`, (route) => route.fulfill({ json }));
  await launchOnFinder(app, memberWithoutClub);
  await expect(app.getText(t('finder.emptyTitle'))).toBeVisible();
});

scene('error', async ({ app, t, network }) => {
  await network.overrideRequests(clubsPath, { status: 503, code: 'unavailable' });
  await launchOnFinder(app, memberWithoutClub);
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
});

scene('offline with nothing cached', async ({ app, t, network }) => {
  await app.launchAs(memberWithoutClub);
  await app.getText(t('clubs.noClubTitle')).waitFor();
  await network.goOffline();
  await openClubFinder(app);
  await expect(app.getText(t('common.offlineTitle'))).toBeVisible();
});
