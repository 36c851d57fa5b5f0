import { createMember, seededMember, type Member } from '../support/accounts.ts';
import type { AppDriver } from '../support/AppDriver.ts';
import {
  createClub,
  platformApi,
  sendClubMessage,
  setMembershipStatus,
  withId,
} from '../support/platform.ts';
import {
  getComposer,
  openThread,
  openThreadList,
  sendMemberMessage,
  sendMessage,
} from '../support/threads.ts';
import { expect, scene } from './scene.ts';

const threadsPath = /^\/threads$/;
const messagesPath = /\/messages$/;
const serverError = { status: 500, code: 'internal_error' };

async function launchOnList(app: AppDriver, member: { login: string }) {
  await app.launchAs(member);
  await openThreadList(app);
}

async function launchOnThread(app: AppDriver, member: Member) {
  await app.launchAs(member);
  await openThread(app, member.membership.club.name);
}

async function launchOnConversation(app: AppDriver, member: Member) {
  const { threadId } = member.membership;
  await sendClubMessage(
    threadId,
    'Welcome, Kari! The house rules are at https://example.com/rules',
  );
  const { id } = await sendMemberMessage(member, 'My bus is late. Can I still join tonight?');
  await platformApi.PUT('/threads/{id}/read', { ...withId(threadId), body: { messageId: id } });
  await sendClubMessage(threadId, 'Yes, late entry is open until 20:10.');
  await sendMemberMessage(member, 'Thanks!');
  await launchOnThread(app, member);
  await expect(app.getText('Thanks!')).toBeVisible();
}

async function openReportForm(app: AppDriver) {
  await app.getButton(app.t('messages.menu')).click();
  await app.getButton(app.t('messages.report.title')).click();
}

scene('list', async ({ app }) => {
  await launchOnList(app, seededMember);
  await expect(app.getButton('Bergen Kortklubb')).toBeVisible();
});

scene('list offline with a pending message', async ({ app, t, network, member }) => {
  await launchOnConversation(app, member);
  await network.goOffline();
  await sendMessage(app, 'Is there a seat on Friday too?');
  await app.getButton(t('common.back')).click();
  await expect(app.getText(t('messages.listHint'))).toBeVisible();
});

scene('list with a long name', async ({ app, t }) => {
  await launchOnList(app, { login: 'alexandra' });
  await expect(app.getText(t('messages.listHint'))).toBeVisible();
});

scene('list with a paused membership', async ({ app, t }) => {
  await launchOnList(app, { login: 'sindre' });
  await expect(app.getText(t('messages.listHint'))).toBeVisible();
});

scene('list with an undeliverable message', async ({ app, t, network, member }) => {
  await launchOnConversation(app, member);
  await network.goOffline();
  await sendMessage(app, 'Is there a seat on Friday too?');
  await app.getButton(t('common.back')).click();
  await setMembershipStatus(member.membership.id, 'suspended');
  await network.goOnline();
  await app.getButton(t('common.writeRefused.message')).click();
  await expect(app.getText(t('messages.undeliverableTitle'))).toBeVisible();
});

scene('list without a club', async ({ app, t }) => {
  await launchOnList(app, { login: 'nora' });
  await expect(app.getButton(t('clubs.joinByCode'))).toBeVisible();
});

scene('list loading', async ({ app, network }) => {
  await network.overrideRequests(threadsPath, 'stall');
  await launchOnList(app, seededMember);
  await expect(app.page.getByTestId('spinner')).toBeVisible();
});

scene('list error', async ({ app, t, network, member }) => {
  await network.overrideRequests(threadsPath, serverError);
  await launchOnList(app, member);
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
});

scene('list offline with nothing cached', async ({ app, t, network, member }) => {
  await network.overrideRequests(threadsPath, 'abort');
  await launchOnList(app, member);
  await network.goOffline();
  await expect(app.getText(t('common.offlineTitle')).last()).toBeVisible();
});

scene('thread', async ({ app, member }) => {
  await launchOnConversation(app, member);
  await getComposer(app).fill('See you at the table');
});

scene('thread offline', async ({ app, t, network }) => {
  // The seeded member's unread message must stay unread for the other scenes.
  await network.overrideRequests(/\/read$/, 'stall');
  await app.launchAs(seededMember);
  await openThread(app, 'Oslo Pokerklubb');
  await expect(app.page.getByLabel(/^Oslo Pokerklubb, /).first()).toBeVisible();
  await network.goOffline();
  await sendMessage(app, 'Great, thank you! Is there a seat on Friday too?');
  await expect(app.getText(t('messages.delivery.pending'))).toBeVisible();
});

scene('thread muted', async ({ app, t }) => {
  await app.launchAs(seededMember);
  await openThread(app, 'Bergen Kortklubb');
  await expect(app.getButton(t('messages.unmute'))).toBeVisible();
  await expect(app.page.getByLabel(/^Bergen Kortklubb, /).first()).toBeVisible();
});

scene('thread with a long name', async ({ app }) => {
  const name = 'Kristiansund og Omegn Selskapelige Kort- og Pokerforening KO';
  const club = await createClub({ name, brandColor: '#FFFF00' });
  await launchOnConversation(app, await createMember(club));
});

scene('failed message', async ({ app, t, network, member }) => {
  await launchOnConversation(app, member);
  await network.overrideRequests(messagesPath, { status: 422, code: 'validation_failed' });
  await sendMessage(app, 'Is there a seat on Friday too?');
  await app.getButton(t('common.writeRefused.message')).click();
  await expect(app.getButton(t('common.retry'))).toBeVisible();
});

scene('delete confirmation', async ({ app, t, network, member }) => {
  await launchOnConversation(app, member);
  await network.overrideRequests(messagesPath, { status: 422, code: 'validation_failed' });
  await sendMessage(app, 'Is there a seat on Friday too?');
  await app.getButton(t('common.writeRefused.message')).click();
  await app.getButton(t('messages.delete')).click();
  await expect(app.getButton(t('messages.deleteConfirm'))).toBeInViewport();
});

scene('text too long', async ({ app, member }) => {
  await launchOnConversation(app, member);
  await getComposer(app).fill('About the house rules. '.repeat(88));
  await expect(app.page.getByRole('alert')).toBeVisible();
});

scene('menu', async ({ app, t, member }) => {
  await launchOnConversation(app, member);
  await app.getButton(t('messages.menu')).click();
  await expect(app.getButton(t('messages.report.title'))).toBeInViewport();
});

scene('report', async ({ app, t, member }) => {
  await launchOnThread(app, member);
  await openReportForm(app);
  await app.page.getByRole('radio', { name: t('messages.report.reasons.spam') }).click();
});

scene('report offline', async ({ app, t, network, member }) => {
  await launchOnThread(app, member);
  await network.goOffline();
  await openReportForm(app);
  await expect(app.getText(t('messages.report.offline'))).toBeVisible();
});

scene('thread empty', async ({ app, t, member }) => {
  await launchOnThread(app, member);
  await expect(app.getText(t('messages.emptyTitle'))).toBeVisible();
});

scene('thread loading', async ({ app, network, member }) => {
  await network.overrideRequests(messagesPath, 'stall');
  await launchOnThread(app, member);
  await expect(app.page.getByTestId('spinner')).toBeVisible();
});

scene('thread error', async ({ app, t, network, member }) => {
  await network.overrideRequests(messagesPath, serverError);
  await launchOnThread(app, member);
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
});

scene('thread offline with nothing cached', async ({ app, t, network, member }) => {
  await network.overrideRequests(messagesPath, 'abort');
  await launchOnThread(app, member);
  await network.goOffline();
  await expect(app.getText(t('common.offlineTitle')).last()).toBeVisible();
});

scene('thread with a paused membership', async ({ app, t, member }) => {
  await setMembershipStatus(member.membership.id, 'suspended');
  await launchOnThread(app, member);
  await expect(app.getText(t('clubs.pausedTitle'))).toBeVisible();
});
