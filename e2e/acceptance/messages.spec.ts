import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { createNewsPost, platformApi, sendClubMessage } from '../support/platform.ts';
import { getReceivedPushes, waitUntilRegistered } from '../support/pushes.ts';
import {
  getComposer,
  getSendButton,
  getStoredBodies,
  openThread,
  sendMessage,
} from '../support/threads.ts';

test('Acceptance check 10: Message and mute', async ({ app, page, club, member }) => {
  const { threadId } = member.membership;
  await app.launchAs(member, { receivesPushes: true });
  await waitUntilRegistered(app);
  await openThread(app, club.name);

  await sendMessage(app, 'Can I still join tonight?');
  await expect(page.getByLabel(/^You, .*, Sent$/)).toBeVisible();
  await sendClubMessage(threadId, 'Yes, until 20:10.');

  await expect(app.getText('Yes, until 20:10.')).toBeVisible();
  await expect(app.getNotificationBanner()).toContainText(club.name);
  await expect(app.getNotificationBanner()).not.toContainText('20:10');

  await app.getNotificationBanner().click();
  await app.getButton('Conversation options').click();
  await app.getButton('Turn off messages from this club').click();

  await expect(app.getText('Messages are turned off')).toBeVisible();
  await expect(getComposer(app)).toBeHidden();
  await expect(sendClubMessage(threadId, 'Are you there?')).rejects.toThrow('thread_muted');
  expect(await getStoredBodies(member)).toEqual(['Can I still join tonight?', 'Yes, until 20:10.']);

  // A push for the refused message would arrive before the push for this later post.
  await createNewsPost(club);
  await expect
    .poll(() => getReceivedPushes(app).map(({ data }) => data.category))
    .toEqual(['messages', 'news']);
});

test('a double tap on Send stores one message', async ({ app, page, club, member }) => {
  await app.launchAs(member);
  await openThread(app, club.name);
  await getComposer(app).fill('Is there a seat?');

  await getSendButton(app).dblclick();

  await expect(page.getByLabel(/^You, .*, Sent$/)).toHaveCount(1);
  expect(await getStoredBodies(member)).toEqual(['Is there a seat?']);
});

test('2,000 emoji are stored and shown intact', async ({ app, page, club, member }) => {
  const text = '😀'.repeat(2000);
  await app.launchAs(member);
  await openThread(app, club.name);

  await sendMessage(app, text);

  await expect(page.getByLabel(/^You, .*, Sent$/)).toBeVisible();
  await expect(app.getText(text)).toBeVisible();
  expect(await getStoredBodies(member)).toEqual([text]);
});

test('a reply comes into view below a full page of messages', async ({ app, club, member }) => {
  const { threadId } = member.membership;
  for (let number = 1; number <= 35; number++) await sendClubMessage(threadId, `Note ${number}`);
  await app.launchAs(member);
  await openThread(app, club.name);
  await expect(app.getText('Note 35')).toBeInViewport();

  await sendClubMessage(threadId, 'One more thing');

  await expect(app.getText('One more thing')).toBeInViewport({ ratio: 1 });
});

test('a report reaches the platform', async ({ app, page, club, member }) => {
  await app.launchAs(member);
  await openThread(app, club.name);

  await app.getButton('Conversation options').click();
  await app.getButton('Report conversation').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await app.getButton('Send report').click();

  await expect(app.getText('Report sent')).toBeVisible();
  const { items } = await readBody(platformApi.GET('/reports'));
  expect(items).toContainEqual(
    expect.objectContaining({ threadId: member.membership.threadId, reason: 'spam' }),
  );
});
