import { act, screen } from '@testing-library/react-native';
import { setStatusBarStyle } from 'expo-status-bar';
import { BackHandler, Platform } from 'react-native';

import type { ClubMapProps } from '../../adapters/types';
import { serveListedClubs } from '../../testing/accountApi';
import { bergenClub, buildClub, buildPage } from '../../testing/fixtures';
import { press, pullToRefresh } from '../../testing/interactions';
import { advanceTime, TestApp } from '../../testing/testApp';

jest.mock('expo-status-bar');

const OPEN_FINDER = 'Find a club on the map';
const LOCATE = 'Show clubs near me';

const tromsoClub = buildClub({
  id: 'tromso',
  name: 'Arktisk Poker',
  city: 'Tromsø',
  lat: 69.65,
  lng: 18.96,
});

afterEach(() => jest.restoreAllMocks());

function createApp() {
  const app = new TestApp({ memberships: [] });
  serveListedClubs(app, [tromsoClub, bergenClub, buildClub()]);
  return app;
}

async function launchOnFinder(app = createApp()) {
  await app.launch();
  await press(OPEN_FINDER);
  return app;
}

function getClubLocations() {
  return screen.getAllByText(/^(Tromsø|Bergen|Oslo)($| ·)/).map(({ children }) => children[0]);
}

describe('Club finder', () => {
  it('has a pin for the clubs of every page', async () => {
    const app = createApp();
    app.api.handle('get', '/clubs', ({ query }) =>
      query.cursor === 'page-2' ? buildPage([bergenClub]) : buildPage([tromsoClub], 'page-2'),
    );

    await launchOnFinder(app);

    expect(screen.getByLabelText('Arktisk Poker, Tromsø')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bergen Kortklubb, Bergen')).toBeOnTheScreen();
    expect(screen.getByText('2 clubs')).toBeOnTheScreen();
  });

  it("opens a pin's card, with the name, the city and Apply", async () => {
    await launchOnFinder();

    await press('Bergen Kortklubb, Bergen');

    expect(screen.getByRole('heading', { name: 'Bergen Kortklubb' })).toBeOnTheScreen();
    expect(screen.getByText('Bergen')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
  });

  it('closes the card for a tap outside the pins', async () => {
    const app = createApp();
    const ClubMap = jest.fn((_props: ClubMapProps) => null);
    app.adapters.ClubMap = ClubMap;
    await launchOnFinder(app);
    await act(() => ClubMap.mock.lastCall?.[0].onSelectPin('bergen'));

    await act(() => ClubMap.mock.lastCall?.[0].onSelectPin(null));

    expect(screen.queryByText('Bergen Kortklubb')).toBeNull();
  });

  it("closes the card before the screen for Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchOnFinder();
    await press('Bergen Kortklubb, Bergen');

    // Android calls the newest listener first, and stops at one that returns true.
    const listener = addEventListener.mock.lastCall?.[1];
    const isHandled = await act(() => listener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

    expect(isHandled).toBe(true);
    expect(screen.getByText('3 clubs')).toBeOnTheScreen();
  });

  it('switches to a list of the same clubs', async () => {
    await launchOnFinder();

    await press('List', 'tab');

    expect(screen.queryByTestId('club-map')).toBeNull();
    expect(getClubLocations()).toEqual(['Tromsø', 'Bergen', 'Oslo']);
  });

  it('is only a list without a Maps key', async () => {
    const app = createApp();
    app.adapters.ClubMap = null;

    await launchOnFinder(app);

    expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
    expect(getClubLocations()).toEqual(['Tromsø', 'Bergen', 'Oslo']);
  });

  it('refreshes the list on a pull', async () => {
    const app = await launchOnFinder();
    await press('List', 'tab');
    serveListedClubs(app, [bergenClub]);

    await pullToRefresh();

    expect(getClubLocations()).toEqual(['Bergen']);
  });

  it('has a dark status bar over the light map only', async () => {
    await launchOnFinder();
    expect(setStatusBarStyle).toHaveBeenLastCalledWith('dark');

    await press('List', 'tab');

    expect(setStatusBarStyle).toHaveBeenLastCalledWith('light');
  });
});

describe("The club finder's states", () => {
  it('is loading until the clubs arrive', async () => {
    const app = createApp();
    app.api.stall('get', '/clubs');

    await launchOnFinder(app);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers the invitation code when no club is listed', async () => {
    await launchOnFinder(new TestApp({ memberships: [] }));
    expect(screen.getByText('No clubs listed yet')).toBeOnTheScreen();

    await press('Join by code');

    expect(screen.getByLabelText('Invitation code')).toBeOnTheScreen();
  });

  it('recovers from a server failure through Retry', async () => {
    const app = createApp();
    app.api.refuse('get', '/clubs', 503, 'unavailable');
    await launchOnFinder(app);
    await advanceTime(5000);
    serveListedClubs(app, [bergenClub]);

    await press('Retry');

    expect(screen.getByText('1 club')).toBeOnTheScreen();
  });

  it('says that it is offline when nothing is cached', async () => {
    const app = createApp();
    await app.launch();
    await app.goOffline();

    await press(OPEN_FINDER);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the cached pins with the Offline banner', async () => {
    const app = await launchOnFinder();

    await app.restart({ isOffline: true });
    await press(OPEN_FINDER);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Bergen Kortklubb, Bergen')).toBeOnTheScreen();
  });
});

describe("The member's position", () => {
  const nearestFirst = ['Oslo · Under 1 km away', 'Bergen · 305 km away', 'Tromsø · 1,148 km away'];

  it('is not requested by opening the finder', async () => {
    const app = await launchOnFinder();

    expect(app.adapters.location.requestPermission).not.toHaveBeenCalled();
    expect(app.adapters.location.getPosition).not.toHaveBeenCalled();
  });

  it('orders the list by distance once it is granted', async () => {
    await launchOnFinder();

    await press(LOCATE);
    await press('List', 'tab');

    expect(getClubLocations()).toEqual(nearestFirst);
  });

  it('centers the map without a prompt when it was granted earlier', async () => {
    const app = createApp();
    const ClubMap = jest.fn((_props: ClubMapProps) => null);
    app.adapters.ClubMap = ClubMap;
    jest.mocked(app.adapters.location.getPermission).mockResolvedValue('granted');

    await launchOnFinder(app);

    expect(ClubMap.mock.lastCall?.[0].userPosition).toEqual({ lat: 59.91, lng: 10.75 });
  });

  it('is neither sent nor stored', async () => {
    const app = createApp();
    const setItem = jest.spyOn(app.adapters.storage, 'setItem');
    jest.mocked(app.adapters.location.getPermission).mockResolvedValue('granted');
    jest.mocked(app.adapters.location.getPosition).mockResolvedValue({ lat: 61.2345, lng: 9 });
    await launchOnFinder(app);
    await press('List', 'tab');

    await pullToRefresh();
    await app.quit();

    const sentAndStored = [app.api.getRequests('get', '/clubs'), setItem.mock.calls];
    expect(JSON.stringify(sentAndStored)).not.toContain('61.2345');
  });

  it('leads to the system settings when it is denied', async () => {
    const app = await launchOnFinder();
    jest.mocked(app.adapters.location.requestPermission).mockResolvedValue('denied');

    await press(LOCATE);
    await press('Open settings');

    expect(app.adapters.systemApps.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is read on return from the system settings', async () => {
    const app = await launchOnFinder();
    await press('List', 'tab');
    await app.setAppState('background');
    jest.mocked(app.adapters.location.getPermission).mockResolvedValue('granted');

    await app.setAppState('active');

    expect(getClubLocations()).toEqual(nearestFirst);
  });

  it('is reported when it cannot be determined', async () => {
    const app = await launchOnFinder();
    jest.mocked(app.adapters.location.getPosition).mockRejectedValue(new Error('Services off.'));

    await press(LOCATE);

    expect(screen.getByText("Couldn't find your position")).toBeOnTheScreen();
  });
});
