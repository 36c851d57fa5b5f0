import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures.ts';
import { getCountdown, openLive, startTournament } from '../support/live.ts';
import { setClock } from '../support/platform.ts';

async function readSeconds(countdown: Locator): Promise<number> {
  const parts = (await countdown.innerText()).split(':');
  return parts.reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

/** Waits until `countdown` is within a second of the time that is left until `endsAt`. */
async function expectCountdownTo(countdown: Locator, endsAt: number) {
  await expect
    .poll(async () =>
      Math.abs((await readSeconds(countdown)) - Math.ceil((endsAt - Date.now()) / 1000)),
    )
    .toBeLessThanOrEqual(1);
}

/** Asserts that the text is inside the viewport, on one line, and not cut by an ellipsis. */
async function expectWholeOnOneLine(text: Locator) {
  await text.scrollIntoViewIfNeeded();
  await expect(text).toBeInViewport({ ratio: 0.999 });
  const { lineCount, overflowWidth } = await text.evaluate((element) => ({
    lineCount: Math.round(element.scrollHeight / parseFloat(getComputedStyle(element).lineHeight)),
    overflowWidth: element.scrollWidth - element.clientWidth,
  }));
  expect({ lineCount, overflowWidth }).toEqual({ lineCount: 1, overflowWidth: 0 });
}

test('Acceptance check 6: Live clock from stand-in', async ({ app, page, club, member }) => {
  const tournament = await startTournament(club);
  await page.clock.install();
  await openLive(app, member);
  await expect(app.getText('of 10 min')).toBeVisible();
  const countdown = getCountdown(app);

  const { levelStartedAt } = await setClock(tournament, { elapsedSec: 120 });

  await expectCountdownTo(countdown, Date.parse(levelStartedAt) + 600_000);
  const firstReading = await readSeconds(countdown);
  await expect.poll(() => readSeconds(countdown)).toBeLessThan(firstReading);

  await setClock(tournament, { levelStartedAt, pausedRemainingSec: 480 });

  await expect(countdown).toHaveText('08:00', { timeout: 2000 });
  await page.clock.runFor(5000);
  await expect(countdown).toHaveText('08:00');
  await expect(app.getText('Clock paused')).toBeVisible();
});

test('Acceptance check 7: Break shown', async ({ app, page, club, member }) => {
  const tournament = await startTournament(club, { currentLevelIndex: 1, elapsedSec: 300 });
  await openLive(app, member);
  await expect(app.getText('Level 2')).toBeVisible();

  const { levelStartedAt } = await setClock(tournament, { currentLevelIndex: 2 });

  await expect(page.getByRole('status')).toContainText(/Break.*Play resumes at \d\d:\d\d/);
  await expectCountdownTo(getCountdown(app), Date.parse(levelStartedAt) + 600_000);
});

test('a pause that was missed offline shows after the reconnect', async ({
  app,
  network,
  club,
  member,
}) => {
  const tournament = await startTournament(club);
  await openLive(app, member);
  await expect(app.getText('of 10 min')).toBeVisible();
  await network.goOffline();
  await expect(app.getText('Reconnecting')).toBeVisible();
  await setClock(tournament, { pausedRemainingSec: 123 });

  await network.goOnline();

  await expect(getCountdown(app)).toHaveText('02:03');
  await expect(app.getText('Reconnecting')).toBeHidden();
});

for (const { locale, blinds } of [
  { locale: 'en-GB', blinds: ['1,250 / 2,500', '100,000 / 200,000'] },
  { locale: 'nb-NO', blinds: ['1 250 / 2 500', '100 000 / 200 000'] },
]) {
  test.describe(`on a 320 pt screen in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    for (const currentLevelIndex of [0, 1]) {
      test(`blinds of ${blinds[currentLevelIndex]} are shown in full on one line`, async ({
        app,
        club,
        member,
      }) => {
        const smallLevel = {
          kind: 'level',
          durationSec: 5400,
          smallBlind: 1250,
          bigBlind: 2500,
        } as const;
        const largeLevel = { ...smallLevel, smallBlind: 100_000, bigBlind: 200_000 };
        await startTournament(club, { currentLevelIndex }, { levels: [smallLevel, largeLevel] });

        await openLive(app, member);

        await expectWholeOnOneLine(getCountdown(app).getByText(/^1:\d\d:\d\d$/));
        // The blinds in play, and those in the "Next level" tile. Schedule's card has them too.
        for (const text of blinds.slice(currentLevelIndex)) {
          await expectWholeOnOneLine(app.getText(text).last());
        }
      });
    }
  });
}
