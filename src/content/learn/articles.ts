export const LEARN_SECTION_IDS = ['origins', 'roasting', 'grinding'] as const;

export type LearnSectionId = (typeof LEARN_SECTION_IDS)[number];

/** The articles of each section, in reading order. */
export const ARTICLE_IDS_BY_SECTION = {
  origins: ['growingRegions', 'varieties', 'processing', 'readingTheBag'],
  roasting: ['roastStages', 'roastLevels', 'brewingByRoast', 'restingAndStorage'],
  grinding: ['grindAndTaste', 'grindByBrewer', 'grinders', 'dialingIn'],
} as const satisfies Record<LearnSectionId, readonly string[]>;

export type ArticleId = (typeof ARTICLE_IDS_BY_SECTION)[LearnSectionId][number];
