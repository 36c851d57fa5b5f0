import path from 'node:path';

import { createAccount } from '../support/accounts.ts';
import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { createClub, createTournament, setClock, updateClub, withId } from '../support/platform.ts';
import { openPlatformStandIn } from '../support/platformStandIn.ts';

const imagePath = path.join(import.meta.dirname, '../../assets/icon.png');

test.describe('the club platform stand-in', () => {
  test('starts a tournament', async ({ browser, club, member }) => {
    const { id } = await createTournament(club);
    await using standIn = await openPlatformStandIn(browser, club);

    await standIn.getByRole('button', { name: 'Start' }).click();

    await expect(standIn.getByRole('status')).toHaveText('Clock started');
    expect(await readBody(member.api.GET('/tournaments/{id}', withId(id)))).toMatchObject({
      status: 'running',
      clock: { currentLevelIndex: 0, pausedRemainingSec: null },
    });
  });

  test('resumes a clock where it was paused', async ({ browser, club, member }) => {
    const tournament = await createTournament(club, { status: 'paused' });
    await setClock(tournament, { elapsedSec: 3000, pausedRemainingSec: 480 });
    await using standIn = await openPlatformStandIn(browser, club);
    await expect(standIn.getByRole('timer')).toHaveText('08:00');

    await standIn.getByRole('button', { name: 'Resume' }).click();

    await expect(standIn.getByRole('status')).toHaveText('Clock resumed');
    const clock = await readBody(member.api.GET('/tournaments/{id}/clock', withId(tournament.id)));
    expect(clock.pausedRemainingSec).toBeNull();
    expect(Date.parse(clock.updatedAt) - Date.parse(clock.levelStartedAt)).toBe(120_000);
  });

  test('advances from the level that the clock has reached by itself', async ({
    browser,
    club,
  }) => {
    const tournament = await createTournament(club, { status: 'running' });
    await setClock(tournament, { elapsedSec: 601 });
    await using standIn = await openPlatformStandIn(browser, club);
    await expect(standIn.getByText('Level 2')).toBeVisible();

    await standIn.getByRole('button', { name: 'Next level' }).click();

    await expect(standIn.getByText('Break', { exact: true })).toBeVisible();
  });

  test('publishes a post with an image and a poll', async ({ browser, club, member }) => {
    await using standIn = await openPlatformStandIn(browser, club);
    await standIn.getByLabel('Title').fill('Summer party');
    await standIn.getByLabel('Text').fill('Pick a day.');
    await standIn.getByLabel('Image').setInputFiles(imagePath);
    await standIn.getByLabel('Question').fill('Which day?');
    await standIn.getByLabel('Options').fill('Friday\nSaturday\n');

    await standIn.getByRole('button', { name: 'Publish' }).click();

    await expect(standIn.getByRole('status')).toHaveText('Post published');
    const { items } = await readBody(member.api.GET('/clubs/{id}/news', withId(club.id)));
    expect(items).toMatchObject([
      { imageUrl: expect.stringContaining('/files/'), poll: { options: ['Friday', 'Saturday'] } },
    ]);
  });

  test('keeps a refused post and names the field', async ({ browser, club }) => {
    await using standIn = await openPlatformStandIn(browser, club);
    await standIn.getByLabel('Title').fill('Summer party');
    await standIn.getByLabel('Text').fill('Pick a day.');
    await standIn.getByLabel('Question').fill('Which day?');

    await standIn.getByRole('button', { name: 'Publish' }).click();

    await expect(standIn.getByRole('status')).toContainText('poll.options');
    await expect(standIn.getByLabel('Title')).toHaveValue('Summer party');
  });

  test('replies to a member', async ({ browser, club, member }) => {
    await using standIn = await openPlatformStandIn(browser, club);
    await expect(standIn.getByRole('combobox', { name: 'Member' })).toContainText('Kari');
    await standIn.getByLabel('Reply').fill('See you tonight');

    await standIn.getByRole('button', { name: 'Send' }).click();

    await expect(standIn.getByRole('status')).toHaveText('Reply sent');
    const thread = withId(member.membership.threadId);
    const { items } = await readBody(member.api.GET('/threads/{id}/messages', thread));
    expect(items).toMatchObject([{ sender: 'club', body: 'See you tonight' }]);
  });

  test("shows markup in a member's message as text", async ({ browser, club, member }) => {
    const body = { id: crypto.randomUUID(), body: '<b>Hello</b>' };
    const thread = withId(member.membership.threadId);
    await readBody(member.api.POST('/threads/{id}/messages', { ...thread, body }));

    await using standIn = await openPlatformStandIn(browser, club);

    await expect(standIn.getByText('<b>Hello</b>')).toBeVisible();
  });

  for (const [button, status] of Object.entries({ Approve: 'approved', Reject: 'rejected' })) {
    test(`marks an application as ${status}`, async ({ browser }) => {
      const club = await createClub({ listedOnMap: true });
      const { api } = await createAccount();
      await readBody(api.POST('/applications', { body: { clubId: club.id } }));
      await updateClub(club, { listedOnMap: false });
      await using standIn = await openPlatformStandIn(browser, club);

      await standIn.getByRole('button', { name: button }).click();

      await expect(standIn.getByRole('status')).toContainText(status);
      expect((await readBody(api.GET('/me'))).applications).toMatchObject([{ status }]);
    });
  }

  test('suspends and reinstates a member', async ({ browser, club, member }) => {
    const getStatus = async () => (await readBody(member.api.GET('/me'))).memberships[0]?.status;
    await using standIn = await openPlatformStandIn(browser, club);

    await standIn.getByRole('button', { name: 'Suspend' }).click();
    await expect.poll(getStatus).toBe('suspended');

    await standIn.getByRole('button', { name: 'Reinstate' }).click();
    await expect.poll(getStatus).toBe('active');
  });

  test('looks up a scanned player code', async ({ browser, club, member }) => {
    await using standIn = await openPlatformStandIn(browser, club);
    await standIn.getByLabel('Player code').fill(`pc:${member.profile.playerCode}`);

    await standIn.getByRole('button', { name: 'Look up' }).click();

    await expect(standIn.getByRole('status')).toContainText('Kari Nordmann (active)');
  });

  test('switches rankings off', async ({ browser, club, member }) => {
    await using standIn = await openPlatformStandIn(browser, club);

    await standIn.getByLabel('Publish rankings').click();

    await expect(standIn.getByRole('status')).toHaveText('Rankings hidden');
    const { memberships } = await readBody(member.api.GET('/me'));
    expect(memberships[0]?.club.publishesRankings).toBe(false);
  });
});
