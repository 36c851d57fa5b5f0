import { expect, test } from '../support/fixtures.ts';
import { createTournament, setClock } from '../support/platform.ts';
import { openPlatformStandIn } from '../support/platformStandIn.ts';

test("the stand-in page pauses the clock on a member's schedule", async ({
  app,
  browser,
  club,
  member,
}) => {
  const startsAt = new Date().toISOString();
  const tournament = await createTournament(club, { status: 'running', startsAt });
  await setClock(tournament, { elapsedSec: 120 });
  await app.launchAs(member);
  await using standIn = await openPlatformStandIn(browser, club);

  await standIn.getByRole('button', { name: 'Pause' }).click();

  await expect(standIn.getByText('Level 1 · paused')).toBeVisible();
  const pausedTime = await standIn.getByRole('timer').innerText();
  await expect(app.getButton(tournament.title)).toContainText(/paused/i);
  await expect(app.getButton(tournament.title)).toContainText(pausedTime);
});
