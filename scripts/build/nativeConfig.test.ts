import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { runExpo } from '../lib/commands.ts';
import { releaseEnvironment } from './settings.ts';

interface IntrospectedConfig {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: { manifest: AndroidConfig.Manifest.AndroidManifest };
    };
  };
}

const output = await runExpo('.', ['config', '--type', 'introspect', '--json'], releaseEnvironment);
const { ios, android } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;
const { infoPlist } = ios;
const { manifest } = android.manifest;
const application = manifest.application?.[0];

await test('ios: only the calendar, location and local network prompts are declared', () => {
  const promptKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));

  assert.deepEqual(promptKeys.sort(), [
    'NSCalendarsUsageDescription',
    // expo-dev-client adds this one, with a build phase that removes it from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

await test('ios: no background mode is declared', () => {
  assert.equal(infoPlist.UIBackgroundModes, undefined);
});

await test('ios: plain HTTP is allowed on the local network only', () => {
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

await test('ios: the Maps key is set', () => {
  assert.equal(infoPlist.GMSApiKey, releaseEnvironment.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY);
});

await test('ios: the app follows the system appearance', () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
});

await test('android: the config adds only the intended permissions', () => {
  const names = manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  assert.deepEqual(names?.sort(), [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

await test('android: the Maps key is set', () => {
  const keyEntry = application?.['meta-data']?.find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );

  assert.equal(
    keyEntry?.$['android:value'],
    releaseEnvironment.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  );
});

const schemesByPlatform = {
  ios: infoPlist.CFBundleURLTypes?.flatMap((urlType) => urlType.CFBundleURLSchemes),
  android: application?.activity?.[0]?.['intent-filter']
    ?.flatMap((filter) => filter.data ?? [])
    .map(({ $ }) => $['android:scheme']),
};

for (const [platform, schemes] of Object.entries(schemesByPlatform)) {
  await test(`${platform}: invitation links and the sign-in redirect open the app`, () => {
    assert.ok(schemes?.includes('klover'));
    assert.ok(schemes?.includes('no.klover.app'));
  });
}
