import { screen } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '../../lib/queries/persistence';
import { buildClub, buildMembership } from '../../testing/fixtures';
import { press, pullToRefresh } from '../../testing/interactions';
import { serveResults } from '../../testing/resultsApi';
import { navigateToResults, openResults, typicalResults } from '../../testing/resultsApp';
import { advanceTime, TestApp } from '../../testing/testApp';

const NOT_PUBLISHED_MESSAGE = 'This club does not publish rankings';

/** Longer than the two retries of a server fault. */
const RETRY_DURATION_MS = 5000;

async function launchWithResults() {
  const app = new TestApp();
  serveResults(app.api, { oslo: typicalResults });
  await app.launch();
  return app;
}

describe('Results while a request is slow or fails', () => {
  it('shows a skeleton', async () => {
    const app = await launchWithResults();
    app.api.stall('get', '/clubs/{id}/results');

    await navigateToResults();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows an error, and both lists after Retry', async () => {
    const app = await launchWithResults();
    app.api.refuse('get', '/clubs/{id}/results', 500, 'internal_error');
    app.api.refuse('get', '/clubs/{id}/rankings', 500, 'internal_error');
    await navigateToResults();
    await advanceTime(RETRY_DURATION_MS);
    expect(screen.getByText("Couldn't load this")).toBeOnTheScreen();
    serveResults(app.api, { oslo: typicalResults });

    await press('Retry');

    expect(screen.getByText('New Year Freezeout')).toBeOnTheScreen();
    expect(screen.getByText('Player 1')).toBeOnTheScreen();
  });

  it('keeps the placements, and offers Retry, when only the leaderboard fails', async () => {
    const app = await launchWithResults();
    app.api.refuse('get', '/clubs/{id}/rankings', 500, 'internal_error');

    await navigateToResults();
    await advanceTime(RETRY_DURATION_MS);

    expect(screen.getByText('New Year Freezeout')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the offline state when nothing is cached', async () => {
    const app = await launchWithResults();
    await app.goOffline();

    await navigateToResults();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows results that were never opened after a start with no network', async () => {
    const app = await launchWithResults();
    await app.connect();
    await app.restart({ isOffline: true });

    await navigateToResults();

    expect(screen.getByRole('status')).toHaveTextContent(/Offline/);
    expect(screen.getByText('New Year Freezeout')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rank: 4 of 62')).toBeOnTheScreen();
  });
});

describe('Results of a club that does not publish rankings', () => {
  const memberships = [buildMembership({ club: buildClub({ publishesRankings: false }) })];

  function stopPublishing(app: TestApp) {
    app.me = { ...app.me, memberships };
    app.api.refuse('get', '/clubs/{id}/results', 403, 'rankings_not_published');
    app.api.refuse('get', '/clubs/{id}/rankings', 403, 'rankings_not_published');
  }

  async function stopPublishingLive(app: TestApp) {
    await app.connect();
    stopPublishing(app);
    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'membership' } });
  }

  it('says so, and requests nothing', async () => {
    const app = await openResults(typicalResults, new TestApp({ memberships }));
    await app.connect();

    expect(screen.getByText(NOT_PUBLISHED_MESSAGE)).toBeOnTheScreen();
    expect(app.api.getRequests('get', '/clubs/{id}/results')).toEqual([]);
    expect(app.api.getRequests('get', '/clubs/{id}/rankings')).toEqual([]);
  });

  it('replaces open results and their figures when the socket reports the change', async () => {
    const app = await openResults();

    await stopPublishingLive(app);

    expect(screen.getByText(NOT_PUBLISHED_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Rank/)).toBeNull();
  });

  it('replaces an open full leaderboard', async () => {
    const app = await openResults();
    await press('Show all 62');

    await stopPublishingLive(app);

    expect(screen.getByText(NOT_PUBLISHED_MESSAGE)).toBeOnTheScreen();
  });

  it('learns of the change from a refused request', async () => {
    const app = await openResults();
    stopPublishing(app);

    await pullToRefresh();

    expect(screen.getByText(NOT_PUBLISHED_MESSAGE)).toBeOnTheScreen();
  });

  it('leaves no placement or leaderboard in storage', async () => {
    const app = await openResults();

    await stopPublishingLive(app);
    await app.quit();

    const storedCache = await app.adapters.storage.getItem(CACHE_STORAGE_KEY);
    expect(storedCache).toMatch(/Oslo Pokerklubb/);
    expect(storedCache).not.toMatch(/New Year Freezeout|Player 1/);
  });
});

describe('Results without an active membership', () => {
  it('shows "Membership paused" to a suspended member', async () => {
    const memberships = [buildMembership({ status: 'suspended' })];

    await openResults(typicalResults, new TestApp({ memberships }));

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
  });

  it('offers to join a club to a member with none', async () => {
    await openResults(typicalResults, new TestApp({ memberships: [] }));

    expect(screen.getByRole('button', { name: 'Join by code' })).toBeOnTheScreen();
  });
});
