import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createMember, type Member } from './accounts.ts';
import { AppDriver } from './AppDriver.ts';
import { Network } from './Network.ts';
import { createClub, type Club } from './platform.ts';

export { expect };

interface Fixtures {
  app: AppDriver;
  /** The app's translations, in the language of the test's locale. */
  t: TFunction;
  network: Network;
  /** A new club with no content. */
  club: Club;
  /** A new active member of `club`. */
  member: Member;
}

export const test = baseTest.extend<Fixtures>({
  async app({ page, locale }, provide) {
    await provide(new AppDriver(page, locale ?? 'en'));
    expect(await page.pageErrors(), 'uncaught errors in the app').toEqual([]);
  },
  t: ({ app }, provide) => provide(app.t),
  network: async ({ page }, provide) => provide(await Network.install(page)),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  club: async ({}, provide) => provide(await createClub()),
  member: async ({ club }, provide) => provide(await createMember(club)),
});
