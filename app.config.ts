import type { ExpoConfig } from 'expo/config';
import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import { version } from './package.json';

const applicationId = 'no.klover.app';
const iconBackgroundColor = '#052E25';
const brandColor = '#047857';

if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL is required for a release build. See .env.example.');
}

/** Android's default. Without a source map, Hermes keeps its debug information in the bytecode. */
const withIosSourceMap: ConfigPlugin = (expoConfig) =>
  withXcodeProject(expoConfig, (mod) => {
    const project = mod.modResults as { addBuildProperty(...args: string[]): void };
    project.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return mod;
  });

const config: ExpoConfig = {
  name: 'Kløver',
  slug: 'klover',
  version,
  // Google's sign-in redirects to the application ID.
  scheme: ['klover', applicationId],
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  // The full-screen clock locks landscape at run time, which overrides this.
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', nb: './assets/locales/nb.json' },
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Local networking lets a development build reach Metro and the dev server.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A restored backup would replay another installation's write queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: iconBackgroundColor,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries and Expo's template add these.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: englishTexts.ios.NSCalendarsUsageDescription,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'nb'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: englishTexts.ios.NSLocationWhenInUseUsageDescription,
        isIosReducedAccuracyByDefault: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brandColor }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: iconBackgroundColor },
    ],
    'expo-web-browser',
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
  ],
};

export default withIosSourceMap(config);
