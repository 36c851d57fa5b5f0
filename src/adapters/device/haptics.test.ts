import { impactAsync, notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test('plays a tap as a light impact', () => {
  haptics.playTap();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('plays an alert as a warning', () => {
  haptics.playAlert();

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});
