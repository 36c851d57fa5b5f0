import { screen } from '@testing-library/react-native';

import { launchOnMe } from '../../testing/accountApi';
import { enterText, press } from '../../testing/interactions';
import { advanceTime } from '../../testing/testApp';

async function launchOnEditProfile() {
  const app = await launchOnMe();
  app.api.handle('patch', '/me', ({ body }) => {
    app.me = { ...app.me, profile: { ...app.me.profile, ...body } };
    return app.me.profile;
  });
  await press('Edit profile');
  return app;
}

describe('Edit profile', () => {
  it('returns to Me with the saved name', async () => {
    await launchOnEditProfile();

    await enterText('Display name', 'Ingrid Berg');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Ingrid Berg' })).toBeOnTheScreen();
  });

  it('shows the date of birth', async () => {
    await launchOnEditProfile();

    expect(screen.getByText(/14 March 1991/)).toBeOnTheScreen();
  });

  it('removes a nickname that was cleared', async () => {
    const app = await launchOnEditProfile();

    await enterText('Nickname (optional)', '');
    await press('Save');

    expect(app.me.profile.nickname).toBeNull();
  });

  it('keeps the typed text after a failed save', async () => {
    const app = await launchOnEditProfile();
    await app.goOffline();

    await enterText('Display name', 'Ingrid Berg');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/You need a connection/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ingrid Berg');
  });

  it('goes back without a question when nothing has changed', async () => {
    await launchOnEditProfile();

    await press('Back');

    expect(screen.getByText('My clubs')).toBeOnTheScreen();
  });

  it('keeps the typed text when the member cancels going back', async () => {
    await launchOnEditProfile();
    await enterText('Display name', 'Ingrid Berg');

    await press('Back');
    await press('Cancel');
    await advanceTime(500);

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ingrid Berg');
  });

  it('discards the typed text when the member confirms going back', async () => {
    await launchOnEditProfile();
    await enterText('Display name', 'Ingrid Berg');

    await press('Back');
    await press('Discard changes');

    expect(screen.getByRole('heading', { name: 'Ingrid Solberg' })).toBeOnTheScreen();
  });
});
