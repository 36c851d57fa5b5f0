import { screen } from '@testing-library/react-native';

import { press } from '../testing/interactions';
import { advanceTime, TestApp } from '../testing/testApp';

describe('A signed-in start with no cached profile', () => {
  it('shows a skeleton while the profile loads', async () => {
    const app = new TestApp();
    app.api.stall('get', '/me');

    await app.launch();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows an error whose Retry opens Schedule', async () => {
    const app = new TestApp();
    app.api.refuse('get', '/me', 503, 'unavailable');
    await app.launch();
    await advanceTime(5000);
    app.api.handle('get', '/me', () => app.me);

    await press('Retry');

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });
});
