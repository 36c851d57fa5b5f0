import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { readBody } from '../support/apiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { openMe, pressInSheet } from '../support/memberships.ts';

async function scanScreen(page: Page) {
  const image = PNG.sync.read(await page.screenshot());
  const pixels = new Uint8ClampedArray(image.data);
  // A scanner at the club may not read a light code on a dark background.
  const symbol = jsQR(pixels, image.width, image.height, {
    inversionAttempts: 'dontInvert',
  });
  return { image, symbol };
}

async function decodeScreen(page: Page) {
  return (await scanScreen(page)).symbol?.data;
}

test('Acceptance check 12: Player code', async ({ app, t, member }) => {
  await app.launchAs(member);

  await openMe(app);
  await app.getButton(t('account.playerCodeHint')).click();

  await expect.poll(() => decodeScreen(app.page)).toBe(`pc:${member.profile.playerCode}`);
});

test('A regenerated code replaces the stored one', async ({ app, t, member }) => {
  await app.launchAs(member);
  await app.getButton(t('common.playerCode')).click();

  await app.getButton(t('playerCode.regenerate')).click();
  await pressInSheet(app, t('playerCode.regenerateConfirm'));
  await expect(app.getText(t('playerCode.regenerated'))).toBeVisible();

  const { profile } = await readBody(member.api.GET('/me'));
  expect(profile.playerCode).not.toBe(member.profile.playerCode);
  await expect.poll(() => decodeScreen(app.page)).toBe(`pc:${profile.playerCode}`);
});

test.describe('In the dark theme', () => {
  test.use({ colorScheme: 'dark' });

  test('the code decodes after a cold start offline', async ({ app, t, member, network }) => {
    await app.launchAs(member);
    await app.waitUntilCached(member.profile.playerCode);
    await network.goOffline();
    await app.restart();

    await app.getButton(t('common.playerCode')).click();

    await expect.poll(() => decodeScreen(app.page)).toBe(`pc:${member.profile.playerCode}`);
    expect(app.getFakeCalls('display.maximizeBrightness')).toHaveLength(1);
  });

  test('the code has a white margin of four modules', async ({ app, t, member }) => {
    await app.launchAs(member);
    await app.getButton(t('common.playerCode')).click();
    await expect.poll(() => decodeScreen(app.page)).toBeDefined();

    const { image, symbol } = await scanScreen(app.page);
    if (!symbol) throw new Error('The screenshot has no QR code.');
    const { topLeftCorner: start, bottomRightCorner: end } = symbol.location;
    const moduleSize = (end.x - start.x) / (17 + 4 * symbol.version);
    const isWithin = (x: number, y: number, margin: number) =>
      x > start.x - margin && x < end.x + margin && y > start.y - margin && y < end.y + margin;
    const marginColors = new Set<string>();
    for (let y = 0; y < image.height; y += 1) {
      for (let x = 0; x < image.width; x += 1) {
        // Half a module next to the symbol is left out, for its anti-aliased edge.
        if (!isWithin(x, y, 4 * moduleSize) || isWithin(x, y, moduleSize / 2)) continue;
        const offset = (y * image.width + x) * 4;
        marginColors.add(image.data.toString('hex', offset, offset + 3));
      }
    }

    expect([...marginColors]).toEqual(['ffffff']);
  });
});
