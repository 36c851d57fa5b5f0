import { Platform } from 'react-native';

import { hasMapsKey, readAppConfig, readGoogleClientId } from './settings';

beforeEach(() => {
  for (const name of Object.keys(process.env)) {
    if (name.startsWith('EXPO_PUBLIC_')) delete process.env[name];
  }
});

test('requires the API URL', () => {
  expect(readAppConfig).toThrow('EXPO_PUBLIC_API_URL');
});

test('removes the trailing slash from the API URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(readAppConfig().apiUrl).toBe('https://api.example.com');
});

test('reads an empty link as absent', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  process.env.EXPO_PUBLIC_TERMS_URL = '';

  expect(readAppConfig().termsUrl).toBeNull();
});

test("reads this platform's OAuth client ID", () => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
  process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';

  expect(readGoogleClientId()).toBe(`${Platform.OS}-client`);
});

test("does not count the other platform's Maps key", () => {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY = 'ios-key';

  expect(hasMapsKey()).toBe(Platform.OS === 'ios');
});
