import { createI18n } from './createI18n';
import { en } from './en';
import { createFormatters } from './format';
import { resolveLanguage, type Language } from './language';
import { nb } from './nb';

/** Maps each key's path to the sorted names of its placeholders. */
function listPlaceholders(translations: object, prefix = ''): Record<string, string[]> {
  const entries = Object.entries(translations).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, [...new Set(value.match(/{{\w+/g))].sort()] as const]
      : Object.entries(listPlaceholders(value, `${prefix}${key}.`)),
  );
  return Object.fromEntries(entries);
}

function getFormatters(language: Language) {
  return createFormatters(language, createI18n().getFixedT(language));
}

describe('the translations', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(listPlaceholders(nb)).toEqual(listPlaceholders(en));
  });
});

describe('resolveLanguage', () => {
  it.each<[(string | null)[], Language]>([
    [['nb'], 'nb'],
    [['nn'], 'nb'],
    [['no'], 'nb'],
    [['pl', 'nb', 'en'], 'nb'],
    [['en', 'nb'], 'en'],
    [['de', null], 'en'],
  ])('resolves %j to %s', (languageCodes, expected) => {
    expect(resolveLanguage(languageCodes)).toBe(expected);
  });
});

describe('formatNumber', () => {
  it.each<[Language, string]>([
    ['en', '100,000.5'],
    ['nb', '100\u00a0000,5'],
  ])('follows the language %s', (language, expected) => {
    expect(getFormatters(language).formatNumber(100_000.5)).toBe(expected);
  });
});

describe('formatDay', () => {
  const now = '2027-01-12T00:20+01:00';

  it.each<[Language, string, string]>([
    ['en', '2027-01-12T00:15+01:00', 'Today'],
    ['en', '2027-01-11T23:59+01:00', 'Yesterday'],
    ['en', '2027-01-09T12:00+01:00', 'Saturday'],
    ['nb', '2027-01-03T12:00+01:00', 'Søndag 3. januar'],
    ['en', '2026-12-24T12:00+01:00', '24 December 2026'],
  ])('in %s formats %s as "%s"', (language, instant, expected) => {
    expect(getFormatters(language).formatDay(instant, now)).toBe(expected);
  });
});
