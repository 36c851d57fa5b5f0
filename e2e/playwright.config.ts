import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

// The tests compute dates in the browser's time zone.
process.env.TZ = 'Europe/Oslo';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Chromium takes a page that Network serves offline for a public site, without loopback access.
    permissions: ['local-network-access'],
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
