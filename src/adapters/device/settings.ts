import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';

import type { AppConfig } from '../types';

// Expo replaces each `process.env.EXPO_PUBLIC_*` expression with its value when it bundles.

export function readAppConfig(): AppConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    version: nativeApplicationVersion ?? '',
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL || null,
    supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL || null,
  };
}

export function readGoogleClientId(): string | undefined {
  return Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
}

export function hasMapsKey(): boolean {
  return Boolean(
    Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY
      : process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  );
}
