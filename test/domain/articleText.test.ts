import { countArticleWords, getReadingMinutes } from '../../src/domain/articleText';

function createArticle(paragraph: string) {
  return {
    title: 'Not counted',
    summary: 'Not counted',
    intro: 'Intro',
    chapters: [{ heading: 'Heading', paragraphs: [paragraph] }],
    tip: 'Tip',
  };
}

it('counts the words of the intro, headings, paragraphs and tip', () => {
  expect(countArticleWords(createArticle('Hear [first crack](firstCrack).'))).toBe(6);
});

it('rounds the reading time up to whole minutes', () => {
  const paragraph = Array(200).fill('word').join(' ');

  expect(getReadingMinutes(createArticle(paragraph))).toBe(2);
});
