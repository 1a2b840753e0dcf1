import { type Language, LANGUAGES } from '../../src/domain/settings';
import { i18n } from '../../src/i18n/i18n';
import { resolveLanguage } from '../../src/i18n/language';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');
// Spanish, French and Portuguese select `many` only for whole millions, which no count reaches.
const SAMPLE_COUNTS = [0, 1, 1.5, 2, 5, 21, 100, 10_000];

function flattenMessages(resource: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function listMessages(language: Language) {
  return flattenMessages(i18n.getResourceBundle(language, 'translation'));
}

function listKeys(language: Language) {
  return listMessages(language).map(([key]) => key);
}

function findMessages(language: Language, pattern: RegExp) {
  return listMessages(language).filter(([, text]) => pattern.test(text));
}

/** Maps a plural form that English lacks to English's `other` form. */
function toEnglishKey(key: string) {
  return key.replace(/_(zero|many)$/, '_other');
}

function serializePlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

describe.each(TRANSLATED_LANGUAGES)('the %s translation', language => {
  it('has every English key', () => {
    const keys = listKeys(language);

    expect(listKeys('en').filter(key => !keys.includes(key))).toEqual([]);
  });

  it('has no key that English lacks, except its own plural forms', () => {
    const englishKeys = listKeys('en');

    expect(listKeys(language).filter(key => !englishKeys.includes(toEnglishKey(key)))).toEqual([]);
  });

  it('has the English placeholders in each message', () => {
    const englishTexts = Object.fromEntries(listMessages('en'));

    const mismatchedMessages = listMessages(language).filter(([key, text]) => {
      const englishText = englishTexts[toEnglishKey(key)] ?? '';
      return serializePlaceholders(text) !== serializePlaceholders(englishText);
    });

    expect(mismatchedMessages).toEqual([]);
  });
});

describe.each(LANGUAGES)('the %s locale', language => {
  it('has each plural form that its counts select', () => {
    const keys = listKeys(language);
    const pluralRules = new Intl.PluralRules(language);

    const expectedKeys = keys
      .filter(key => key.endsWith('_other'))
      .flatMap(key => SAMPLE_COUNTS.map(count => key.replace(/other$/, pluralRules.select(count))));

    expect(expectedKeys.filter(key => !keys.includes(key))).toEqual([]);
  });

  it('has no empty message', () => {
    expect(findMessages(language, /^\s*$/)).toEqual([]);
  });

  it('has no U+202F, which the bundled fonts lack', () => {
    expect(findMessages(language, /\u202f/)).toEqual([]);
  });
});

describe('French punctuation', () => {
  it('has U+00A0 before a colon, semicolon, question mark or exclamation mark', () => {
    expect(findMessages('fr', /[^\u00a0][:;?!](\s|$)/)).toEqual([]);
  });
});

describe('the English fallback', () => {
  it('applies to a key that the current language lacks', () => {
    const germanI18n = i18n.cloneInstance({ lng: 'de', forkResourceStore: true });
    germanI18n.removeResourceBundle('de', 'translation');
    germanI18n.addResource('de', 'translation', 'common.back', 'Zurück');

    expect(germanI18n.t('common.back')).toBe('Zurück');
    expect(germanI18n.t('common.cancel')).toBe('Cancel');
  });

  it('applies to an unsupported system language', () => {
    expect(resolveLanguage('system', ['ja-JP'])).toBe('en');
  });

  it('does not apply when a later system language is supported', () => {
    expect(resolveLanguage('system', ['ja-JP', 'fr-CA'])).toBe('fr');
  });
});
