import { buildExcerpt, parseSearchTerms, searchEntries } from '../../src/domain/journalSearch';
import { createEntry } from '../fixtures/entries';

it('splits a query into distinct normalized terms', () => {
  expect(parseSearchTerms('  Süß\tCAFÉ cafe ')).toEqual(['suss', 'cafe']);
});

it('finds no term in a blank query', () => {
  expect(parseSearchTerms(' \n')).toEqual([]);
});

it('matches pattern characters literally', () => {
  const index = ['ratio (1.5*)', 'ratio 105'].map(text => ({ entry: createEntry(), text }));

  expect(searchEntries(index, parseSearchTerms('(1.5*'))).toEqual([index[0].entry]);
});

it('marks the words of an excerpt that contain a term', () => {
  expect(buildExcerpt('Crème\nbrûlée', ['brul'])).toEqual([
    { text: 'Crème', isMatch: false },
    { text: 'brûlée', isMatch: true },
  ]);
});

it('starts an excerpt shortly before a late match', () => {
  const words = buildExcerpt('1 2 3 4 5 6 7 8 9 peach 11', ['peach']);

  expect(words.map(word => word.text).join(' ')).toBe('… 5 6 7 8 9 peach 11');
});
