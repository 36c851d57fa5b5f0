import { screen } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '../../lib/queries/persistence';
import { createContentApp, launchOnThread, sendMessage } from '../../testing/contentApp';
import { bergenClub, buildMembership } from '../../testing/fixtures';
import { enterText, openTab, press, pullToRefresh } from '../../testing/interactions';
import { buildMessage, MessageServer } from '../../testing/messageServer';

const buildTwoMemberships = () => [buildMembership(), buildMembership({ club: bergenClub })];
const getRow = () => screen.getByRole('button', { name: /Oslo Pokerklubb/ });

async function launchOnList(content?: Parameters<typeof createContentApp>[0]) {
  const { app, server } = createContentApp(content);
  await app.launch();
  await app.connect();
  await openTab('Messages');
  return { app, server };
}

describe('The thread list', () => {
  it("shows a thread's last message, its time and the unread count", async () => {
    await launchOnList({ messages: [buildMessage({ readAt: null })] });

    expect(getRow()).toHaveTextContent(/18:42Welcome to the club!1$/);
  });

  it('lists the most recent conversation first', async () => {
    await launchOnList({
      memberships: buildTwoMemberships(),
      messages: [buildMessage({ threadId: 'thread-bergen', sender: 'member', body: 'Thanks' })],
    });

    const [firstRow] = screen.getAllByRole('button', { name: /klubb/ });
    expect(firstRow).toHaveTextContent(/Bergen Kortklubb.*You: Thanks/);
  });

  it("counts every club's unread messages on the tab", async () => {
    await launchOnList({
      memberships: buildTwoMemberships(),
      messages: [
        buildMessage({ readAt: null }),
        buildMessage({ threadId: 'thread-bergen', body: 'Hei', readAt: null }),
      ],
    });

    expect(screen.getByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
  });

  it('counts a message that arrives on the socket', async () => {
    const { app, server } = await launchOnList();

    await app.emit({ type: 'message', data: server.addClubMessage('We start at seven.') });

    expect(getRow()).toHaveTextContent(/We start at seven\./);
    expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
  });

  it('shows a new message after a pull to refresh', async () => {
    const { server } = await launchOnList();
    server.addClubMessage('We start at seven.');

    await pullToRefresh();

    expect(getRow()).toHaveTextContent(/We start at seven\./);
  });

  it('marks a muted thread', async () => {
    await launchOnList({ memberships: [buildMembership({ messagesMuted: true })] });

    expect(screen.getByLabelText('Messages are turned off')).toBeOnTheScreen();
  });

  it('previews a draft', async () => {
    await launchOnThread();
    await enterText('Message the club', 'About\nFriday');

    await press('Back');

    expect(getRow()).toHaveTextContent(/Draft: About Friday/);
  });

  it('previews a message that is waiting to be sent', async () => {
    const { app } = await launchOnThread();
    await app.goOffline();
    await sendMessage('On my way');

    await press('Back');

    expect(getRow()).toHaveTextContent(/Pending: On my way/);
  });

  it('previews a message that the server refused', async () => {
    const { app } = await launchOnThread();
    app.api.refuse('post', '/threads/{id}/messages', 409, 'id_conflict');
    await sendMessage('On my way');

    await press('Back');

    expect(getRow()).toHaveTextContent(/Not sent: On my way/);
  });
});

describe('The states of the thread list', () => {
  it('shows a skeleton while it loads', async () => {
    const { app } = createContentApp();
    app.api.stall('get', '/threads');
    await app.launch();

    await openTab('Messages');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('invites the member to write to a club with no messages', async () => {
    await launchOnList();

    expect(getRow()).toHaveTextContent(/No messages yet\. Say hello!/);
  });

  it('offers to join a club to a member without one', async () => {
    await launchOnList({ memberships: [] });

    expect(screen.getByRole('button', { name: 'Join by code' })).toBeOnTheScreen();
  });

  it('offers Retry after a failed request', async () => {
    const { app } = createContentApp();
    app.api.refuse('get', '/threads', 400, 'malformed_request');
    await app.launch();
    await openTab('Messages');
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    new MessageServer(app, [buildMessage()]);

    await press('Retry');

    expect(getRow()).toHaveTextContent(/Welcome to the club!/);
  });

  it('opens from the cache while offline', async () => {
    const { app } = await launchOnList({ messages: [buildMessage()] });

    await app.restart({ isOffline: true });
    await openTab('Messages');

    expect(getRow()).toHaveTextContent(/Welcome to the club!/);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('says that it is offline when nothing is cached', async () => {
    const { app } = createContentApp();
    app.api.stall('get', '/threads');
    await app.launch();
    await app.goOffline();

    await openTab('Messages');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('removes the last message from the screen and the cache on suspension', async () => {
    const { app } = await launchOnList({ messages: [buildMessage()] });
    app.me.memberships = [buildMembership({ status: 'suspended' })];
    app.api.stall('get', '/threads');

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'membership' } });

    expect(getRow()).toHaveTextContent(/Membership paused$/);
    await app.quit();
    expect(await app.adapters.storage.getItem(CACHE_STORAGE_KEY)).not.toContain('Welcome to');
  });
});
