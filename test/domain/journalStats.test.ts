import { calculateStats, findBestEntry } from '../../src/domain/journalStats';
import { createEntry } from '../fixtures/entries';

function createRatedEntries(ratings: (number | null)[]) {
  return ratings.map(rating => createEntry({ rating }));
}

it('averages only the rated entries', () => {
  expect(calculateStats(createRatedEntries([2, null, 5])).averageRating).toBe(3.5);
});

it('has no average where nothing is rated', () => {
  expect(calculateStats(createRatedEntries([null])).averageRating).toBeNull();
});

it('picks the first of the highest-rated entries as the best', () => {
  const entries = createRatedEntries([3, 5, null, 5]);

  expect(findBestEntry(entries)).toBe(entries[1]);
});

it('has no best entry where all ratings are equal', () => {
  expect(findBestEntry(createRatedEntries([4, null, 4]))).toBeNull();
});
