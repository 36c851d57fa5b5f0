import { createLogin } from '../support/accounts.ts';
import { pickBirthDate, submitAgeGate, submitProfile } from '../support/onboarding.ts';
import { expect, scene } from './scene.ts';

scene('welcome', async ({ app, page, t }) => {
  await app.launch();
  await pickBirthDate(app, '1991-03-14');
  await page.getByRole('checkbox', { name: t('onboarding.adultConfirmation') }).click();
});

scene('missing answers', async ({ app, t }) => {
  await app.launch();
  await app.getButton(t('common.continue')).click();
  await expect(app.getText(t('onboarding.birthDateMissing'))).toBeVisible();
});

scene('date picker', async ({ app, page, t }) => {
  await app.launch();
  await app.getButton(t('onboarding.birthDate')).click();
  await expect(page.getByTestId('date-picker')).toBeVisible();
});

scene('under age', async ({ app, t }) => {
  await app.launch();
  await submitAgeGate(app, `${new Date().getFullYear() - 16}-06-01`);
  await expect(app.getText(t('errors.codes.under_age'))).toBeVisible();
});

scene('sign-up', async ({ app, t }) => {
  await app.launch();
  await submitAgeGate(app);
  await expect(app.getText(t('onboarding.signUpHeading'))).toBeVisible();
});

scene('sign-in offline', async ({ app, t, network }) => {
  await app.launch({ login: createLogin() });
  await app.getButton(t('onboarding.hasAccount')).click();
  await network.goOffline();
  await app.getButton(t('onboarding.continueWithGoogle')).click();
  await expect(app.getText(t('errors.noConnection'))).toBeVisible();
});

scene('no account yet', async ({ app, t }) => {
  await app.launch({ login: createLogin() });
  await app.getButton(t('onboarding.hasAccount')).click();
  await app.getButton(t('onboarding.continueWithGoogle')).click();
  await expect(app.getText(t('errors.codes.birth_date_required'))).toBeVisible();
});

scene('session expired', async ({ app, t, network, member }) => {
  await network.overrideRequests(/^\/me$/, { status: 401, code: 'unauthorized' });
  await app.launchAs(member);
  await expect(app.getText(t('onboarding.sessionExpired'))).toBeVisible();
});

scene('profile', async ({ app, t }) => {
  await app.launchAs({ login: createLogin() });
  await expect(app.getText(t('onboarding.profileHeading'))).toBeVisible();
});

scene('profile refused', async ({ app, t }) => {
  await app.launchAs({ login: createLogin() });
  await submitProfile(app, 'Alexandra Wilhelmine Bjørnstad-Aschehoug', 'Ring 912 34 567');
  await expect(app.getText(t('onboarding.profile.containsPhoneNumber'))).toBeVisible();
});
