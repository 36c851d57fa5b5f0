import { screen } from '@testing-library/react-native';

import type { Membership } from '../../lib/api/types';
import { openMe } from '../../testing/accountApi';
import { launchOnThread, sendMessage } from '../../testing/contentApp';
import { bergenClub, buildMembership } from '../../testing/fixtures';
import { press } from '../../testing/interactions';

/** Has the Oslo club's thread refuse a message, then changes the member's memberships. */
async function launchWithRefusedMessage(memberships: Membership[]) {
  const { app } = await launchOnThread();
  app.api.refuse('post', '/threads/{id}/messages', 404, 'not_found');
  app.me = { ...app.me, memberships };
  await sendMessage('On my way');
  await press('Back');
  return app;
}

describe('An unsent message whose thread is closed to the member', () => {
  it.each([
    { cause: 'leaving the only club', memberships: [] },
    { cause: 'leaving one of two clubs', memberships: [buildMembership({ club: bergenClub })] },
    { cause: 'a suspension', memberships: [buildMembership({ status: 'suspended' })] },
  ])('is listed on Messages after $cause', async ({ memberships }) => {
    await launchWithRefusedMessage(memberships);

    expect(screen.getByRole('heading', { name: 'Unsent messages' })).toBeOnTheScreen();
    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });

  it('no longer counts in the sign-out warning once it is deleted', async () => {
    await launchWithRefusedMessage([]);
    await press('Delete');
    await press('Delete message');

    await openMe();
    await press('Sign out');

    expect(screen.getByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign out anyway' })).toBeNull();
  });

  it('is left to its thread while the membership is active', async () => {
    await launchWithRefusedMessage([buildMembership()]);

    expect(screen.queryByText('Unsent messages')).toBeNull();
  });
});
