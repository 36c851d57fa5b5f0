import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildProfile } from '../../testing/fixtures';
import { press } from '../../testing/interactions';
import { TestApp } from '../../testing/testApp';

async function launchFreshInstall(app = new TestApp()) {
  await app.launchWithStoredState();
  return app;
}

async function submitAgeGate(birthDate: string) {
  await press(/Date of birth/);
  await fireEvent.changeText(screen.getByTestId('date-picker'), birthDate);
  await press('I confirm that I am 18 or older', 'checkbox');
  await press('Continue');
}

async function signInAsReturningMember() {
  await press('I already have an account');
  await press('Continue with Google');
}

describe('the age gate', () => {
  it('blocks a 17-year-old', async () => {
    await launchFreshInstall();

    await submitAgeGate('2009-01-13');

    expect(screen.getByText('You must be 18 or older to use Kløver.')).toBeOnTheScreen();
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  it('asks for the date and the confirmation when both are missing', async () => {
    await launchFreshInstall();

    await press('Continue');

    expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
    expect(screen.getByText('Confirm your age to continue.')).toBeOnTheScreen();
  });

  it('wraps the picker in a sheet with Done, except where it is a system dialog', async () => {
    await launchFreshInstall();

    await press(/Date of birth/);

    expect(screen.queryAllByRole('button', { name: 'Done' })).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
  });

  it('sends the picked date unchanged at 00:15 on the 18th birthday', async () => {
    const app = new TestApp();
    jest.setSystemTime(new Date('2027-01-14T23:15Z'));
    await launchFreshInstall(app);

    await submitAgeGate('2009-01-15');
    await press('Continue with Google');

    expect(app.api.getRequests('post', '/auth/google')).toMatchObject([
      { body: { idToken: 'google-id-token', birthDate: '2009-01-15' } },
    ]);
  });
});

describe('Sign-in', () => {
  it('opens Home for a returning member', async () => {
    await launchFreshInstall();

    await signInAsReturningMember();

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });

  it('opens Profile setup for a new account', async () => {
    await launchFreshInstall(
      new TestApp({ profile: buildProfile({ displayName: null }), memberships: [] }),
    );

    await submitAgeGate('1991-03-14');
    await press('Continue with Google');

    expect(screen.getByText('What should we call you?')).toBeOnTheScreen();
  });

  it('returns to the age gate when the account needs a birth date', async () => {
    const app = await launchFreshInstall();
    app.api.refuse('post', '/auth/google', 422, 'birth_date_required');

    await signInAsReturningMember();

    expect(screen.getByText('How old are you?')).toBeOnTheScreen();
    expect(screen.getByText(/You don't have an account yet/)).toBeOnTheScreen();
  });

  it('shows the age message when the server refuses the birth date', async () => {
    const app = await launchFreshInstall();
    app.api.refuse('post', '/auth/google', 422, 'under_age');

    await submitAgeGate('2009-01-12');
    await press('Continue with Google');

    expect(screen.getByText('You must be 18 or older to use Kløver.')).toBeOnTheScreen();
  });

  it('shows no error and sends nothing when the member cancels', async () => {
    const app = await launchFreshInstall();
    jest.mocked(app.adapters.googleSignIn.requestIdToken).mockResolvedValue(null);

    await signInAsReturningMember();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(app.api.getRequests('post', '/auth/google')).toEqual([]);
  });

  it('says so when Google fails', async () => {
    const app = await launchFreshInstall();
    jest
      .mocked(app.adapters.googleSignIn.requestIdToken)
      .mockRejectedValue(new Error('exchange failed'));

    await signInAsReturningMember();

    expect(screen.getByRole('alert')).toHaveTextContent(/Google couldn't sign you in/);
  });

  it('says that it needs a connection when offline', async () => {
    const app = await launchFreshInstall();
    await app.goOffline();

    await signInAsReturningMember();

    expect(screen.getByRole('alert')).toHaveTextContent(/You need a connection/);
  });
});
