import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';

import { seededMember } from '../support/accounts.ts';
import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { createNewsPost, platformApi, withId } from '../support/platform.ts';

function buildPoll() {
  return {
    id: randomUUID(),
    question: 'Which night suits you best?',
    options: ['Friday', 'Saturday'],
    closesAt: addDays(new Date(), 2).toISOString(),
  };
}

async function getVoteCounts(pollId: string) {
  return (await readBody(platformApi.GET('/polls/{id}', withId(pollId)))).voteCounts;
}

test('Acceptance check 9: Poll vote and close', async ({ app, page, network, club, member }) => {
  const poll = buildPoll();
  const post = await createNewsPost(club, { poll });
  await app.launchAs(member);
  await app.getTab('News').click();
  const getOption = (name: string) => page.getByRole('radio', { name });

  await getOption('Friday').click();
  await expect(getOption('Friday, 100%')).toBeChecked();
  await getOption('Saturday').click();

  await expect(getOption('Saturday, 100%')).toBeChecked();
  await expect(app.getText(/^1 vote ·/)).toBeVisible();
  await expect.poll(() => getVoteCounts(poll.id)).toEqual([0, 1]);

  // An app that knows of the closing disables the options, so it must miss the event to vote late.
  await network.goOffline();
  await platformApi.PUT('/news/{id}', {
    ...withId(post.id),
    body: { ...post, poll: { ...poll, closesAt: new Date().toISOString() } },
  });
  await getOption('Friday').click();
  await network.goOnline();

  await expect(page.getByRole('alert')).toContainText('Poll closed');
  await expect(getOption('Saturday, 100%')).toBeChecked();
  await expect(getOption('Friday, 0%')).toBeDisabled();
  expect(await getVoteCounts(poll.id)).toEqual([0, 1]);
});

test('a post arrives while News is open', async ({ app, club, member }) => {
  await app.launchAs(member);
  await app.getTab('News').click();
  await expect(app.getText('No news yet')).toBeVisible();

  const post = await createNewsPost(club);

  await expect(app.getText(post.title)).toBeVisible();
});

test("a post's picture loads with the session token", async ({ app, page }) => {
  await app.launchAs(seededMember);

  await app.getTab('News').click();

  const picture = page.getByRole('img', { name: 'Picture for New chips and two more tables' });
  await expect(picture).toBeVisible();
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});
