// Hermes has no Intl.PluralRules, and i18next reads it on initialization.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { FALLBACK_LANGUAGE } from './language';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    de: { translation: de },
    fr: { translation: fr },
    pt: { translation: pt },
  },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
