import type { TFunction } from 'i18next';

import { type ArticleId, CHAPTER_KEYS } from '../content/learn/articles';
import type { GlossaryTermId } from '../content/learn/glossary';
import type { ArticleText } from '../domain/articleText';
import type { GlossaryText } from '../domain/glossarySearch';
import { parseInlineMarkup, type QuantityFormatters } from '../domain/inlineMarkup';

const PARAGRAPH_SEPARATOR = '\n\n';

export interface GlossaryEntry extends GlossaryText {
  id: GlossaryTermId;
}

export function getArticleText(articleId: ArticleId, t: TFunction): ArticleText {
  return {
    title: t(`articles.${articleId}.title`),
    summary: t(`articles.${articleId}.summary`),
    intro: t(`articles.${articleId}.intro`),
    chapters: CHAPTER_KEYS.map(chapterKey => ({
      heading: t(`articles.${articleId}.${chapterKey}.heading`),
      paragraphs: t(`articles.${articleId}.${chapterKey}.body`).split(PARAGRAPH_SEPARATOR),
    })),
    tip: t(`articles.${articleId}.tip`),
  };
}

/** The definition is plain text, with its quantities in the user's units. */
export function getGlossaryEntry(
  termId: GlossaryTermId,
  t: TFunction,
  formatters: QuantityFormatters,
): GlossaryEntry {
  const definitionSpans = parseInlineMarkup(t(`glossary.${termId}.definition`), formatters);
  return {
    id: termId,
    term: t(`glossary.${termId}.term`),
    summary: t(`glossary.${termId}.summary`),
    definition: definitionSpans.map(span => span.text).join(''),
  };
}
