import { screen } from '@testing-library/react-native';

import { buildApplication, launchOnMe, publishMembershipChange } from '../../testing/accountApi';
import { ProblemResponse } from '../../testing/fakeApi';
import { bergenClub, buildMembership, buildPage } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { advanceTime, type TestApp } from '../../testing/testApp';

const SHEET_CLOSE_MS = 500;

const rejection = buildApplication({ status: 'rejected', decidedAt: '2027-01-11T12:00:00.000Z' });
const approval = {
  memberships: [buildMembership(), buildMembership({ club: bergenClub })],
  applications: [buildApplication({ status: 'approved' })],
};

function queryBergenRow() {
  return screen.queryByRole('button', { name: /Bergen Kortklubb/ });
}

describe('My clubs', () => {
  it.each([
    ['Active', { memberships: [buildMembership({ club: bergenClub })] }],
    ['Paused', { memberships: [buildMembership({ club: bergenClub, status: 'suspended' })] }],
    ['Pending', { applications: [buildApplication()] }],
    ['Not approved', { applications: [rejection] }],
  ])('shows the status %s', async (status, me) => {
    await launchOnMe(me);

    expect(queryBergenRow()).toHaveTextContent(new RegExp(`${status}$`));
  });

  it.each([
    ['a withdrawn application', buildApplication({ status: 'withdrawn' })],
    ['the approval of a club that was left', buildApplication({ status: 'approved' })],
    ['a rejection after 30 days', { ...rejection, decidedAt: '2026-12-12T12:00:00.000Z' }],
  ])('hides %s', async (_description, application) => {
    await launchOnMe({ applications: [application] });

    expect(queryBergenRow()).toBeNull();
  });

  it('shows only the membership of a club that once rejected the member', async () => {
    await launchOnMe({ ...approval, applications: [rejection] });

    expect(queryBergenRow()).toHaveTextContent(/Active$/);
  });

  it('leads a member with no club to Join club', async () => {
    await launchOnMe({ memberships: [] });

    await press('Join a club');

    expect(screen.getByLabelText('Invitation code')).toBeOnTheScreen();
  });

  it.each([
    ['an approval', approval, /Active$/],
    ['a rejection', { applications: [rejection] }, /Not approved$/],
  ])('shows %s live', async (_description, changes, expectedStatus) => {
    const app = await launchOnMe({ applications: [buildApplication()] });

    await publishMembershipChange(app, changes);

    expect(queryBergenRow()).toHaveTextContent(expectedStatus);
  });

  it("opens a club's schedule", async () => {
    await launchOnMe(approval);
    await press(/Bergen Kortklubb/);

    await press('Open club');
    await advanceTime(SHEET_CLOSE_MS);

    expect(screen.getByRole('button', { name: 'Bergen Kortklubb. Switch club' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('leads a suspended member to the conversation, to mute or report it', async () => {
    await launchOnMe({ memberships: [buildMembership({ club: bergenClub, status: 'suspended' })] });
    await press(/Bergen Kortklubb/);

    await press('Messages from this club');
    await advanceTime(SHEET_CLOSE_MS);

    expect(screen.getByRole('heading', { name: 'Bergen Kortklubb' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });

  it('leads from a rejection to that club in the finder', async () => {
    const app = await launchOnMe({ applications: [rejection] });
    app.api.handle('get', '/clubs', () => buildPage([bergenClub]));
    await press(/Bergen Kortklubb/);

    await press('Apply again');
    await advanceTime(SHEET_CLOSE_MS);

    expect(screen.getByRole('heading', { name: 'Bergen Kortklubb' })).toBeOnTheScreen();
    expect(screen.getByTestId('club-map')).toBeOnTheScreen();
  });
});

describe('Leaving a club', () => {
  async function launchOnConfirmation(status: 'active' | 'suspended' = 'active') {
    const app = await launchOnMe({
      memberships: [buildMembership(), buildMembership({ club: bergenClub, status })],
    });
    app.api.handle('delete', '/memberships/{id}', ({ id }) => {
      const memberships = app.me.memberships.filter((membership) => membership.id !== id);
      app.me = { ...app.me, memberships };
    });
    await press(/Bergen Kortklubb/);
    await press('Leave club');
    return app;
  }

  it('removes the club after the confirmation', async () => {
    await launchOnConfirmation();

    await press('Leave club');
    await advanceTime(SHEET_CLOSE_MS);
    await advanceTime(5000);

    expect(queryBergenRow()).toBeNull();
    expect(screen.getByRole('button', { name: /Oslo Pokerklubb/ })).toBeOnTheScreen();
  });

  it('sends nothing when cancelled', async () => {
    const app = await launchOnConfirmation();

    await press('Cancel');

    expect(app.api.getRequests('delete', '/memberships/{id}')).toEqual([]);
  });

  it('starts at the details again after a cancellation', async () => {
    await launchOnConfirmation();
    await press('Cancel');
    await advanceTime(SHEET_CLOSE_MS);

    await press(/Bergen Kortklubb/);

    expect(screen.getByText('Joined 1 August 2026')).toBeOnTheScreen();
  });

  it('tells a suspended member that the suspension outlasts leaving', async () => {
    await launchOnConfirmation('suspended');

    expect(screen.getByText(/The pause stays in place after you leave/)).toBeOnTheScreen();
  });

  it('needs a connection, and says so', async () => {
    const app = await launchOnConfirmation();
    await app.goOffline();

    await press('Leave club');

    expect(screen.getByRole('alert')).toHaveTextContent(/You need a connection/);
  });
});

describe('Withdrawing an application', () => {
  async function launchOnApplication(): Promise<TestApp> {
    const app = await launchOnMe({ applications: [buildApplication({ note: 'I play Omaha.' })] });
    await press(/Bergen Kortklubb/);
    return app;
  }

  it('starts from its date and note', async () => {
    await launchOnApplication();

    expect(screen.getByText('Applied 10 January 2027')).toBeOnTheScreen();
    expect(screen.getByText('I play Omaha.')).toBeOnTheScreen();
  });

  it('removes it after the confirmation', async () => {
    const app = await launchOnApplication();
    app.api.handle('delete', '/applications/{id}', () => {
      app.me = { ...app.me, applications: [buildApplication({ status: 'withdrawn' })] };
    });

    await press('Withdraw application');
    await press('Withdraw application');
    await advanceTime(SHEET_CLOSE_MS);

    expect(app.api.getRequests('delete', '/applications/{id}')).toMatchObject([
      { id: 'application-bergen' },
    ]);
    expect(queryBergenRow()).toBeNull();
  });

  it('does not turn into leaving when the club approves meanwhile', async () => {
    const app = await launchOnApplication();
    await press('Withdraw application');

    await publishMembershipChange(app, approval);

    expect(screen.getByText("You're a member")).toBeOnTheScreen();
    expect(screen.queryByText('Leave Bergen Kortklubb?')).toBeNull();
  });

  it("shows the club's decision when that came first", async () => {
    const app = await launchOnApplication();
    app.api.handle('delete', '/applications/{id}', () => {
      app.me = { ...app.me, applications: [rejection] };
      throw new ProblemResponse(409, 'application_decided');
    });

    await press('Withdraw application');
    await press('Withdraw application');

    expect(screen.getByText("Your application wasn't approved")).toBeOnTheScreen();
  });
});
