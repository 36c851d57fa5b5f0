import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { nb } from 'date-fns/locale/nb';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { common } from './en/common';
import type { Language } from './language';

const LOCALES = {
  en: { languageTag: 'en-GB', dateLocale: enGB },
  nb: { languageTag: 'nb-NO', dateLocale: nb },
};

/** An instant: a `Date`, epoch milliseconds or an RFC 3339 timestamp. */
type Instant = Date | number | string;

type DateStyle = keyof typeof common.datePatterns;

/** Returns formatters for `language` and the phone's time zone. */
export function createFormatters(language: Language, t: TFunction) {
  const { languageTag, dateLocale } = LOCALES[language];
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });

  function formatDate(instant: Instant, style: DateStyle) {
    return format(instant, t(`common.datePatterns.${style}`), { locale: dateLocale });
  }

  /** Returns "Today", "Yesterday", a weekday within the last week, or else the date. */
  function formatDay(instant: Instant, now: Instant = Date.now()): string {
    const dayCount = differenceInCalendarDays(now, instant);
    if (dayCount === 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    const isThisYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
    const dateStyle = isThisYear ? 'weekdayDayMonth' : 'dayMonthYear';
    return capitalize(formatDate(instant, dayCount > 1 && dayCount < 7 ? 'weekday' : dateStyle));
  }

  return {
    languageTag,
    formatNumber: (value: number) => numberFormat.format(value),
    /** Returns "3rd" in English and "3." in Bokmål. */
    formatOrdinal: (value: number) => dateLocale.localize.ordinalNumber(value),
    formatTime: (instant: Instant) => format(instant, 'HH:mm'),
    formatDate,
    formatDay,
  };
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export type Formatters = ReturnType<typeof createFormatters>;

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormatters(language, t), [language, t]);
}
