import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The locale for numbers, money and dates. It can differ from the language of the strings. */
export const deviceLocale: string = getLocales()[0]?.languageTag ?? 'en-US';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then falls back to one/other, which is exact for
// English; a language with more forms will need a polyfill.
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are drawn as text, never as HTML, so "Nuts & bolts" must stay as typed.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use `useTranslation`. */
export const t = i18n.t;

export { useTranslation } from 'react-i18next';
