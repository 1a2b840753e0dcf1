export const LEARN_SECTION_IDS = ['origins', 'roasting', 'grinding'] as const;

export type LearnSectionId = (typeof LEARN_SECTION_IDS)[number];

/** The articles of each section, in reading order. */
export const ARTICLE_IDS_BY_SECTION = {
  origins: ['growingRegions', 'varieties', 'processing', 'readingTheBag'],
  roasting: ['roastStages', 'roastLevels', 'brewingByRoast', 'restingAndStorage'],
  grinding: ['grindAndTaste', 'grindByBrewer', 'grinders', 'dialingIn'],
} as const satisfies Record<LearnSectionId, readonly string[]>;

export type ArticleId = (typeof ARTICLE_IDS_BY_SECTION)[LearnSectionId][number];

export const ARTICLE_IDS: ArticleId[] = LEARN_SECTION_IDS.flatMap(
  sectionId => ARTICLE_IDS_BY_SECTION[sectionId],
);

/** The keys of the chapters that every article has in articles.json. */
export const CHAPTER_KEYS = ['chapter1', 'chapter2', 'chapter3'] as const;

export function getArticleSectionId(articleId: ArticleId): LearnSectionId {
  const sectionId = LEARN_SECTION_IDS.find(candidateId =>
    ARTICLE_IDS_BY_SECTION[candidateId].some(id => id === articleId),
  );
  if (sectionId === undefined) {
    throw new Error(`No section contains articleId "${articleId}".`);
  }
  return sectionId;
}

/** Continues across sections. The last article of the last section has no successor. */
export function getNextArticleId(articleId: ArticleId): ArticleId | undefined {
  return ARTICLE_IDS[ARTICLE_IDS.indexOf(articleId) + 1];
}
