import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../../adapters/types';
import type { Me } from '../../../lib/api/types';
import { bergenClub, buildMembership } from '../../../testing/fixtures';
import { enterText, press } from '../../../testing/interactions';
import { advanceTime, TestApp } from '../../../testing/testApp';

const PROMPT_TITLE = 'Never miss a tournament';
const BANNER_TITLE = 'Notifications are off';

async function launchWithPermission(status: PermissionStatus, me: Partial<Me> = {}) {
  const app = new TestApp(me);
  jest.mocked(app.adapters.push.getPermission).mockResolvedValue(status);
  await app.launch();
  return app;
}

/** Lets a closing sheet leave, and then the prompt's delay pass. */
async function waitForTransitions() {
  await advanceTime(1000);
  await advanceTime(1000);
}

describe('the permission prompt', () => {
  async function openPrompt() {
    const app = await launchWithPermission('undetermined');
    await waitForTransitions();
    return app;
  }

  it('waits until the first club is joined', async () => {
    const app = await launchWithPermission('undetermined', { memberships: [] });
    await waitForTransitions();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    app.api.handle('post', '/memberships/join', () => {
      app.me = { ...app.me, memberships: [buildMembership()] };
      return buildMembership();
    });

    await press('Join by code');
    await enterText('Invitation code', 'AB12CD34');
    await press('Join club');
    await waitForTransitions();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('gives the reason before the system asks', async () => {
    const app = await openPrompt();

    expect(screen.getByText(/Kløver tells you when an event is added/)).toBeOnTheScreen();
    expect(app.adapters.push.requestPermission).not.toHaveBeenCalled();
  });

  it('requests the permission only after the Android channels exist', async () => {
    const { push } = (await openPrompt()).adapters;
    const channelCreation = Promise.withResolvers<void>();
    jest.mocked(push.setChannels).mockReturnValue(channelCreation.promise);
    await press('Turn on notifications');
    expect(push.requestPermission).not.toHaveBeenCalled();

    channelCreation.resolve();
    await advanceTime(0);

    expect(push.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not return after "Not now"', async () => {
    const app = await openPrompt();

    await press('Not now');
    await app.restart();
    await waitForTransitions();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(app.adapters.push.requestPermission).not.toHaveBeenCalled();
  });

  it.each(['granted', 'denied'] as const)('is not shown when the status is %s', async (status) => {
    await launchWithPermission(status);

    await waitForTransitions();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it('waits until another sheet has closed', async () => {
    const memberships = [buildMembership(), buildMembership({ club: bergenClub })];
    await launchWithPermission('undetermined', { memberships });
    await press(/Switch club/);
    await waitForTransitions();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();

    await press(/Bergen Kortklubb/, 'radio');
    await waitForTransitions();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it('never covers the player code', async () => {
    await launchWithPermission('undetermined');

    await press('My player code');
    await waitForTransitions();

    expect(screen.queryByText(PROMPT_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  it('tells the member when the request fails', async () => {
    const app = await openPrompt();
    jest.mocked(app.adapters.push.requestPermission).mockRejectedValue(new Error('unavailable'));

    await press('Turn on notifications');

    expect(screen.getByText("Couldn't turn on notifications")).toBeOnTheScreen();
  });
});

describe('the permission banner on Me', () => {
  async function openMe(status: PermissionStatus) {
    const app = await launchWithPermission(status, { memberships: [] });
    await press('Me', 'tab');
    return app;
  }

  it('is absent when the permission is granted', async () => {
    await openMe('granted');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it('opens system settings when the permission is denied', async () => {
    const app = await openMe('denied');

    await press(/Open settings/);

    expect(app.adapters.systemApps.openSettings).toHaveBeenCalledTimes(1);
  });

  it('tells the member when system settings do not open', async () => {
    const app = await openMe('denied');
    jest.mocked(app.adapters.systemApps.openSettings).mockRejectedValue(new Error('unavailable'));

    await press(/Open settings/);

    expect(screen.getByText("Couldn't open your phone's settings")).toBeOnTheScreen();
  });

  it('disappears when the member returns from granting it in system settings', async () => {
    const app = await openMe('denied');
    await app.setAppState('background');
    jest.mocked(app.adapters.push.getPermission).mockResolvedValue('granted');

    await app.setAppState('active');

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it('requests a permission that the system can still ask for', async () => {
    await openMe('undetermined');

    await press(/Turn on notifications/);

    expect(screen.queryByText(BANNER_TITLE)).toBeNull();
  });

  it('links to system settings once the member has refused the request', async () => {
    const app = await openMe('undetermined');
    jest.mocked(app.adapters.push.requestPermission).mockResolvedValue('denied');

    await press(/Turn on notifications/);

    expect(screen.getByRole('button', { name: /Open settings/ })).toBeOnTheScreen();
  });
});
