import type { Environment } from '../lib/commands.ts';

/** Placeholder settings for a production build. A developer's .env file is ignored. */
export const releaseEnvironment = {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
} satisfies Environment;
