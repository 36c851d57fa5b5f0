import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { nb } from './nb';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en }, nb: { translation: nb } },
    initAsync: false,
    // Translations are rendered as React Native text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
