import { screen } from '@testing-library/react-native';

import { bergenClub, buildMembership } from '../../testing/fixtures';
import { enterText, press } from '../../testing/interactions';
import { advanceTime, TestApp } from '../../testing/testApp';

async function openJoinClub() {
  const app = new TestApp({ memberships: [] });
  app.api.handle('post', '/memberships/join', () => {
    const membership = buildMembership({ club: bergenClub });
    app.me = { ...app.me, memberships: [membership] };
    return membership;
  });
  await app.launch();
  await press('Join by code');
  return app;
}

async function submitCode(code: string) {
  await enterText('Invitation code', code);
  await press('Join club');
}

describe('Join club', () => {
  it("opens the club's Schedule", async () => {
    await openJoinClub();

    await submitCode('AB12CD34');

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
    expect(screen.getByText('Bergen Kortklubb')).toBeOnTheScreen();
  });

  it.each(['ab12cd34', 'AB12-CD34', ' ab12 cd34 '])('sends "%s" as AB12CD34', async (text) => {
    const app = await openJoinClub();

    await submitCode(text);

    expect(app.api.getRequests('post', '/memberships/join')).toMatchObject([
      { body: { code: 'AB12CD34' } },
    ]);
  });

  it('refuses an incomplete code without a request', async () => {
    const app = await openJoinClub();

    await submitCode('AB12');

    expect(screen.getByRole('alert')).toHaveTextContent('The code has 8 letters and digits.');
    expect(app.api.getRequests('post', '/memberships/join')).toEqual([]);
  });

  it('shows an inline error for a wrong code', async () => {
    const app = await openJoinClub();
    app.api.refuse('post', '/memberships/join', 404, 'invalid_invite_code');

    await submitCode('AB12CD35');

    expect(screen.getByRole('alert')).toHaveTextContent("That code doesn't match any club.");
  });

  it('clears the error when the code is edited', async () => {
    await openJoinClub();
    await submitCode('AB12');

    await enterText('Invitation code', 'AB12C');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('tells a suspended member that the membership is paused', async () => {
    const app = await openJoinClub();
    app.api.refuse('post', '/memberships/join', 403, 'membership_paused');

    await submitCode('AB12CD34');

    expect(screen.getByRole('alert')).toHaveTextContent('Membership paused');
  });

  it('says that it needs a connection when offline', async () => {
    const app = await openJoinClub();
    await app.goOffline();

    await submitCode('AB12CD34');

    expect(screen.getByRole('alert')).toHaveTextContent(/You need a connection/);
  });
});

describe('Join club after too many wrong codes', () => {
  async function triggerLockout(retryAfterSec: number) {
    const app = await openJoinClub();
    app.api.refuse('post', '/memberships/join', 429, 'too_many_attempts', { retryAfterSec });
    await submitCode('AB12CD35');
  }

  it('counts down the remaining wait', async () => {
    await triggerLockout(900);
    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 15 min/);

    await advanceTime(60_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 14 min/);
  });

  it('disables Join club until the wait is over', async () => {
    await triggerLockout(30);
    expect(screen.getByRole('button', { name: 'Join club' })).toBeDisabled();

    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Join club' })).toBeEnabled();
  });
});
