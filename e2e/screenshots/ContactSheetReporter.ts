import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter';

import baseConfig from '../playwright.config.ts';
import { getFeatureName, screenshotDirectory } from './paths.ts';

interface Capture {
  sheetName: string;
  title: string;
  filePath: string;
}

const capturesPerSheet = 5;

function renderSheet(captures: Capture[]) {
  const figures = captures.map(
    ({ title, filePath }) => `
      <figure style="margin: 0">
        <figcaption style="margin-bottom: 6px">${title.replaceAll('<', '&lt;')}</figcaption>
        <img srcset="data:image/png;base64,${readFileSync(filePath, 'base64')} 2x">
      </figure>`,
  );
  return `
    <main style="display: inline-flex; gap: 12px; padding: 12px; background: #b9c2be; font: 15px sans-serif">
      ${figures.join('')}
    </main>`;
}

/** Puts this run's screenshots side by side, grouped by feature and variant. */
export default class ContactSheetReporter implements Reporter {
  private suite?: Suite;

  onBegin(_: FullConfig, suite: Suite) {
    this.suite = suite;
  }

  async onEnd() {
    const captures = (this.suite?.allTests() ?? []).flatMap((test): Capture[] => {
      const filePath = test.results.at(-1)?.attachments.find(({ name }) => name === 'scene')?.path;
      const sheetName = `${getFeatureName(test.location.file)}-${test.parent.project()?.name}`;
      return filePath ? [{ sheetName, title: test.title, filePath }] : [];
    });

    const browser = await chromium.launch(baseConfig.use?.launchOptions);
    const page = await browser.newPage();
    for (const [sheetName, group] of Map.groupBy(captures, (capture) => capture.sheetName)) {
      for (let index = 0; index * capturesPerSheet < group.length; index++) {
        const start = index * capturesPerSheet;
        const sheetPath = path.join(screenshotDirectory, 'sheets', `${sheetName}-${index + 1}.png`);
        await page.setContent(renderSheet(group.slice(start, start + capturesPerSheet)));
        await page.locator('main').screenshot({ path: sheetPath });
        console.log(sheetPath);
      }
    }
    await browser.close();
  }
}
