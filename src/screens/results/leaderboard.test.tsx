import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { press } from '../../testing/interactions';
import { buildRankingRows, CURRENT_SEASON } from '../../testing/resultsApi';
import { openResults } from '../../testing/resultsApp';

function openLeaderboardCard(rows: ReturnType<typeof buildRankingRows>) {
  return openResults({ seasons: [[CURRENT_SEASON, rows]] });
}

function getRowLabels(): string[] {
  return screen.getAllByRole('listitem').map(({ props }) => String(props['aria-label']));
}

function setFontScale(fontScale: number) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale });
}

beforeEach(() => setFontScale(1));

describe("the leaderboard's summary", () => {
  it('shows the first four rows when the member is among them', async () => {
    await openLeaderboardCard(buildRankingRows(62, 2));

    expect(getRowLabels()).toEqual([
      '1st, Player 1, 620 points',
      '2nd, You, 610 points, 10 behind 1st',
      '3rd, Player 3, 600 points',
      '4th, Player 4, 590 points',
    ]);
  });

  it("shows the member's row under the first three when it is on a later page", async () => {
    await openLeaderboardCard(buildRankingRows(200, 112));

    expect(getRowLabels().slice(2)).toEqual([
      '3rd, Player 3, 1,980 points',
      '112th, You, 890 points, 10 behind 111th',
    ]);
  });

  it("shows only the member's row at 200% text", async () => {
    setFontScale(2);

    await openLeaderboardCard(buildRankingRows(62, 22));

    expect(getRowLabels()).toEqual(['22nd, You, 410 points, 10 behind 21st']);
  });

  it('shows tied ranks and fractional points as published', async () => {
    await openLeaderboardCard([
      { rank: 1, points: 100.3 },
      { rank: 2, points: 87.25 },
      { rank: 2, points: 87.25, isMe: true },
      { rank: 4, points: 80 },
    ]);

    expect(getRowLabels()).toEqual([
      '1st, Player 1, 100.3 points',
      '2nd, Player 2, 87.25 points',
      '2nd, You, 87.25 points, 13.05 behind 1st',
      '4th, Player 4, 80 points',
    ]);
  });

  it.each([
    ['says that the leader is in the lead', 1, 60, '1st, You, 60 points, in the lead'],
    ['says that a tie-break decided', 2, 50, '2nd, You, 50 points, level on points with 1st'],
    ['shows no gap to a better rank with fewer points', 2, 60, '2nd, You, 60 points'],
  ])('%s', async (_title, rank, points, expectedLabel) => {
    await openLeaderboardCard([
      { rank: 1, points: 50 },
      { rank, points, isMe: true },
    ]);

    expect(getRowLabels()).toContain(expectedLabel);
  });

  it('calls a row without a name "Anonymous player"', async () => {
    await openLeaderboardCard([{ rank: 1, points: 50, name: null }]);

    expect(screen.getByText('Anonymous player')).toBeOnTheScreen();
  });

  it('says when the member has no row', async () => {
    await openLeaderboardCard(buildRankingRows(62, null));

    expect(screen.getByText("You're not on this leaderboard.")).toBeOnTheScreen();
  });

  it('offers no full leaderboard when it already shows every row', async () => {
    await openLeaderboardCard(buildRankingRows(4, 4));

    expect(screen.queryByRole('button', { name: /Show all/ })).toBeNull();
  });
});

describe('the season picker', () => {
  async function selectPreviousSeason() {
    await press(/Choose season/);
    await press('Season 2025/26', 'radio');
  }

  it("shows another season's leaderboard and figures", async () => {
    await openResults();

    await selectPreviousSeason();

    expect(screen.getByLabelText('Rank: 2 of 8')).toBeOnTheScreen();
    expect(screen.getByLabelText('2nd, You, 70 points, 10 behind 1st')).toBeOnTheScreen();
  });

  it('is only a label when the club has one season', async () => {
    await openResults({ seasons: [['Høst 2026', buildRankingRows(5, 1)]] });

    expect(screen.getByText('Høst 2026')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Choose season/ })).toBeNull();
  });

  it("never shows one season's rows while another loads", async () => {
    const app = await openResults();
    app.api.stall('get', '/clubs/{id}/rankings');

    await selectPreviousSeason();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('Player 1')).toBeNull();
  });

  it('says that a season is not cached when offline', async () => {
    const app = await openResults();
    await app.goOffline();

    await selectPreviousSeason();

    expect(screen.getByText(/This isn't saved on your phone yet/)).toBeOnTheScreen();
  });

  it('returns to the cached current season when offline', async () => {
    const app = await openResults();
    await app.goOffline();
    await selectPreviousSeason();

    await press(/Choose season/);
    await press('Season 2026/27', 'radio');

    expect(screen.getByLabelText('Rank: 4 of 62')).toBeOnTheScreen();
  });

  it('opens the full leaderboard of the selected season', async () => {
    await openResults();
    await selectPreviousSeason();

    await press('Show all 8');

    expect(screen.getByRole('heading', { name: 'Season 2025/26' })).toBeOnTheScreen();
    expect(screen.getByLabelText('8th, Player 8, 10 points')).toBeOnTheScreen();
  });
});

describe('the full leaderboard', () => {
  it("keeps the member's row on screen when it is far down the list", async () => {
    await openLeaderboardCard(buildRankingRows(200, 190));

    await press('Show all 200');

    expect(screen.getByLabelText(/^190th, You/)).toBeOnTheScreen();
  });

  it('loads the next page', async () => {
    const app = await openLeaderboardCard(buildRankingRows(62, 4));
    await press('Show all 62');

    await press('Show more');

    expect(app.api.getRequests('get', '/clubs/{id}/rankings').at(-1)?.query.cursor).toBe('30');
  });

  it('keeps its rows when the next page fails', async () => {
    const app = await openLeaderboardCard(buildRankingRows(62, 4));
    await press('Show all 62');
    await app.goOffline();

    await press('Show more');

    expect(screen.getByText("Couldn't load more.")).toBeOnTheScreen();
    expect(screen.getByText('Player 5')).toBeOnTheScreen();
  });

  it('is empty when the club removes the rows', async () => {
    const rows = buildRankingRows(62, 4);
    const app = await openLeaderboardCard(rows);
    await app.connect();
    await press('Show all 62');
    rows.length = 0;

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'results' } });

    expect(screen.getByText('No leaderboard yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See the schedule' })).toBeOnTheScreen();
  });
});
