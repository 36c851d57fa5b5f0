import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../types';

// Under the default accessibility, a read fails while an iPhone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A key may contain only letters, digits, `.`, `-` and `_`. */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
