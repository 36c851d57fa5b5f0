import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a value so that a locked iPhone can read it', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlock',
  });
});

test('reports a read error instead of a missing value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Keychain is locked'));

  await expect(secureStorage.getItem('session')).rejects.toThrow('Keychain is locked');
});
