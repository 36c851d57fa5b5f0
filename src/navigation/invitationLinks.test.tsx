import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { buildMembership, buildProfile } from '../testing/fixtures';
import { enterText, press } from '../testing/interactions';
import { advanceTime, TestApp } from '../testing/testApp';

jest.mock('expo-linking');

const INVITATION_URL = 'klover://join/AB12CD34';

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest
    .mocked(Linking.addEventListener)
    .mockReturnValue({ remove: jest.fn() } as Partial<Subscription> as Subscription);
});

type Subscription = ReturnType<typeof Linking.addEventListener>;

function setLaunchUrl(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);
}

async function openUrl(url: string) {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(() => listener?.({ url }));
  await advanceTime(0);
}

function queryCodeField() {
  return screen.queryByLabelText('Invitation code');
}

describe('An invitation link', () => {
  it('opens Join club with the code from a cold start', async () => {
    setLaunchUrl(INVITATION_URL);

    await new TestApp().launch();

    expect(queryCodeField()).toHaveDisplayValue('AB12CD34');
  });

  it.each([
    INVITATION_URL,
    'klover://join/ab12cd34/',
    'klover://join/AB12-CD34',
    'klover://join/AB12CD34?source=poster',
  ])('opens Join club from %s while the app runs', async (url) => {
    await new TestApp().launch();

    await openUrl(url);

    expect(queryCodeField()).toHaveDisplayValue(/^AB12CD34$/i);
  });

  it('joins only after the member has confirmed', async () => {
    const app = new TestApp({ memberships: [] });
    app.api.handle('post', '/memberships/join', () => buildMembership());
    await app.launch();
    await openUrl(INVITATION_URL);
    expect(app.api.getRequests('post', '/memberships/join')).toEqual([]);

    await press('Join club');

    expect(app.api.getRequests('post', '/memberships/join')).toMatchObject([
      { body: { code: 'AB12CD34' } },
    ]);
  });

  it("replaces an earlier link's code", async () => {
    await new TestApp().launch();
    await openUrl(INVITATION_URL);

    await openUrl('klover://join/BERGEN55');

    expect(queryCodeField()).toHaveDisplayValue('BERGEN55');
  });

  it('is not shown again after a restart', async () => {
    const app = new TestApp();
    await app.launch();
    await openUrl(INVITATION_URL);

    await app.restart();

    expect(queryCodeField()).toBeNull();
  });

  it('outlasts onboarding and a restart during it', async () => {
    const app = new TestApp({ profile: buildProfile({ displayName: null }), memberships: [] });
    app.api.handle('patch', '/me', ({ body }) => {
      app.me = { ...app.me, profile: buildProfile(body) };
      return app.me.profile;
    });
    setLaunchUrl(INVITATION_URL);
    await app.launchWithStoredState();
    await app.restart();

    await press('I already have an account');
    await press('Continue with Google');
    await enterText('Display name', 'Åse Berg');
    await press('Continue');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
    expect(queryCodeField()).toHaveDisplayValue('AB12CD34');
  });
});

describe('Any other URL', () => {
  it.each([
    'no.klover.app:/oauthredirect?code=AB12CD34&state=/join/AB12CD34',
    'klover://join/',
    'klover://join/AB12',
    'klover://join/AB12CD34EF',
    'klover://join/%E0%A4%A',
    'klover://clubs/AB12CD34',
  ])('is ignored: %s', async (url) => {
    await new TestApp().launch();

    await openUrl(url);

    expect(queryCodeField()).toBeNull();
  });
});
