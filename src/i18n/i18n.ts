// Hermes has no Intl.PluralRules, and i18next reads it on initialization.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { FALLBACK_LANGUAGE } from './language';
import { de } from './locales/de';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
