import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { PushData } from '../../src/adapters/types.ts';
import type { Account } from './accounts.ts';
import { apiUrl } from './addresses.ts';
import type { AppDriver } from './AppDriver.ts';

interface Push {
  title: string;
  body: string;
  data: PushData;
}

/** Returns the pushes that have reached the app, which must be launched with `receivesPushes`. */
export function getReceivedPushes(app: AppDriver): Push[] {
  return app.getFakeCalls('push.receive') as Push[];
}

/** Waits until the server has accepted the app's token `registrationCount` times. */
export async function waitUntilRegistered(app: AppDriver, registrationCount = 1): Promise<void> {
  await expect
    .poll(() => app.getFakeCalls('push.register').length)
    .toBeGreaterThanOrEqual(registrationCount);
}

/** Registers another phone for `account`. Returns a function that counts the pushes sent to it. */
export async function registerOtherPhone(account: Account): Promise<() => Promise<number>> {
  const token = randomUUID();
  await account.api.POST('/devices', { body: { token, platform: 'android', locale: 'en' } });
  return async () => {
    const response = await fetch(`${apiUrl}/dev/pushes?token=${token}`);
    return ((await response.json()) as { items: Push[] }).items.length;
  };
}
