import type { Member } from '../support/accounts.ts';
import { expect, test } from '../support/fixtures.ts';
import { updateClub, type Club } from '../support/platform.ts';
import { openResults, publishPlacements, publishRankings } from '../support/results.ts';

const noRankingsMessage = 'This club does not publish rankings';

async function publishResults(club: Club, member: Member) {
  await publishRankings(member, { rank: 57, rowCount: 90 });
  await publishPlacements(club, member, [{ title: 'Omaha Night', position: 3, fieldSize: 24 }]);
}

test('Acceptance check 8: Rankings hidden', async ({ app, club, member }) => {
  await publishResults(club, member);
  await app.launchAs(member);
  await openResults(app);
  await expect(app.getText('Omaha Night')).toBeVisible();

  await updateClub(club, { publishesRankings: false });

  await expect(app.getText(noRankingsMessage)).toBeVisible();
  await expect(app.getText('Omaha Night')).toBeHidden();
  await expect(app.getText('57 of 90')).toBeHidden();
});

test('results appear when a club starts to publish rankings', async ({ app, club, member }) => {
  await publishResults(club, member);
  await updateClub(club, { publishesRankings: false });
  await app.launchAs(member);
  await openResults(app);
  await expect(app.getText(noRankingsMessage)).toBeVisible();

  await updateClub(club, { publishesRankings: true });

  await expect(app.getText('57 of 90')).toBeVisible();
});

test("the member's row needs no scrolling on a small phone, offline", async ({
  app,
  network,
  club,
  member,
}) => {
  await publishResults(club, member);
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.launchAs(member);
  await app.waitUntilCached('Omaha Night');
  await app.waitUntilCached('nextRankRow');
  await network.goOffline();
  await app.restart();

  await openResults(app);

  const myRow = app.page.getByRole('listitem', { name: '57th, You, 357 points, 10.5 behind 56th' });
  await expect(myRow).toBeInViewport({ ratio: 1 });
});

test('the full leaderboard scrolls to its last page', async ({ app, club, member }) => {
  await publishResults(club, member);
  await app.launchAs(member);
  await openResults(app);
  await app.getButton('Show all 90').click();
  await app.page.getByRole('listitem', { name: /^5th/ }).hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    expect(await app.page.getByRole('listitem', { name: /^90th/ }).count()).toBe(1);
  }).toPass();
});
