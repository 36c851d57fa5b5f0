import type { AppDriver } from './AppDriver.ts';

export async function pickBirthDate(app: AppDriver, birthDate: string): Promise<void> {
  await app.getButton(app.t('onboarding.birthDate')).click();
  await app.page.getByTestId('date-picker').fill(birthDate);
  await app.getButton(app.t('common.done')).click();
  await app.page.getByTestId('date-picker').waitFor({ state: 'detached' });
}

export async function submitAgeGate(app: AppDriver, birthDate = '1991-03-14'): Promise<void> {
  await pickBirthDate(app, birthDate);
  await app.page.getByRole('checkbox', { name: app.t('onboarding.adultConfirmation') }).click();
  await app.getButton(app.t('common.continue')).click();
}

export async function submitProfile(app: AppDriver, displayName: string, nickname = '') {
  await app.getField(app.t('onboarding.profile.displayName')).fill(displayName);
  await app.getField(app.t('onboarding.profile.nickname')).fill(nickname);
  await app.getButton(app.t('common.continue')).click();
}

/** Goes from Welcome to Join club. The app must be launched with a new login. */
export async function signUp(app: AppDriver): Promise<void> {
  await submitAgeGate(app);
  await app.getButton(app.t('onboarding.continueWithGoogle')).click();
  await submitProfile(app, 'Kari Nordmann');
}

export async function submitInviteCode(app: AppDriver, code: string): Promise<void> {
  await app.getField(app.t('clubs.inviteCode')).fill(code);
  await app.getButton(app.t('clubs.joinClub')).click();
}
