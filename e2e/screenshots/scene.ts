import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from '../support/fixtures.ts';
import { getFeatureName, screenshotDirectory } from './paths.ts';

export { expect } from '../support/fixtures.ts';

const maxCaptureCount = 6;

/** A 390 pt phone has a notch and a home indicator. A 320 pt one has only a status bar. */
async function simulateSafeArea(page: Page) {
  const insets = page.viewportSize()?.width === 390 ? { top: 47, bottom: 34 } : { top: 20 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Captures until two images are equal, so that a transition or an image load has finished. */
async function captureSettledScreen(page: Page, filePath: string) {
  let previousImage: Buffer | undefined;
  for (let count = 0; count < maxCaptureCount; count++) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/** Declares a scene like a test. The screen is captured when the function returns. */
export const scene = test.extend<{ capture: void }>({
  capture: [
    async ({ app }, runScene, testInfo) => {
      await simulateSafeArea(app.page);
      await runScene();
      if (testInfo.status !== 'passed') return;
      const fileName = `${testInfo.title.toLowerCase().replace(/[^\p{L}\d]+/gu, '-')}.png`;
      const feature = getFeatureName(testInfo.file);
      const filePath = path.join(screenshotDirectory, testInfo.project.name, feature, fileName);
      await captureSettledScreen(app.page, filePath);
      testInfo.attachments.push({ name: 'scene', path: filePath, contentType: 'image/png' });
    },
    { auto: true },
  ],
});
