import { randomUUID } from 'node:crypto';

import type { Member } from './accounts.ts';
import { readBody } from './apiClient.ts';
import type { AppDriver } from './AppDriver.ts';
import { platformApi, withId } from './platform.ts';

export async function openThreadList(app: AppDriver): Promise<void> {
  await app.getTab(app.t('common.tabs.Messages')).click();
}

export async function openThread(app: AppDriver, clubName: string): Promise<void> {
  await openThreadList(app);
  await app.getButton(clubName).filter({ hasText: clubName }).last().click();
  await app.getButton(app.t('messages.menu')).waitFor();
}

export function getComposer(app: AppDriver) {
  return app.getField(app.t('messages.composer.label'));
}

export function getSendButton(app: AppDriver) {
  return app.page.getByRole('button', { name: app.t('messages.composer.send'), exact: true });
}

export async function sendMessage(app: AppDriver, text: string): Promise<void> {
  await getComposer(app).fill(text);
  await getSendButton(app).click();
}

/** Sends a message as `member` without the app. */
export function sendMemberMessage({ api, membership }: Member, text: string) {
  const body = { id: randomUUID(), body: text };
  return readBody(api.POST('/threads/{id}/messages', { ...withId(membership.threadId), body }));
}

/** Returns the bodies that the club sees in the member's thread, oldest first. */
export async function getStoredBodies({ membership }: Member): Promise<string[]> {
  const page = await readBody(
    platformApi.GET('/threads/{id}/messages', withId(membership.threadId)),
  );
  return page.items.map(({ body }) => body).reverse();
}
