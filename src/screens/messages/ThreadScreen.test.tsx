import { screen } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '../../lib/queries/persistence';
import {
  createContentApp,
  launchOnThread,
  openThread,
  scrollList,
  sendMessage,
} from '../../testing/contentApp';
import { bergenClub, buildMembership } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { buildMessage, MessageServer } from '../../testing/messageServer';
import { buildPosts } from '../../testing/newsApi';
import { advanceTime, type TestApp } from '../../testing/testApp';
import { getTheme } from '../../theme';

/** Returns the texts of the matching bubbles, oldest first. The inverted list starts with the newest. */
function getBubbleTexts(pattern: RegExp): unknown[] {
  return screen
    .getAllByText(pattern)
    .map((element) => element.children[0])
    .reverse();
}

function buildMessages(count: number, suffix = '') {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({ id: `message-${index + 1}`, body: `Message ${index + 1}${suffix}` }),
  );
}

const getReadMarks = (app: TestApp) => app.api.getRequests('put', '/threads/{id}/read');
const countPageRequests = (app: TestApp) =>
  app.api.getRequests('get', '/threads/{id}/messages').length;

describe('A thread', () => {
  it('labels each day once', async () => {
    await launchOnThread({
      messages: [
        '2027-01-09T11:10',
        '2027-01-11T11:10',
        '2027-01-12T09:00',
        '2027-01-12T11:10',
      ].map((time) => buildMessage({ body: time, sentAt: `${time}:00.000Z` })),
    });

    for (const label of ['Saturday', 'Yesterday', 'Today']) {
      expect(screen.getAllByText(label)).toHaveLength(1);
    }
  });

  it('lists a message that is sent at 00:15 under "Today"', async () => {
    const { app } = createContentApp();
    jest.setSystemTime(new Date('2027-01-13T00:15:00+01:00'));
    await app.launch();
    await openThread();

    await sendMessage('Good night');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByLabelText('You, 00:15, Sent')).toBeOnTheScreen();
  });

  it("is drawn in its own club's color, whichever club is selected", async () => {
    const brandColor = '#1D4ED8';
    const { app } = createContentApp({
      memberships: [buildMembership(), buildMembership({ club: { ...bergenClub, brandColor } })],
      messages: [buildMessage({ threadId: 'thread-bergen', sender: 'member', body: 'Hei' })],
    });
    await app.launch();

    await openThread('Bergen Kortklubb');

    const backgroundColor = getTheme('light', brandColor).colors.brandFill;
    expect(screen.getByText('Hei').parent).toHaveStyle({ backgroundColor });
  });

  it('shows a reply from the socket once, without refetching the thread', async () => {
    const { app, server } = await launchOnThread();
    const earlierCount = countPageRequests(app);
    const event = { type: 'message', data: server.addClubMessage('See you soon') } as const;

    await app.emit(event);
    await app.emit(event);

    expect(screen.getAllByText('See you soon')).toHaveLength(1);
    expect(countPageRequests(app)).toBe(earlierCount);
  });

  it('shows two messages from while the socket was down once each, in order', async () => {
    const { app, server } = await launchOnThread();
    await app.goOffline();
    server.addClubMessage('Reply one');
    server.addClubMessage('Reply two');

    await app.goOnline();
    await app.connect();

    expect(getBubbleTexts(/^Reply/)).toEqual(['Reply one', 'Reply two']);
  });

  it('shows that the club has read a message', async () => {
    const { app, server } = await launchOnThread();
    await sendMessage('Is there a seat?');
    server.markRead('thread-oslo', 'member');

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'threads' } });

    expect(screen.getByLabelText('You, 20:47, Read')).toBeOnTheScreen();
  });
});

describe('Read marks', () => {
  const buildUnreadMessage = () => buildMessage({ id: 'unread', readAt: null });

  it('clears the unread count when the thread is opened', async () => {
    const { app } = await launchOnThread({ messages: [buildUnreadMessage()] });

    await press('Back');

    expect(getReadMarks(app).map(({ body }) => body)).toEqual([{ messageId: 'unread' }]);
    expect(screen.getByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  });

  it('marks nothing while the app is in the background', async () => {
    const { app, server } = await launchOnThread();
    await app.setAppState('background');
    server.addClubMessage('Are you coming?');

    await app.goOffline();
    await app.goOnline();

    expect(screen.getByText('Are you coming?')).toBeOnTheScreen();
    expect(getReadMarks(app)).toEqual([]);
  });

  it('keeps a mark that was made offline across a restart, and sends it on reconnect', async () => {
    const { app } = createContentApp({ messages: [buildUnreadMessage()] });
    await app.launch();
    await app.connect();
    await app.goOffline();
    await openThread();
    await app.restart({ isOffline: true });
    expect(screen.getByRole('tab', { name: 'Messages' })).toBeOnTheScreen();

    await app.goOnline();

    expect(getReadMarks(app)).toHaveLength(1);
  });
});

describe('A thread of 5,000 messages', () => {
  it('opens with one page, at the latest message', async () => {
    const { app } = await launchOnThread({ messages: buildMessages(5000) });

    expect(screen.getByText('Message 5000')).toBeOnTheScreen();
    expect(countPageRequests(app)).toBe(1);
  });

  it('loads older messages as the member scrolls back', async () => {
    await launchOnThread({ messages: buildMessages(5000) });

    await scrollList(2600);

    expect(screen.getByText('Message 4970')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go to the latest message' })).toBeOnTheScreen();
  });

  it('refetches at most two pages after the member has left it', async () => {
    const { app } = await launchOnThread({ messages: buildMessages(5000) });
    for (const offset of [2600, 5600, 8600]) await scrollList(offset);
    await press('Back');
    const earlierCount = countPageRequests(app);

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'threads' } });
    await openThread();

    expect(countPageRequests(app)).toBe(earlierCount + 2);
  });

  it('keeps the stored cache under 2 MB, with a feed of 1,000 posts of the longest kind', async () => {
    const { app } = await launchOnThread({
      messages: buildMessages(5000, '🃏'.repeat(1980)),
      posts: buildPosts(1000, { body: 'ø'.repeat(20_000) }),
    });
    for (const offset of [2600, 5600, 8600]) await scrollList(offset);

    await app.quit();

    const storedCache = (await app.adapters.storage.getItem(CACHE_STORAGE_KEY)) ?? '';
    expect(storedCache).toContain('Message 5000');
    expect(Buffer.byteLength(storedCache)).toBeLessThan(2_000_000);
  });
});

describe('The states of a thread', () => {
  it('shows a skeleton, and a spinner after 1 s', async () => {
    const { app } = createContentApp();
    app.api.stall('get', '/threads/{id}/messages');
    await app.launch();
    await openThread();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByTestId('spinner')).toBeOnTheScreen();
  });

  it('invites the member to write when it is empty', async () => {
    await launchOnThread();

    expect(screen.getByText(/^Write to Oslo Pokerklubb below/)).toBeOnTheScreen();
  });

  it('offers Retry after a failed request', async () => {
    const { app } = createContentApp();
    app.api.refuse('get', '/threads/{id}/messages', 400, 'malformed_request');
    await app.launch();
    await openThread();
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    new MessageServer(app, [buildMessage()]);

    await press('Retry');

    expect(screen.getByText('Welcome to the club!')).toBeOnTheScreen();
  });

  it('opens offline after a restart, although it was never opened', async () => {
    const { app } = createContentApp({ messages: [buildMessage()] });
    await app.launch();
    await app.connect();

    await app.restart({ isOffline: true });
    await openThread();

    expect(screen.getByText('Welcome to the club!')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('accepts a message while offline with nothing cached', async () => {
    const { app } = createContentApp({ messages: [buildMessage()] });
    await app.launch();
    await app.goOffline();
    await openThread();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await sendMessage('On my way');

    expect(screen.getByLabelText('You, 20:47, Pending')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't load more.")).toBeOnTheScreen();
  });

  it('is replaced by "Membership paused" when the member is suspended', async () => {
    const { app } = await launchOnThread({ messages: [buildMessage()] });
    app.me.memberships = [buildMembership({ status: 'suspended' })];

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'membership' } });

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.queryByText('Welcome to the club!')).toBeNull();
  });
});
