import type { Locator } from '@playwright/test';

import { seededMember } from '../support/accounts.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import { setMembershipStatus } from '../support/platform.ts';
import { expect, scene } from './scene.ts';

const newsPath = /\/news$/;

async function launchOnNews(app: AppDriver, member: { login: string }) {
  await app.launchAs(member);
  await app.getTab(app.t('common.tabs.News')).click();
}

/** The list renders only the posts near the screen, so `target` may not exist before a scroll. */
async function scrollToCenter(app: AppDriver, target: Locator) {
  await app.getText('Season final').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 400);
    await expect(target).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await expect(async () => {
    await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();
}

scene('feed', async ({ app }) => {
  await launchOnNews(app, seededMember);
  await expect(app.getText('Season final')).toBeVisible();
});

scene('poll before voting', async ({ app }) => {
  await launchOnNews(app, seededMember);
  await scrollToCenter(app, app.getText('What should we try?'));
});

scene('long post', async ({ app, t }) => {
  await launchOnNews(app, seededMember);
  await scrollToCenter(app, app.getButton(t('news.readMore')));
});

scene('long post expanded', async ({ app, t }) => {
  await launchOnNews(app, seededMember);
  await scrollToCenter(app, app.getButton(t('news.readMore')));
  await app.getButton(t('news.readMore')).click();
  await expect(app.getButton(t('news.showLess'))).toBeVisible();
});

scene('closed poll', async ({ app }) => {
  await launchOnNews(app, seededMember);
  await scrollToCenter(app, app.getText('What should the kitchen serve?'));
});

scene('long texts', async ({ app }) => {
  await launchOnNews(app, { login: 'alexandra' });
  await expect(app.page.getByRole('radio').first()).toBeVisible();
});

scene('offline with a pending vote', async ({ app, t, network }) => {
  await launchOnNews(app, seededMember);
  await expect(app.getText('Season final')).toBeVisible();
  await network.goOffline();
  await app.page.getByRole('radio').nth(1).click();
  await expect(app.getText(t('news.poll.pending'))).toBeVisible();
});

scene('picture loading', async ({ app, network }) => {
  await network.overrideRequests(/^\/files\//, 'stall');
  await launchOnNews(app, seededMember);
  await scrollToCenter(app, app.getText('New chips and two more tables'));
});

scene('picture failed', async ({ app, t, network }) => {
  await network.overrideRequests(/^\/files\//, 'abort');
  await launchOnNews(app, seededMember);
  await scrollToCenter(app, app.getText(t('news.image.failed')).first());
});

scene('loading', async ({ app, network, member }) => {
  await network.overrideRequests(newsPath, 'stall');
  await launchOnNews(app, member);
  await expect(app.page.getByTestId('spinner')).toBeVisible();
});

scene('empty', async ({ app, t, member }) => {
  await launchOnNews(app, member);
  await expect(app.getText(t('news.emptyTitle'))).toBeVisible();
});

scene('error', async ({ app, t, network, member }) => {
  await network.overrideRequests(newsPath, { status: 500, code: 'internal_error' });
  await launchOnNews(app, member);
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
});

scene('offline with nothing cached', async ({ app, t, network, member }) => {
  await network.overrideRequests(newsPath, 'abort');
  await launchOnNews(app, member);
  await network.goOffline();
  await expect(app.getText(t('common.offlineTitle')).last()).toBeVisible();
});

scene('membership paused', async ({ app, t, member }) => {
  await setMembershipStatus(member.membership.id, 'suspended');
  await launchOnNews(app, member);
  await expect(app.getText(t('clubs.pausedTitle')).last()).toBeVisible();
});
