import { randomUUID } from 'node:crypto';

import { createLogin, createMemberApi } from '../support/accounts.ts';
import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { getCountdown, startTournament } from '../support/live.ts';
import { signUp, submitInviteCode } from '../support/onboarding.ts';
import {
  createClub,
  createNewsPost,
  createTournament,
  platformApi,
  setClock,
  withId,
} from '../support/platform.ts';
import { openThread, sendMessage } from '../support/threads.ts';

test('a new member of two clubs loses nothing on a night with dead Wi-Fi', async ({
  app,
  t,
  page,
  network,
  club,
}) => {
  const login = createLogin();
  const basementClub = await createClub({ name: 'Kjelleren Kortklubb', brandColor: '#7C3AED' });
  const nextTournament = await createTournament(basementClub, { title: 'Sunday Turbo' });
  const poll = { id: randomUUID(), question: 'Which night?', options: ['Friday', 'Saturday'] };

  async function switchClub(name: string) {
    await app.getButton(t('clubs.switchClub')).click();
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeHidden();
  }

  await test.step('signs up and joins both clubs', async () => {
    await app.launch({ login });
    await signUp(app);
    await submitInviteCode(app, basementClub.inviteCode);
    await app.getTab('Me').last().click();
    await app.getButton(t('clubs.joinAnother')).click();
    await submitInviteCode(app, club.inviteCode);
    await expect(app.getButton(`${club.name}. Switch club`)).toBeVisible();
  });

  const runningTournament = await test.step('the other club publishes meanwhile', async () => {
    await createNewsPost(basementClub, { poll });
    const tournament = await startTournament(basementClub, {}, { title: 'Basement Open' });
    await app.waitUntilCached(poll.question);
    await app.waitUntilCached('levelStartedAt');
    return tournament;
  });

  await test.step('opens the app in the basement, and follows the clock', async () => {
    network.goSilent();
    await app.restart();
    await switchClub(basementClub.name);
    await app.getButton(runningTournament.title).click();
    await expect(app.getText('100 / 200').first()).toBeVisible();
    await expect(app.getText('Reconnecting')).toBeVisible();
  });

  await test.step('shows the player code', async () => {
    await app.getButton('My player code').click();
    await expect(app.getText('Kari Nordmann')).toBeVisible();
    await app.getButton('Close').click();
  });

  await test.step('signals attendance, votes and writes to the club', async () => {
    await app.getTab('Schedule').click();
    await app.getButton(nextTournament.title).click();
    await page.getByRole('checkbox', { name: "I'm coming" }).click();
    await app.getButton('Back').click();
    await app.getTab('News').click();
    await page.getByRole('radio', { name: 'Saturday' }).click();
    await openThread(app, basementClub.name);
    await sendMessage(app, 'I left my scarf at table 2.');
    await expect(page.getByLabel(/^You, .*, Pending$/)).toBeVisible();
  });

  await test.step('restarts the phone and regains the signal', async () => {
    await setClock(runningTournament, { currentLevelIndex: 3, pausedRemainingSec: 420 });
    await app.restart();
    await app.getTab('Live').click();
    await network.goOnline();
    await expect(getCountdown(app)).toHaveText('07:00');
  });

  await test.step('the club has received each write once', async () => {
    const api = await createMemberApi(login);
    const getThreads = async () => (await readBody(api.GET('/threads'))).items;
    await expect
      .poll(getThreads)
      .toContainEqual(expect.objectContaining({ lastMessage: expect.anything() }));
    const thread = (await getThreads()).find(({ clubId }) => clubId === basementClub.id);

    expect(await readBody(api.GET('/threads/{id}/messages', withId(thread?.id)))).toMatchObject({
      items: [{ body: 'I left my scarf at table 2.' }],
    });
    expect(await readBody(platformApi.GET('/polls/{id}', withId(poll.id)))).toMatchObject({
      voteCounts: [0, 1],
    });
    expect(await readBody(api.GET('/tournaments/{id}', withId(nextTournament.id)))).toMatchObject({
      attendeeCount: 1,
    });
  });
});
