const WORDS_PER_MINUTE = 200;

/** An article in one language. `intro`, the paragraphs and `tip` contain inline markup. */
export interface ArticleText {
  title: string;
  summary: string;
  intro: string;
  chapters: { heading: string; paragraphs: string[] }[];
  tip: string;
}

/** Counts the words below the title. */
export function countArticleWords({ intro, chapters, tip }: ArticleText): number {
  const chapterTexts = chapters.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]);
  return [intro, ...chapterTexts, tip].join(' ').split(' ').length;
}

export function getReadingMinutes(article: ArticleText): number {
  return Math.ceil(countArticleWords(article) / WORDS_PER_MINUTE);
}
