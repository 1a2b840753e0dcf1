import { type Language, LANGUAGES, type Settings } from '../domain/settings';

export const FALLBACK_LANGUAGE: Language = 'en';

const DEFAULT_LANGUAGE_TAGS: Record<Language, string> = {
  en: 'en-US',
  es: 'es-ES',
  de: 'de-DE',
  fr: 'fr-FR',
  pt: 'pt-BR',
};

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

/** For `system`, the first of `deviceLanguageTags` that the app supports. */
export function resolveLanguage(
  locale: Settings['locale'],
  deviceLanguageTags: string[],
): Language {
  if (locale !== 'system') {
    return locale;
  }
  return deviceLanguageTags.map(findLanguage).find(Boolean) ?? FALLBACK_LANGUAGE;
}

/** The tag for dates, numbers and speech. The device's regional variant of `language` is preferred. */
export function resolveLanguageTag(language: Language, deviceLanguageTags: string[]): string {
  const deviceTag = deviceLanguageTags.find(languageTag => findLanguage(languageTag) === language);
  return deviceTag ?? DEFAULT_LANGUAGE_TAGS[language];
}
