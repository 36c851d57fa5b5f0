import { screen } from '@testing-library/react-native';

import { bergenClub, buildMembership } from '../../testing/fixtures';
import { press, pullToRefresh } from '../../testing/interactions';
import {
  buildPlacement,
  buildRankingRows,
  CURRENT_SEASON,
  serveResults,
} from '../../testing/resultsApi';
import { navigateToResults, openResults, typicalResults } from '../../testing/resultsApp';
import { TestApp } from '../../testing/testApp';

describe('Results', () => {
  it("shows the member's rank, points and best finish in the header", async () => {
    await openResults();

    expect(screen.getByLabelText('Rank: 4 of 62')).toBeOnTheScreen();
    expect(screen.getByLabelText('Points: 590')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best finish: 3rd')).toBeOnTheScreen();
  });

  it("shows a placement's event, date, position, field size and points", async () => {
    await openResults({ placements: [buildPlacement({ points: 42.5 })] });

    const row = screen.getByLabelText('New Year Freezeout, 8 January, 3rd of 24, 42.5 points');
    expect(row).toHaveTextContent('3New Year Freezeout8 Januaryof 2442.5 pts');
  });

  it('adds the year to the date of a placement from another year', async () => {
    await openResults({ placements: [buildPlacement({ startsAt: '2026-12-18T18:00:00.000Z' })] });

    expect(screen.getByText('18 December 2026')).toBeOnTheScreen();
  });

  it('describes the chart, in which 5th of 101 is better than 2nd of 3', async () => {
    await openResults({
      placements: [
        buildPlacement({ id: 'latest', position: 2, fieldSize: 3 }),
        buildPlacement({ id: 'earlier', position: 5, fieldSize: 101 }),
      ],
    });

    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      'Chart of your last 2 placements. Best: 5th of 101. Latest: 2nd of 3. On average you finished ahead of 73% of the other players.',
    );
  });

  it('draws no chart of a single placement', async () => {
    await openResults({ placements: [buildPlacement()] });

    expect(screen.queryByRole('img', { name: /^Chart/ })).toBeNull();
  });

  it('loads the next page of placements', async () => {
    const placements = Array.from({ length: 31 }, (_, index) => buildPlacement({ id: `${index}` }));
    const app = await openResults({ placements });

    await press('Show more');

    expect(app.api.getRequests('get', '/clubs/{id}/results').at(-1)?.query.cursor).toBe('30');
  });

  it('shows new results when the socket reports them', async () => {
    const app = await openResults({});
    await app.connect();
    serveResults(app.api, { oslo: typicalResults });

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'results' } });

    expect(screen.getByText('New Year Freezeout')).toBeOnTheScreen();
  });

  it('shows a new leaderboard after a pull to refresh', async () => {
    const app = await openResults();
    serveResults(app.api, { oslo: { seasons: [[CURRENT_SEASON, buildRankingRows(63, 2)]] } });

    await pullToRefresh();

    expect(screen.getByLabelText('Rank: 2 of 63')).toBeOnTheScreen();
  });

  it('uses Norwegian ordinals and decimals in Bokmål', async () => {
    const app = new TestApp();
    const preferences = JSON.stringify({ state: { language: 'nb' }, version: 0 });
    await app.adapters.storage.setItem('klover.preferences', preferences);
    const rows = [
      { rank: 1, points: 30 },
      { rank: 2, points: 27.5, isMe: true },
    ];
    serveResults(app.api, { oslo: { seasons: [[CURRENT_SEASON, rows]] } });
    await app.launch();

    await press('Meg', 'tab');
    await press('Resultater');

    expect(screen.getByLabelText('2. plass, Du, 27,5 poeng, 2,5 bak 1. plass')).toBeOnTheScreen();
  });
});

describe('Results with little to show', () => {
  it('offers the schedule when the club has published nothing', async () => {
    await openResults({});
    expect(screen.getByText('No results yet')).toBeOnTheScreen();

    await press('See the schedule');

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });

  it('says that the member has no placement under a published leaderboard', async () => {
    await openResults({ seasons: typicalResults.seasons });

    expect(screen.getByText(/Play a tournament/)).toBeOnTheScreen();
  });

  it('says that no leaderboard is published above the placements', async () => {
    await openResults({ placements: typicalResults.placements });

    expect(screen.getByText(/as soon as the club publishes them/)).toBeOnTheScreen();
  });
});

describe('Results for a member of two clubs', () => {
  async function openFirstClub() {
    const memberships = [buildMembership(), buildMembership({ club: bergenClub })];
    const app = new TestApp({ memberships });
    serveResults(app.api, {
      oslo: typicalResults,
      bergen: { seasons: [['2027', buildRankingRows(9, 9)]] },
    });
    await app.launch();
    await navigateToResults();
    return app;
  }

  async function switchToSecondClub() {
    await press(/Switch club/);
    await press(/Bergen Kortklubb/, 'radio');
  }

  it("shows the other club's current season, whichever was selected before", async () => {
    await openFirstClub();
    await press(/Choose season/);
    await press('Season 2025/26', 'radio');

    await switchToSecondClub();

    expect(screen.getByLabelText('Rank: 9 of 9')).toBeOnTheScreen();
  });

  it("never shows the previous club's results under the new club's header", async () => {
    const app = await openFirstClub();
    app.api.stall('get', '/clubs/{id}/results');
    app.api.stall('get', '/clubs/{id}/rankings');

    await switchToSecondClub();

    expect(screen.getByLabelText('Rank: –')).toBeOnTheScreen();
    expect(screen.queryByText('New Year Freezeout')).toBeNull();
  });
});
