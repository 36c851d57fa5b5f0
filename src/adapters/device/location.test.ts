import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 'low' },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 60.39, longitude: 5.32 } }),
}));

test('reads the permission without a prompt', async () => {
  await expect(location.getPermission()).resolves.toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns a recent position without waiting for a new one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue({
    coords: { latitude: 59.91, longitude: 10.75 },
  } as Location.LocationObject);

  await expect(location.getPosition()).resolves.toEqual({ lat: 59.91, lng: 10.75 });
});

test('requests the position when there is no recent one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);

  await expect(location.getPosition()).resolves.toEqual({ lat: 60.39, lng: 5.32 });
});
