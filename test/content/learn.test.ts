import {
  ARTICLE_IDS,
  ARTICLE_IDS_BY_SECTION,
  LEARN_SECTION_IDS,
} from '../../src/content/learn/articles';
import {
  GLOSSARY_TERM_IDS,
  isGlossaryTermId,
  RELATED_TERM_IDS,
} from '../../src/content/learn/glossary';
import { countArticleWords } from '../../src/domain/articleText';
import { parseInlineMarkup } from '../../src/domain/inlineMarkup';
import { type Language, LANGUAGES } from '../../src/domain/settings';
import { getArticleText } from '../../src/i18n/learnText';
import { createLocalization } from '../fixtures/localization';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');
const METRIC_UNIT_PATTERN =
  /°\s?C|celsius|\d\s?k?g(?!\p{L})|(?<!\p{L})gram(s|m|mes?|os?|as?)?(?!\p{L})/iu;

const { t, formatters: imperialFormatters } = createLocalization('en', 'oz', 'F');

/** Reads the file directly, so that the English fallback cannot hide a missing key. */
function loadLocaleFile(language: Language, fileName: 'learn' | 'articles' | 'glossary') {
  return jest.requireActual(`../../src/i18n/locales/${language}/${fileName}.json`);
}

function listStrings(resource: string | object): string[] {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listStrings);
}

function listMarkup(language: Language) {
  return listStrings([loadLocaleFile(language, 'articles'), loadLocaleFile(language, 'glossary')]);
}

function listLinkedTermIds(markup: string) {
  return parseInlineMarkup(markup, imperialFormatters).flatMap(span => span.termId ?? []);
}

/** Each string's links are sorted, because word order differs between languages. */
function listLinksByString(language: Language) {
  return listMarkup(language).map(markup => listLinkedTermIds(markup).sort());
}

function listQuantitiesByString(language: Language) {
  return listMarkup(language).map(markup => markup.match(/\{.+?\}/g)?.sort());
}

function listImperialTexts(language: Language) {
  return listMarkup(language)
    .flatMap(markup => parseInlineMarkup(markup, imperialFormatters))
    .map(span => span.text);
}

describe('articles', () => {
  it.each(LEARN_SECTION_IDS)('has four articles in %s', sectionId => {
    expect(ARTICLE_IDS_BY_SECTION[sectionId]).toHaveLength(4);
  });

  it('lists every written article once', () => {
    expect(ARTICLE_IDS).toEqual(Object.keys(loadLocaleFile('en', 'articles')));
  });

  it.each(ARTICLE_IDS)('has 300 to 450 English words in %s', articleId => {
    const wordCount = countArticleWords(getArticleText(articleId, t));

    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(450);
  });

  it.each(ARTICLE_IDS)('links %s to the glossary', articleId => {
    const article = loadLocaleFile('en', 'articles')[articleId];

    expect(listStrings(article).flatMap(listLinkedTermIds)).not.toEqual([]);
  });
});

describe('glossary', () => {
  it('has at least 64 terms', () => {
    expect(GLOSSARY_TERM_IDS.length).toBeGreaterThanOrEqual(64);
  });

  it('relates every term to at least two others', () => {
    expect(GLOSSARY_TERM_IDS.filter(termId => new Set(RELATED_TERM_IDS[termId]).size < 2)).toEqual(
      [],
    );
  });

  it('relates no term to itself', () => {
    expect(GLOSSARY_TERM_IDS.filter(termId => RELATED_TERM_IDS[termId].includes(termId))).toEqual(
      [],
    );
  });
});

describe.each(LANGUAGES)('Learn text in %s', language => {
  const glossary = loadLocaleFile(language, 'glossary');

  it('resolves every glossary link', () => {
    const linkedTermIds = listMarkup(language).flatMap(listLinkedTermIds);

    expect(linkedTermIds.filter(termId => !isGlossaryTermId(termId) || !glossary[termId])).toEqual(
      [],
    );
  });

  it('resolves every related term', () => {
    const relatedTermIds = Object.values(RELATED_TERM_IDS).flat();

    expect(relatedTermIds.filter(termId => !glossary[termId])).toEqual([]);
  });

  it('gives every term a distinct name', () => {
    const names = GLOSSARY_TERM_IDS.map(termId => glossary[termId].term);

    expect([...new Set(names)]).toEqual(names);
  });

  it('has no malformed markup', () => {
    expect(listImperialTexts(language).filter(text => /[[\]{}]/.test(text))).toEqual([]);
  });

  it('has no gram or Celsius value when the units are imperial', () => {
    const texts = [
      ...listImperialTexts(language),
      ...listStrings(loadLocaleFile(language, 'learn')),
    ];

    expect(texts.filter(text => METRIC_UNIT_PATTERN.test(text))).toEqual([]);
  });
});

describe.each(TRANSLATED_LANGUAGES)('the %s translation', language => {
  it('has the glossary links of the English text', () => {
    expect(listLinksByString(language)).toEqual(listLinksByString('en'));
  });

  it('has the quantities of the English text', () => {
    expect(listQuantitiesByString(language)).toEqual(listQuantitiesByString('en'));
  });
});
