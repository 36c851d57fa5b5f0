import type { TFunction } from 'i18next';

/** Prefixes a season such as "2026/27". One that the club has named in words stays as it is. */
export function formatSeason(t: TFunction, season: string): string {
  return /^\d/.test(season) ? t('results.season', { season }) : season;
}
