import { seededMember } from '../support/accounts.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import { applyToClub, openMe, pressInSheet } from '../support/memberships.ts';
import { createTournament } from '../support/platform.ts';
import { expect, scene } from './scene.ts';

const longNameMember = { login: 'alexandra' };

async function launchOnMe(app: AppDriver, ...launch: Parameters<AppDriver['launchAs']>) {
  await app.launchAs(...launch);
  await openMe(app);
}

async function openRow(app: AppDriver, name: string, member = seededMember) {
  await launchOnMe(app, member);
  await app.getButton(name).click();
}

scene('clubs', ({ app }) => launchOnMe(app, seededMember));

scene('account', async ({ app, t }) => {
  await launchOnMe(app, seededMember);
  await app.getButton(t('account.deletion.action')).scrollIntoViewIfNeeded();
});

scene('long names', ({ app }) => launchOnMe(app, longNameMember));

scene('no club', ({ app }) => launchOnMe(app, { login: 'nora' }));

scene('offline with notifications denied', async ({ app, t, network }) => {
  const pushPermission = { initialStatus: 'denied', answer: 'denied' } as const;
  await launchOnMe(app, { login: 'jonas' }, { pushPermission });
  await network.goOffline();
  await expect(app.getText(t('common.offline')).last()).toBeVisible();
});

scene('membership', ({ app }) => openRow(app, 'Bergen Kortklubb'));

scene('membership paused', ({ app }) => openRow(app, 'Oslo Pokerklubb', { login: 'sindre' }));

scene('leave club', async ({ app, t }) => {
  await openRow(app, 'Kristiansund', longNameMember);
  await pressInSheet(app, t('account.club.leave'));
});

scene('pending application', async ({ app, member }) => {
  await applyToClub(member, 'Trondheim Poker', "I've just moved to town, and mostly play Omaha.");
  await openRow(app, 'Trondheim Poker', member);
});

scene('rejected application', ({ app }) => openRow(app, 'Bergen Kortklubb', { login: 'jonas' }));

scene('edit profile', ({ app, t }) => openRow(app, t('account.editProfile')));

scene('discard changes', async ({ app, t }) => {
  await openRow(app, t('account.editProfile'));
  await app.getField(t('onboarding.profile.displayName')).fill('Ingrid Berg');
  await app.getButton(t('common.back')).click();
  await expect(app.getText(t('account.profile.discardTitle'))).toBeVisible();
});

scene('language and appearance', ({ app, t }) => openRow(app, t('account.preferences.title')));

scene('about', ({ app, t }) => openRow(app, t('account.about.title')));

scene('about links', async ({ app, t }) => {
  await openRow(app, t('account.about.title'));
  await app.getText(t('account.about.support')).scrollIntoViewIfNeeded();
});

scene('sign out with an unsent write', async ({ app, t, club, member, network }) => {
  const { title } = await createTournament(club);
  await app.launchAs(member);
  await app.getButton(title).click();
  await network.goOffline();
  await app.page.getByRole('checkbox').click();
  await app.getButton(t('common.back')).click();
  await openMe(app);
  await app.getButton(t('account.signOut.action')).click();
  await expect(app.getButton(t('account.signOut.confirmAnyway'))).toBeVisible();
});

scene('delete account', ({ app, t }) => openRow(app, t('account.deletion.action')));

scene('player code', ({ app, t }) => openRow(app, t('account.playerCodeHint')));

scene('player code with a long name', ({ app, t }) =>
  openRow(app, t('account.playerCodeHint'), longNameMember),
);

scene('new player code offline', async ({ app, t, member, network }) => {
  await openRow(app, t('account.playerCodeHint'), member);
  await network.goOffline();
  await app.getButton(t('playerCode.regenerate')).click();
  await pressInSheet(app, t('playerCode.regenerateConfirm'));
  await expect(app.getText(t('errors.noConnection'))).toBeVisible();
});
