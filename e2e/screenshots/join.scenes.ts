import { createAccount, createLogin, seededMember } from '../support/accounts.ts';
import { signUp, submitInviteCode } from '../support/onboarding.ts';
import { expect, scene } from './scene.ts';

scene('join club', async ({ app, t }) => {
  await app.launch({ login: createLogin() });
  await signUp(app);
  await app.getField(t('clubs.inviteCode')).fill('ab12c');
});

scene('wrong code', async ({ app, t }) => {
  await app.launch({ login: createLogin() });
  await signUp(app);
  await submitInviteCode(app, 'AB12CD35');
  await expect(app.getText(t('errors.codes.invalid_invite_code'))).toBeVisible();
});

scene('too many attempts', async ({ app, t }) => {
  const account = await createAccount();
  const body = { code: 'AB12CD35' };
  await Promise.allSettled(
    Array.from({ length: 5 }, () => account.api.POST('/memberships/join', { body })),
  );
  await app.launchAs(account);
  await app.getButton(t('clubs.joinByCode')).click();
  await submitInviteCode(app, body.code);
  await expect(app.getButton(t('clubs.joinClub'))).toBeDisabled();
});

scene('no club', async ({ app, t }) => {
  await app.launchAs(await createAccount());
  await expect(app.getText(t('clubs.noClubTitle'))).toBeVisible();
});

scene('club switcher', async ({ app, t }) => {
  await app.launchAs(seededMember);
  await app.getButton(t('clubs.switchClub')).click();
  await expect(app.getButton(t('clubs.joinAnother'))).toBeVisible();
});
