import { screen } from '@testing-library/react-native';

import { LostResponse, ProblemResponse } from '../../testing/fakeApi';
import { buildCashNight, buildPage, buildTournament } from '../../testing/fixtures';
import { press, pullToRefresh } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

async function launchWithSchedule(schedule: Parameters<typeof serveSchedule>[1]) {
  const app = new TestApp();
  serveSchedule(app.api, schedule);
  await app.launch();
  return app;
}

describe('Schedule', () => {
  it("shows a tournament's date, start time, structure, status and attendee count", async () => {
    await launchWithSchedule({ tournaments: [buildTournament({ status: 'registering' })] });

    const row = screen.getByRole('button', { name: /Friday Freezeout/ });
    expect(row).toHaveTextContent(/Fri15Friday Freezeout19:00 · Standard 20 minRegistering/);
    expect(screen.getByLabelText('24 coming')).toBeOnTheScreen();
  });

  it('marks an event that the member is coming to', async () => {
    await launchWithSchedule({ tournaments: [buildTournament({ isAttending: true })] });

    expect(screen.getByText('Coming')).toBeOnTheScreen();
  });

  it('groups events by week and then by month', async () => {
    await launchWithSchedule({
      tournaments: ['2027-01-17', '2027-01-18', '2027-02-02'].map((date) =>
        buildTournament({ id: date, startsAt: `${date}T18:00:00.000Z` }),
      ),
    });

    expect(screen.getByText('This week')).toBeOnTheScreen();
    expect(screen.getByText('Next week')).toBeOnTheScreen();
    expect(screen.getByText('February 2027')).toBeOnTheScreen();
  });

  it("shows a cash night's games, times and status", async () => {
    await launchWithSchedule({
      cashNights: [buildCashNight({ endsAt: '2027-01-16T00:00:00.000Z' })],
    });

    await press('Cash games', 'tab');

    const row = screen.getByRole('button', { name: /Omaha/ });
    expect(row).toHaveTextContent(/Club night19:00–01:00 · No-Limit Hold'em, OmahaPlanned/);
  });

  it('keeps finished events under Earlier until it is expanded', async () => {
    await launchWithSchedule({ tournaments: [buildTournament({ status: 'finished' })] });
    expect(screen.queryByText('Friday Freezeout')).toBeNull();

    await press(/Earlier/);

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('keeps Earlier, with Retry, when only the past events fail to load', async () => {
    const app = new TestApp();
    app.api.handle('get', '/clubs/{id}/tournaments', ({ query }) => {
      if (query.period === 'past') throw new ProblemResponse(503, 'unavailable');
      return buildPage([]);
    });
    await app.launch();
    await advanceTime(5000);
    await press(/Earlier/);
    await advanceTime(5000);
    serveSchedule(app.api, { tournaments: [buildTournament({ status: 'finished' })] });

    await press('Retry');

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const app = new TestApp();
    app.api.handle('get', '/clubs/{id}/tournaments', ({ query }) => {
      if (query.period === 'past') return buildPage([]);
      return query.cursor === 'page-2'
        ? buildPage([buildTournament({ id: 'second', title: 'Sunday Turbo' })])
        : buildPage([buildTournament()], 'page-2');
    });

    await app.launch();

    expect(await screen.findByText('Sunday Turbo')).toBeOnTheScreen();
  });

  it('requests a page that was refused only once', async () => {
    const app = new TestApp();
    app.api.handle('get', '/clubs/{id}/tournaments', ({ query }) => {
      if (query.cursor !== undefined) throw new ProblemResponse(400, 'malformed_request');
      return query.period === 'past' ? buildPage([]) : buildPage([buildTournament()], 'page-2');
    });

    await app.launch();
    await advanceTime(5000);

    const requests = app.api.getRequests('get', '/clubs/{id}/tournaments');
    expect(requests.filter(({ query }) => query.cursor === 'page-2')).toHaveLength(1);
  });

  it('shows a new event when the socket reports a change', async () => {
    const app = await launchWithSchedule({});
    await app.connect();
    serveSchedule(app.api, { tournaments: [buildTournament()] });

    await app.emit({ type: 'invalidate', data: { clubId: 'oslo', resource: 'schedule' } });

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('shows a new event after a pull to refresh', async () => {
    const app = await launchWithSchedule({});
    serveSchedule(app.api, { tournaments: [buildTournament()] });

    await pullToRefresh();

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('offers the cash games when no tournament is planned', async () => {
    await launchWithSchedule({});
    expect(screen.getByText('No tournaments planned')).toBeOnTheScreen();

    await press('See cash games');

    expect(screen.getByText('No cash games planned')).toBeOnTheScreen();
  });
});

describe('Schedule while a request is slow or fails', () => {
  it('shows a skeleton, and a spinner only after 1 s', async () => {
    const app = new TestApp();
    app.api.stall('get', '/clubs/{id}/tournaments');
    await app.launch();

    await advanceTime(900);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByTestId('spinner')).toBeNull();

    await advanceTime(100);
    expect(screen.getByTestId('spinner')).toBeOnTheScreen();
  });

  it('shows cached events before any response arrives', async () => {
    const app = await launchWithSchedule({ tournaments: [buildTournament()] });
    app.api.stall('get', '/me');
    app.api.stall('get', '/clubs/{id}/tournaments');

    await app.restart();

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('adds the Offline banner to cached events when a request times out at 15 s', async () => {
    const app = await launchWithSchedule({ tournaments: [buildTournament()] });
    app.api.stall('get', '/clubs/{id}/tournaments');
    await app.restart();

    await advanceTime(14_900);
    expect(screen.queryByText('Offline')).toBeNull();

    await advanceTime(100);
    expect(screen.getByRole('status')).toHaveTextContent(/Offline· last updated 20:47/);
    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('keeps cached events through two starts with no network', async () => {
    const app = await launchWithSchedule({ tournaments: [buildTournament()] });

    await app.restart({ isOffline: true });
    await app.restart({ isOffline: true });

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('shows an error whose Retry loads the events', async () => {
    const app = new TestApp();
    app.api.refuse('get', '/clubs/{id}/tournaments', 503, 'unavailable');
    await app.launch();
    await advanceTime(5000);
    expect(screen.getByText(/Kløver is unavailable right now/)).toBeOnTheScreen();

    serveSchedule(app.api, { tournaments: [buildTournament()] });
    await press('Retry');

    expect(screen.getByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('retries at a bounded rate when only its own request gets no response', async () => {
    const app = new TestApp();
    app.api.handle('get', '/clubs/{id}/tournaments', ({ query }) => {
      if (query.period === 'upcoming') throw new LostResponse();
      return new Promise((resolve) => setTimeout(() => resolve(buildPage([])), 50));
    });
    await app.launch();

    await advanceTime(60_000);

    expect(app.api.getRequests('get', '/clubs/{id}/tournaments').length).toBeLessThan(30);
  });

  it('says that cached events could not be updated when the server fails', async () => {
    const app = await launchWithSchedule({ tournaments: [buildTournament()] });
    app.api.refuse('get', '/clubs/{id}/tournaments', 503, 'unavailable');

    await app.restart();
    await advanceTime(5000);

    expect(screen.getByRole('status')).toHaveTextContent(/Couldn't update/);
  });
});

describe('Schedule when the API is unreachable and nothing is cached', () => {
  async function launchUnreachable() {
    const app = new TestApp();
    serveSchedule(app.api, { tournaments: [buildTournament()] });
    app.api.isReachable = false;
    await app.launch();
    return app;
  }

  it('shows an offline state with Retry, and never an empty list', async () => {
    await launchUnreachable();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText(/No tournaments/)).toBeNull();
  });

  it('loads the events by itself when the API returns', async () => {
    const app = await launchUnreachable();
    await advanceTime(60_000);

    app.api.isReachable = true;
    await advanceTime(5000);

    expect(await screen.findByText('Friday Freezeout')).toBeOnTheScreen();
  });

  it('shows the offline state for a list that was never opened', async () => {
    const app = await launchWithSchedule({});
    await app.goOffline();

    await press('Cash games', 'tab');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});
