import type { Route } from '@playwright/test';

import { createMember, joinClub, type Member } from '../support/accounts.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import { expect, test } from '../support/fixtures.ts';
import { openMe } from '../support/memberships.ts';
import { createClub, createNewsPost, sendClubMessage, type Club } from '../support/platform.ts';
import { getReceivedPushes, registerOtherPhone, waitUntilRegistered } from '../support/pushes.ts';
import { openFromMe } from '../support/results.ts';
import { getStoredBodies, openThread, sendMessage } from '../support/threads.ts';

test('a tap on a push opens the item in its club', async ({ app, member }) => {
  const otherClub = await createClub({ name: 'Gjøvik Kortklubb' });
  await joinClub(member, otherClub);
  await app.launchAs(member, { receivesPushes: true });
  await waitUntilRegistered(app);
  await createNewsPost(otherClub, { body: 'The doors open at six.' });

  await app.getNotificationBanner().click();

  await expect(app.getText('The doors open at six.')).toBeVisible();
  await expect(app.getButton('Gjøvik Kortklubb. Switch club')).toBeVisible();
});

test('a category that is turned off sends no push', async ({ app, club, member }) => {
  await app.launchAs(member, { receivesPushes: true });
  await waitUntilRegistered(app);
  const getWitnessPushCount = await registerOtherPhone(await createMember(club));
  await openFromMe(app, 'Notifications');
  const saved = app.page.waitForResponse('**/me/notification-preferences');
  await app.page.getByRole('switch', { name: 'News' }).click();
  await saved;

  await createNewsPost(club);
  await expect.poll(getWitnessPushCount).toBe(1);
  await sendClubMessage(member.membership.threadId, 'See you on Friday.');

  await expect(app.getNotificationBanner()).toBeVisible();
  expect(getReceivedPushes(app).map(({ data }) => data.category)).toEqual(['messages']);
});

test.describe('two members on one phone', () => {
  /** Launches the app as `firstMember`. The next sign-in is the returned member's. */
  async function launchForTwoMembers(app: AppDriver, club: Club, firstMember: Member) {
    const secondMember = await createMember(club, 'Ola Nordmann');
    await app.launchAs(firstMember, { receivesPushes: true, login: secondMember.login });
    await waitUntilRegistered(app);
    return secondMember;
  }

  async function signOut(app: AppDriver) {
    await openMe(app);
    await app.getButton('Sign out').click();
    await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }

  async function signInAgain(app: AppDriver) {
    await app.getButton('I already have an account').click();
    await app.getButton('Continue with Google').click();
    await waitUntilRegistered(app, 2);
  }

  /** The second member's push is sent after the first one's, so it would arrive after it too. */
  async function expectOnlySecondMemberIsPushed(app: AppDriver, first: Member, second: Member) {
    const getFirstMemberPushCount = await registerOtherPhone(first);
    await sendClubMessage(first.membership.threadId, 'For Kari only');
    await expect.poll(getFirstMemberPushCount).toBe(1);
    await sendClubMessage(second.membership.threadId, 'For Ola only');

    await expect(app.getNotificationBanner()).toBeVisible();
    const pushedThreadIds = getReceivedPushes(app).map(({ data }) => data.targetId);
    expect(pushedThreadIds).toEqual([second.membership.threadId]);
  }

  test('the second gets nothing of the first, whose request was in flight at sign-out', async ({
    app,
    club,
    member: firstMember,
  }) => {
    const secondMember = await launchForTwoMembers(app, club, firstMember);
    const { promise: heldRequest, resolve: holdRequest } = Promise.withResolvers<Route>();
    await app.page.route('**/threads/*/messages', (route) =>
      route.request().method() === 'POST' ? holdRequest(route) : route.fallback(),
    );
    await openThread(app, club.name);
    for (const text of ['Kari, in flight', 'Kari, queued']) {
      await sendMessage(app, text);
      await app.getText(text).last().waitFor();
    }
    const route = await heldRequest;
    const response = await route.fetch();
    await app.getButton('Back').click();

    await signOut(app);
    await signInAgain(app);
    await route.fulfill({ response });

    await expectOnlySecondMemberIsPushed(app, firstMember, secondMember);
    await app.getNotificationBanner().click();
    await expect(app.getText('For Ola only')).toBeVisible();
    await expect(app.page.getByText(/Kari/)).toHaveCount(0);
    expect(await getStoredBodies(secondMember)).toEqual(['For Ola only']);
    await app.waitUntilCached('For Ola only');
    expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Kari');
  });

  test('no push for the first arrives after a sign-out that never reached the server', async ({
    app,
    network,
    club,
    member: firstMember,
  }) => {
    const secondMember = await launchForTwoMembers(app, club, firstMember);
    await network.overrideRequests(/sign-out$/, 'abort');
    await network.goOffline();

    await signOut(app);
    await network.goOnline();
    await signInAgain(app);

    await expectOnlySecondMemberIsPushed(app, firstMember, secondMember);
  });
});
