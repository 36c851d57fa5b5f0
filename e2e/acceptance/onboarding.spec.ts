import { addDays, format, subYears } from 'date-fns';

import { createLogin, createMemberApi } from '../support/accounts.ts';
import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { signUp, submitAgeGate, submitInviteCode } from '../support/onboarding.ts';
import { createTournament } from '../support/platform.ts';

test('Acceptance check 1: Under-age sign-up', async ({ app }) => {
  const seventeenYearOldBirthDate = addDays(subYears(new Date(), 18), 2);
  await app.launch({ login: createLogin() });

  await submitAgeGate(app, format(seventeenYearOldBirthDate, 'yyyy-MM-dd'));

  await expect(app.getText('You must be 18 or older to use Kløver.')).toBeVisible();
  await expect(app.getButton('Continue with Google')).toBeHidden();
});

test('Acceptance check 2: Empty start', async ({ app }) => {
  await app.launch({ login: createLogin() });

  await signUp(app);
  await app.getButton('Not now').click();

  await expect(app.getTab('Schedule')).toBeVisible();
  await expect(app.getButton('Join by code')).toBeVisible();
  await expect(app.getButton('Find a club on the map')).toBeVisible();
});

test('Acceptance check 3: Join by code', async ({ app }) => {
  const login = createLogin();
  await app.launch({ login });
  await signUp(app);

  await submitInviteCode(app, 'ab12cd34');

  await expect(app.getText('Oslo Pokerklubb')).toBeVisible();
  await expect(app.getButton('Friday Freezeout').first()).toBeVisible();
  const { memberships } = await readBody((await createMemberApi(login)).GET('/me'));
  expect(memberships).toMatchObject([{ status: 'active', club: { name: 'Oslo Pokerklubb' } }]);
});

test('a returning member signs in without the age gate', async ({ app, club, member }) => {
  const tournament = await createTournament(club);
  await app.launch();

  await app.getButton('I already have an account').click();
  await app.getButton('Continue with Google').click();
  await app.getField('Login name').fill(member.login);
  await app.getButton('Seeded member').click();

  await expect(app.getButton(tournament.title)).toBeVisible();
});

test('an interrupted sign-up resumes at Profile setup', async ({ app }) => {
  await app.launch({ login: createLogin() });
  await submitAgeGate(app);
  await app.getButton('Continue with Google').click();
  await app.getField('Display name').waitFor();

  await app.restart();

  await expect(app.getField('Display name')).toBeVisible();
});
