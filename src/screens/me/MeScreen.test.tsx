import { screen } from '@testing-library/react-native';

import { buildApplication, launchOnMe, openMe } from '../../testing/accountApi';
import { press, pullToRefresh } from '../../testing/interactions';
import { advanceTime, TestApp } from '../../testing/testApp';
import { getTheme } from '../../theme';

describe('Me', () => {
  it("shows the member's name and nickname", async () => {
    await launchOnMe();

    expect(screen.getByRole('heading', { name: 'Ingrid Solberg' })).toBeOnTheScreen();
    expect(screen.getByText('“Nordlys”')).toBeOnTheScreen();
  });

  it('shows the cached clubs under the Offline banner', async () => {
    const app = await launchOnMe();

    await app.restart({ isOffline: true });
    await openMe();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Oslo Pokerklubb/ })).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    const app = await launchOnMe();
    app.me = { ...app.me, applications: [buildApplication()] };

    await pullToRefresh();

    expect(screen.getByText('Bergen Kortklubb')).toBeOnTheScreen();
  });

  it('says when a refresh has failed', async () => {
    const app = await launchOnMe();
    app.api.refuse('get', '/me', 503, 'unavailable');

    await pullToRefresh();
    await advanceTime(5000);

    expect(screen.getByText("Couldn't update")).toBeOnTheScreen();
  });

  it.each(['Results', 'Notifications'])('opens %s', async (title) => {
    await launchOnMe();

    await press(title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('links to the system settings while notifications are denied', async () => {
    const app = new TestApp();
    jest.mocked(app.adapters.push.getPermission).mockResolvedValue('denied');
    await app.launch();
    await openMe();

    await press(/Open settings/i);

    expect(app.adapters.systemApps.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Language and appearance', () => {
  async function launchOnPreferences() {
    const app = await launchOnMe();
    await press('Language and appearance');
    return app;
  }

  it('follows the phone at first', async () => {
    await launchOnPreferences();

    expect(screen.getByRole('radio', { name: 'Same as phone' })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Automatic/ })).toBeChecked();
  });

  it('changes the language at once', async () => {
    await launchOnPreferences();

    await press(/Norsk bokmål/, 'radio');

    expect(screen.getByRole('heading', { name: 'Språk og utseende' })).toBeOnTheScreen();
  });

  it('keeps the language after a restart', async () => {
    const app = await launchOnPreferences();
    await press(/Norsk bokmål/, 'radio');

    await app.restart();

    expect(screen.getByRole('tab', { name: 'Meg' })).toBeOnTheScreen();
  });

  it('changes to the dark theme at once', async () => {
    await launchOnPreferences();

    await press('Dark', 'radio');

    expect(screen.getByText('Dark')).toHaveStyle({
      color: getTheme('dark', null).colors.textPrimary,
    });
  });
});

describe('About', () => {
  async function launchOnAbout(config: Partial<TestApp['config']> = {}) {
    const app = new TestApp();
    Object.assign(app.config, config);
    await app.launch();
    await openMe();
    await press('About');
    return app;
  }

  it.each([
    /no money is staked, handled or paid out/,
    /18 or older/,
    /date of birth and player code/,
    /Version 1\.0\.0/,
  ])('states %s', async (statement) => {
    await launchOnAbout();

    expect(screen.getByText(statement)).toBeOnTheScreen();
  });

  it.each([
    ['Privacy policy', 'https://klover.test/privacy'],
    ['Terms of use', 'https://klover.test/terms'],
    ['Support', 'https://klover.test/support'],
  ])('opens the configured link for %s', async (label, url) => {
    const app = await launchOnAbout();

    await press(label, 'link');

    expect(app.adapters.systemApps.openUrl).toHaveBeenCalledWith(url);
  });

  it('hides a link that is not configured', async () => {
    await launchOnAbout({ termsUrl: null });

    expect(screen.queryByText('Terms of use')).toBeNull();
  });

  it('says when a link cannot be opened', async () => {
    const app = await launchOnAbout();
    jest.mocked(app.adapters.systemApps.openUrl).mockRejectedValue(new Error('No handler.'));

    await press('Support', 'link');

    expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
  });
});
