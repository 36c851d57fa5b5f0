import type { Browser, Page } from '@playwright/test';

import { apiUrl } from './addresses.ts';
import type { Club } from './platform.ts';

/** Opens the club platform stand-in in a browser context of its own, with `club` selected. */
export async function openPlatformStandIn(browser: Browser, club: Club): Promise<Page> {
  const page = await browser.newPage({ viewport: { width: 1280, height: 900 } });
  await page.goto(`${apiUrl}/dev/`);
  await page.getByRole('combobox', { name: 'Club' }).selectOption(club.id);
  await page.getByText(club.inviteCode).waitFor();
  return page;
}
