import type { TFunction } from 'i18next';

import { ApiError } from './apiError';
import type { Problem } from './types';

/** Explains `error` in the member's language. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');
  return error.status === null ? t('errors.noConnection') : getErrorCodeMessage(t, error.code);
}

export function getErrorCodeMessage(t: TFunction, code: Problem['code'] | null): string {
  const fallback = t('errors.unknown');
  // A newer server may send a code that this version has no text for.
  return code ? t(`errors.codes.${code}`, { defaultValue: fallback }) : fallback;
}
