import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config.ts';

const locales = { en: 'en-GB', nb: 'nb-NO' };
const viewports = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** One project for each variant, named like `light-en-390`. */
const projects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  Object.entries(locales).flatMap(([language, locale]) =>
    viewports.map((viewport) => ({
      name: `${colorScheme}-${language}-${viewport.width}`,
      use: { colorScheme, locale, viewport },
    })),
  ),
);

export default defineConfig(baseConfig, {
  testMatch: '*.scenes.ts',
  reporter: [['list'], ['./screenshots/ContactSheetReporter.ts']],
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects,
});
