import { screen } from '@testing-library/react-native';

import { publishMembershipChange } from '../../testing/accountApi';
import { buildMembership } from '../../testing/fixtures';
import { press, pullToRefresh } from '../../testing/interactions';
import { openResults } from '../../testing/resultsApp';
import { advanceTime } from '../../testing/testApp';

async function openFullLeaderboard() {
  const app = await openResults();
  await press('Show all 62');
  return app;
}

describe('The states of the full leaderboard', () => {
  it('shows the cached rows under the Offline banner', async () => {
    const app = await openFullLeaderboard();

    await app.goOffline();

    expect(screen.getByRole('status')).toHaveTextContent(/Offline/);
    expect(screen.getByText('Player 5')).toBeOnTheScreen();
  });

  it('keeps its rows, and says so, when a refresh fails', async () => {
    const app = await openFullLeaderboard();
    app.api.refuse('get', '/clubs/{id}/rankings', 503, 'unavailable');

    await pullToRefresh();
    await advanceTime(5000);

    expect(screen.getByRole('status')).toHaveTextContent(/Couldn't update/);
    expect(screen.getByText('Player 5')).toBeOnTheScreen();
  });

  it('shows "Membership paused" when the member is suspended', async () => {
    const app = await openFullLeaderboard();

    await publishMembershipChange(app, { memberships: [buildMembership({ status: 'suspended' })] });

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.queryByText('Player 5')).toBeNull();
  });
});
