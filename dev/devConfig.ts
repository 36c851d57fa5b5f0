import { version } from '../package.json';
import type { AppConfig } from '../src/adapters/types';

/** The dev server's origin on `hostname`. `npm run dev` sets EXPO_PUBLIC_DEV_API_PORT. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 8080}`;
}

export function createDevConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    version,
    privacyPolicyUrl: 'https://example.com/privacy',
    termsUrl: 'https://example.com/terms',
    supportUrl: 'https://example.com/support',
  };
}
