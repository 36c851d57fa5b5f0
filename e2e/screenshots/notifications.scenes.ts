import { seededMember } from '../support/accounts.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import { openFromMe } from '../support/results.ts';
import { expect, scene } from './scene.ts';

const undetermined = { initialStatus: 'undetermined', answer: 'granted' } as const;
const denied = { initialStatus: 'denied', answer: 'denied' } as const;

function openSettings(app: AppDriver) {
  return openFromMe(app, app.t('notifications.title'));
}

scene('prompt', async ({ app, t }) => {
  await app.launchAs(seededMember, { pushPermission: undetermined });
  await expect(app.getText(t('notifications.promptTitle'))).toBeVisible();
});

scene('settings', async ({ app, t, member }) => {
  await app.launchAs(member);
  await openSettings(app);
  await app.page.getByRole('switch', { name: t('notifications.categories.news') }).click();
});

scene('denied', async ({ app }) => {
  await app.launchAs(seededMember, { pushPermission: denied });
  await openSettings(app);
});

scene('not yet permitted', async ({ app, t }) => {
  await app.launchAs(seededMember, { pushPermission: undetermined });
  await app.getButton(t('common.notNow')).click();
  await openSettings(app);
});

scene('save failed', async ({ app, t, network, member }) => {
  await network.overrideRequests(/notification-preferences$/, { status: 503, code: 'unavailable' });
  await app.launchAs(member);
  await openSettings(app);
  await app.page.getByRole('switch', { name: t('notifications.categories.news') }).click();
  await expect(app.getText(t('notifications.saveFailed'))).toBeVisible();
});

scene('offline', async ({ app, t, network }) => {
  await app.launchAs(seededMember);
  await openSettings(app);
  await network.goOffline();
  await expect(app.getText(t('notifications.offlineHint'))).toBeVisible();
});
