import { fireEvent, screen } from '@testing-library/react-native';

import type { Me } from '../../lib/api/types';
import {
  buildApplication,
  openMe,
  publishMembershipChange,
  serveListedClubs,
} from '../../testing/accountApi';
import { ProblemResponse } from '../../testing/fakeApi';
import { bergenClub, buildMembership } from '../../testing/fixtures';
import { enterText, press } from '../../testing/interactions';
import { advanceTime, TestApp } from '../../testing/testApp';

const NOTE_LABEL = 'Note to the club (optional)';
const SHEET_CLOSE_MS = 500;

async function launchOnClubCard(me: Partial<Me> = {}) {
  const app = new TestApp(me);
  serveListedClubs(app, [bergenClub]);
  await app.launch();
  await openMe();
  await press('Join another club');
  await press(/Find a club on the map/);
  await press('Bergen Kortklubb, Bergen');
  return app;
}

async function sendApplication(note = '') {
  await press('Apply');
  await enterText(NOTE_LABEL, note);
  await press('Send application');
  await advanceTime(SHEET_CLOSE_MS);
}

function getSentNotes(app: TestApp) {
  return app.api.getRequests('post', '/applications').map(({ body }) => body.note);
}

describe('Applying to a club', () => {
  it.each([
    ['a trimmed note', '  Hei! Jeg spiller Omaha.\n', 'Hei! Jeg spiller Omaha.'],
    ['a blank note as null', '  ', null],
    ['a note of 300 code points', '🍀'.repeat(300), '🍀'.repeat(300)],
  ])('sends %s', async (_description, note, expectedNote) => {
    const app = await launchOnClubCard();

    await sendApplication(note);

    expect(getSentNotes(app)).toEqual([expectedNote]);
  });

  it('refuses a note of 301 code points', async () => {
    const app = await launchOnClubCard();

    await sendApplication('a'.repeat(301));

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 300 characters/);
    expect(getSentNotes(app)).toEqual([]);
  });

  it('disables a second Apply', async () => {
    await launchOnClubCard();

    await sendApplication();

    expect(screen.getByText('Waiting for the club')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('confirms that the application was sent', async () => {
    await launchOnClubCard();

    await sendApplication();

    expect(screen.getByText('Application sent')).toBeOnTheScreen();
  });

  it('works from the list', async () => {
    const app = await launchOnClubCard();
    await press('List', 'tab');

    await press(/Bergen Kortklubb/);
    await press('Send application');

    expect(app.me.applications).toMatchObject([{ clubId: 'bergen', status: 'pending' }]);
  });

  it('keeps the note when it cannot be sent', async () => {
    const app = await launchOnClubCard();
    await app.goOffline();

    await sendApplication('Hei!');

    expect(screen.getByRole('alert')).toHaveTextContent(/You need a connection/);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Hei!');
  });

  it('keeps the note when the sheet is closed and opened again', async () => {
    await launchOnClubCard();
    await press('Apply');
    await enterText(NOTE_LABEL, 'Hei!');

    await fireEvent.press(screen.getByLabelText('Close', { includeHiddenElements: true }));
    await advanceTime(SHEET_CLOSE_MS);
    await press('Apply');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Hei!');
  });

  it('explains the refusal of a member who left while suspended', async () => {
    const app = await launchOnClubCard();
    app.api.refuse('post', '/applications', 403, 'membership_paused');

    await sendApplication();

    expect(screen.getByRole('alert')).toHaveTextContent('Membership paused');
  });

  it('shows the application that another phone has already sent', async () => {
    const app = await launchOnClubCard();
    app.api.handle('post', '/applications', () => {
      app.me = { ...app.me, applications: [buildApplication()] };
      throw new ProblemResponse(409, 'duplicate_application');
    });

    await sendApplication();

    expect(screen.queryByLabelText(NOTE_LABEL)).toBeNull();
    expect(screen.getAllByText('Waiting for the club')).not.toEqual([]);
  });
});

describe('The club card', () => {
  const bergenMembership = buildMembership({ club: bergenClub });

  it("offers a member the club's schedule instead of Apply", async () => {
    await launchOnClubCard({ memberships: [buildMembership(), bergenMembership] });
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();

    await press('Open club');

    expect(screen.getByRole('button', { name: 'Bergen Kortklubb. Switch club' })).toBeOnTheScreen();
  });

  it('disables Apply for a suspended member', async () => {
    await launchOnClubCard({ memberships: [{ ...bergenMembership, status: 'suspended' }] });

    expect(screen.getByText('Membership paused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('lets the member apply again after a rejection that arrives live', async () => {
    const app = await launchOnClubCard({ applications: [buildApplication()] });

    await publishMembershipChange(app, {
      applications: [buildApplication({ status: 'rejected' })],
    });

    expect(screen.getByRole('button', { name: 'Apply again' })).toBeEnabled();
  });

  it('shows an approval live', async () => {
    const app = await launchOnClubCard({ applications: [buildApplication()] });

    await publishMembershipChange(app, { memberships: [buildMembership(), bergenMembership] });

    expect(screen.getByText("You're a member")).toBeOnTheScreen();
  });
});
