import { act, fireEvent, screen } from '@testing-library/react-native';

import { createContentApp, launchOnNews, scrollList } from '../../testing/contentApp';
import { bergenClub, buildMembership } from '../../testing/fixtures';
import { openTab, press, pullToRefresh } from '../../testing/interactions';
import { buildPost, buildPosts, serveNews } from '../../testing/newsApi';
import { advanceTime } from '../../testing/testApp';

const LONG_BODY = 'We have rewritten the house rules. '.repeat(20).trim();
const NEWS_INVALIDATION = {
  type: 'invalidate',
  data: { clubId: 'oslo', resource: 'news' },
} as const;

describe('News', () => {
  it("shows a post's title, body and date", async () => {
    await launchOnNews({ posts: [buildPost()] });

    expect(screen.getByRole('heading', { name: 'Season final' })).toBeOnTheScreen();
    expect(screen.getByText('The top eight play in March.')).toBeOnTheScreen();
    expect(screen.getByText('Today 17:05')).toBeOnTheScreen();
  });

  it('shows a short post whole', async () => {
    await launchOnNews({ posts: [buildPost()] });

    expect(screen.queryByRole('button', { name: 'Read more' })).toBeNull();
  });

  it('expands a long post', async () => {
    await launchOnNews({ posts: [buildPost({ body: LONG_BODY })] });
    expect(screen.getByText(LONG_BODY)).toHaveProp('numberOfLines', 4);

    await press('Read more');

    expect(screen.getByText(LONG_BODY)).not.toHaveProp('numberOfLines');
    expect(screen.getByRole('button', { name: 'Show less' })).toBeExpanded();
  });

  it('opens an https link in the browser', async () => {
    const app = await launchOnNews({
      posts: [buildPost({ body: 'See Https://klubb.example/A.' })],
    });

    await press('Https://klubb.example/A', 'link');

    expect(app.adapters.systemApps.openUrl).toHaveBeenCalledWith('https://klubb.example/A');
  });

  it('says so when a link cannot be opened', async () => {
    const app = await launchOnNews({ posts: [buildPost({ body: 'https://klubb.example' })] });
    jest.mocked(app.adapters.systemApps.openUrl).mockRejectedValue(new Error('No browser.'));

    await press('https://klubb.example', 'link');

    expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
  });

  it('shows a new post when the socket reports it', async () => {
    const app = await launchOnNews({});
    await app.connect();
    serveNews(app.api, [buildPost()]);

    await app.emit(NEWS_INVALIDATION);

    expect(screen.getByText('Season final')).toBeOnTheScreen();
  });

  it('shows a new post after a pull to refresh', async () => {
    const app = await launchOnNews({});
    serveNews(app.api, [buildPost()]);

    await pullToRefresh();

    expect(screen.getByText('Season final')).toBeOnTheScreen();
  });

  it("never shows the previous club's posts while another club loads", async () => {
    const app = await launchOnNews({
      posts: [buildPost()],
      memberships: [buildMembership(), buildMembership({ club: bergenClub })],
    });
    app.api.stall('get', '/clubs/{id}/news');

    await press(/Switch club/);
    await press(/Bergen Kortklubb/, 'radio');

    expect(screen.queryByText('Season final')).toBeNull();
  });
});

describe('A picture in a post', () => {
  const launchWithPicture = () => launchOnNews({ posts: [buildPost({ imageUrl: '/files/1' })] });
  const getPicture = () => screen.getByLabelText('Picture for Season final');
  const failPicture = () => fireEvent(getPicture(), 'error', { nativeEvent: { error: '404' } });

  it('offers Retry when it fails to load', async () => {
    await launchWithPicture();
    await failPicture();
    expect(screen.getByText("Couldn't load the picture")).toBeOnTheScreen();

    await press('Retry');

    expect(getPicture()).toBeOnTheScreen();
  });

  it('loads again by itself when the connection returns', async () => {
    const app = await launchWithPicture();
    await app.goOffline();
    await failPicture();

    await app.goOnline();

    expect(getPicture()).toBeOnTheScreen();
  });

  it('can be shown whole when the frame crops it', async () => {
    await launchWithPicture();
    await fireEvent(getPicture(), 'load', {
      nativeEvent: { source: { width: 900, height: 1200 } },
    });

    await press('Show the whole picture');

    expect(getPicture().parent).toHaveStyle({ aspectRatio: 0.75 });
  });
});

describe('A feed of 1,000 posts', () => {
  it('opens with one page', async () => {
    const app = await launchOnNews({ posts: buildPosts(1000) });

    expect(screen.getByText('Post 1')).toBeOnTheScreen();
    expect(app.api.getRequests('get', '/clubs/{id}/news')).toHaveLength(1);
  });

  it('loads the next page at the end of the list', async () => {
    await launchOnNews({ posts: buildPosts(1000) });

    await scrollList(2600);

    expect(screen.getByText('Post 31')).toBeOnTheScreen();
  });

  it('scrolls to the post of a tapped notification', async () => {
    const app = await launchOnNews({ posts: buildPosts(1000) });
    expect(screen.queryByText('Post 20')).toBeNull();
    const data = { category: 'news', clubId: 'oslo', target: 'news', targetId: 'post-20' } as const;

    await act(() => app.device.emitPush({ title: '', body: '', data, isOpened: true }));
    await advanceTime(0);

    expect(await screen.findByText('Post 20')).toBeOnTheScreen();
  });

  it('refetches at most two pages once the member has left it', async () => {
    const app = await launchOnNews({ posts: buildPosts(1000) });
    await app.connect();
    for (const offset of [2600, 5600, 8600]) await scrollList(offset);
    await scrollList(0);
    await openTab('Schedule');
    const earlierCount = app.api.getRequests('get', '/clubs/{id}/news').length;

    await app.emit(NEWS_INVALIDATION);

    expect(app.api.getRequests('get', '/clubs/{id}/news')).toHaveLength(earlierCount + 2);
  });
});

describe('The states of News', () => {
  it('shows a skeleton, and a spinner after 1 s', async () => {
    const { app } = createContentApp();
    app.api.stall('get', '/clubs/{id}/news');
    await app.launch();
    await openTab('News');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByTestId('spinner')).toBeOnTheScreen();
  });

  it('offers the schedule when the club has no posts', async () => {
    await launchOnNews({});
    expect(screen.getByText('No news yet')).toBeOnTheScreen();

    await press('See the schedule');

    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('offers Retry after a failed request', async () => {
    const { app } = createContentApp();
    app.api.refuse('get', '/clubs/{id}/news', 400, 'malformed_request');
    await app.launch();
    await openTab('News');
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    serveNews(app.api, [buildPost()]);

    await press('Retry');

    expect(screen.getByText('Season final')).toBeOnTheScreen();
  });

  it('opens offline after a restart, although the tab was never opened', async () => {
    const { app } = createContentApp({ posts: [buildPost()] });
    await app.launch();
    await app.connect();

    await app.restart({ isOffline: true });
    await openTab('News');

    expect(screen.getByText('Season final')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('caches a post that arrives before the tab is opened', async () => {
    const { app } = createContentApp();
    await app.launch();
    await app.connect();
    serveNews(app.api, [buildPost()]);
    await app.emit(NEWS_INVALIDATION);

    await app.goOffline();
    await openTab('News');

    expect(screen.getByText('Season final')).toBeOnTheScreen();
  });

  it('says that it is offline when nothing is cached', async () => {
    const { app } = createContentApp();
    await app.launch();
    await app.goOffline();

    await openTab('News');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows "Membership paused" to a suspended member', async () => {
    await launchOnNews({
      posts: [buildPost()],
      memberships: [buildMembership({ status: 'suspended' })],
    });

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.queryByText('Season final')).toBeNull();
  });
});
