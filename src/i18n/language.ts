export type Language = 'en' | 'nb';

const LANGUAGE_BY_CODE: Record<string, Language> = { en: 'en', nb: 'nb', nn: 'nb', no: 'nb' };

/** Returns the first of the phone's languages that the app supports, or else English. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.map((code) => LANGUAGE_BY_CODE[code ?? '']).find(Boolean) ?? 'en';
}
