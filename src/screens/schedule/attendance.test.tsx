import { screen } from '@testing-library/react-native';

import type { Tournament } from '../../lib/api/types';
import { buildCashNight, buildTournament } from '../../testing/fixtures';
import { press, pullToRefresh } from '../../testing/interactions';
import { serveSchedule } from '../../testing/scheduleApi';
import { advanceTime, TestApp } from '../../testing/testApp';

async function openTournament(overrides: Partial<Tournament> = {}) {
  const app = new TestApp();
  serveSchedule(app.api, { tournaments: [buildTournament(overrides)] });
  await app.launch();
  await press(/Friday Freezeout/);
  return app;
}

const toggleAttendance = () => press("I'm coming", 'checkbox');
const queryToggle = () => screen.queryByRole('checkbox', { name: "I'm coming" });

describe('"I\'m coming"', () => {
  it('raises the attendee count by 1', async () => {
    await openTournament();

    await toggleAttendance();

    expect(screen.getByLabelText('Coming: 25')).toBeOnTheScreen();
    expect(queryToggle()).toBeChecked();
  });

  it('lowers the count again on a second tap', async () => {
    await openTournament();

    await toggleAttendance();
    await toggleAttendance();

    expect(screen.getByLabelText('Coming: 24')).toBeOnTheScreen();
    expect(queryToggle()).not.toBeChecked();
  });

  it('is hidden for a cancelled event', async () => {
    await openTournament({ status: 'cancelled' });

    expect(queryToggle()).toBeNull();
  });

  it('is hidden once the start time has passed', async () => {
    await openTournament({ status: 'registering', startsAt: '2027-01-12T19:00:00.000Z' });

    expect(queryToggle()).toBeNull();
  });

  it('is undone, with the reason, when the server refuses it', async () => {
    const app = await openTournament();
    app.api.refuse('put', '/attendance', 409, 'attendance_closed');

    await toggleAttendance();

    expect(screen.getByText("It's too late to change whether you're coming.")).toBeOnTheScreen();
    expect(queryToggle()).not.toBeChecked();
  });

  it('says so, and changes nothing, when the phone cannot store it', async () => {
    const app = await openTournament();
    jest.spyOn(app.adapters.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

    await toggleAttendance();

    expect(screen.getByText(/Your phone couldn't store it/)).toBeOnTheScreen();
    expect(queryToggle()).not.toBeChecked();
  });

  it('is not undone by a refetch while it is pending', async () => {
    const app = await openTournament();
    app.api.stall('put', '/attendance');
    await toggleAttendance();

    await pullToRefresh();

    expect(screen.getByLabelText('Coming: 25')).toBeOnTheScreen();
  });
});

describe('"I\'m coming" offline', () => {
  async function signalOffline() {
    const app = await openTournament();
    await app.goOffline();
    await toggleAttendance();
    return app;
  }

  it('shows as pending', async () => {
    await signalOffline();

    expect(screen.getByText(/^Pending/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Coming: 25')).toBeOnTheScreen();
  });

  it('is still pending in the list after a restart', async () => {
    const app = await signalOffline();

    await app.restart();

    expect(screen.getByRole('button', { name: /Friday Freezeout/ })).toHaveTextContent(/Pending/);
  });

  it('is confirmed when the network returns', async () => {
    const app = await signalOffline();

    await app.goOnline();

    expect(screen.getByText(/The club knows you're coming/)).toBeOnTheScreen();
  });

  it('is confirmed when Wi-Fi that carried nothing starts to work', async () => {
    const app = await openTournament();
    app.api.isReachable = false;
    await toggleAttendance();
    await advanceTime(120_000);

    app.api.isReachable = true;
    await advanceTime(5000);

    expect(await screen.findByText(/The club knows you're coming/)).toBeOnTheScreen();
  });
});

describe('a cash night that began on Friday and is ongoing at 00:30 on Saturday', () => {
  async function openCashGames() {
    const app = new TestApp();
    jest.setSystemTime(new Date('2027-01-16T00:30+01:00'));
    serveSchedule(app.api, {
      cashNights: [
        buildCashNight({
          id: 'delayed',
          games: ['Stud night'],
          startsAt: '2027-01-15T17:00:00.000Z',
        }),
        buildCashNight({ status: 'ongoing', games: ['Omaha night'] }),
      ],
    });
    await app.launch();
    await press('Cash games', 'tab');
  }

  it('is listed first, dated Friday', async () => {
    await openCashGames();

    expect(screen.getAllByRole('button', { name: /night/ })[0]).toHaveTextContent(
      /^Fri15.*Omaha night/,
    );
  });

  it('has the toggle', async () => {
    await openCashGames();

    await press(/Omaha night/);

    expect(queryToggle()).toBeEnabled();
  });
});
