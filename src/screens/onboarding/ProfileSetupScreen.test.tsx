import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../testing/fixtures';
import { enterText, press } from '../../testing/interactions';
import { TestApp } from '../../testing/testApp';

const NICKNAME_LABEL = 'Nickname (optional)';

async function launchWithoutName() {
  const app = new TestApp({
    profile: buildProfile({ displayName: null, nickname: null }),
    memberships: [],
  });
  app.api.handle('patch', '/me', ({ body }) => {
    app.me = { ...app.me, profile: { ...app.me.profile, ...body } };
    return app.me.profile;
  });
  await app.launch();
  return app;
}

async function submitName(displayName: string) {
  await enterText('Display name', displayName);
  await press('Continue');
}

describe('Profile setup', () => {
  it('saves the trimmed name, with no nickname', async () => {
    const app = await launchWithoutName();

    await submitName('  Åse Berg ');

    expect(app.api.getRequests('patch', '/me')).toMatchObject([
      { body: { displayName: 'Åse Berg', nickname: null } },
    ]);
  });

  it('leads to Join club', async () => {
    await launchWithoutName();

    await submitName('Åse Berg');

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  it.each(['Å', ' Å ', 'Å'.repeat(41)])('refuses the display name "%s"', async (displayName) => {
    await launchWithoutName();

    await submitName(displayName);

    expect(screen.getByRole('alert')).toHaveTextContent('Use 2 to 40 characters.');
  });

  it('counts an emoji as one character', async () => {
    const app = await launchWithoutName();

    await submitName('🍀'.repeat(40));

    expect(app.me.profile.displayName).toBe('🍀'.repeat(40));
  });

  it("shows the server's refusal of a phone number beside the nickname", async () => {
    const app = await launchWithoutName();
    app.api.refuse('patch', '/me', 422, 'validation_failed', {
      errors: [{ field: 'nickname', code: 'contains_phone_number' }],
    });

    await enterText(NICKNAME_LABEL, 'Åse 912 34 567');
    await submitName('Åse Berg');

    expect(screen.getByRole('alert')).toHaveTextContent("A nickname can't contain a phone number.");
  });

  it('keeps the typed name when saving fails', async () => {
    const app = await launchWithoutName();
    await app.goOffline();

    await submitName('Åse Berg');

    expect(screen.getByRole('alert')).toHaveTextContent(/You need a connection/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Åse Berg');
  });
});

describe('an interrupted onboarding', () => {
  it('resumes at Profile setup while the name is missing', async () => {
    const app = await launchWithoutName();

    await app.restart();

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  it('resumes at Join club once the name is saved', async () => {
    const app = await launchWithoutName();
    await submitName('Åse Berg');

    await app.restart();

    expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
  });

  it('does not return to Join club after "Not now"', async () => {
    const app = await launchWithoutName();
    await submitName('Åse Berg');
    await press('Not now');

    await app.restart();

    expect(screen.getByText('Find your club')).toBeOnTheScreen();
  });
});
