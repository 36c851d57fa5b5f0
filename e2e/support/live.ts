import type { Locator } from '@playwright/test';

import type { Member } from './accounts.ts';
import type { AppDriver } from './AppDriver.ts';
import { createTournament, setClock, type Club } from './platform.ts';

export async function startTournament(
  club: Club,
  clock: Parameters<typeof setClock>[1] = {},
  overrides: Parameters<typeof createTournament>[1] = {},
) {
  const startsAt = new Date().toISOString();
  const tournament = await createTournament(club, { status: 'running', startsAt, ...overrides });
  await setClock(tournament, clock);
  return tournament;
}

export async function openLive(
  app: AppDriver,
  ...launchArguments: [Member, Parameters<AppDriver['launch']>[0]?]
) {
  await app.launchAs(...launchArguments);
  await app.getTab(app.t('common.tabs.Live')).click();
}

/** The level's countdown on the screen in front. The one to the next break comes after it. */
export function getCountdown(app: AppDriver): Locator {
  return app.page.getByRole('timer').first();
}
