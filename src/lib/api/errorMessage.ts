import type { TFunction } from 'i18next';

import { ApiError } from './apiError';

/** Explains `error` in the member's language. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const fallback = t('errors.unknown');
  if (!(error instanceof ApiError)) return fallback;
  if (error.status === null) return t('errors.noConnection');
  // A newer server may send a code that this version has no text for.
  return error.code ? t(`errors.codes.${error.code}`, { defaultValue: fallback }) : fallback;
}
