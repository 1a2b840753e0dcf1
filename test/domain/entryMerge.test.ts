import { mergeEntries } from '../../src/domain/entryMerge';
import { editNotes } from '../fixtures/backups';
import { createEntry } from '../fixtures/entries';

const entry = createEntry({ updatedAt: '2027-01-23T07:00:00.000Z' });
const newerEntry = editNotes(entry, 'Newer');

it('updates a stored entry with a newer one', () => {
  expect(mergeEntries([entry], [newerEntry])).toEqual({
    mergedEntries: [newerEntry],
    counts: { addedCount: 0, updatedCount: 1, skippedCount: 0 },
  });
});

it('skips an older entry', () => {
  expect(mergeEntries([newerEntry], [entry]).mergedEntries).toEqual([newerEntry]);
});

it('keeps the stored entry when both have the same `updatedAt`', () => {
  expect(mergeEntries([entry], [{ ...entry, notes: 'Other' }]).mergedEntries).toEqual([entry]);
});

it('compares timestamps with different offsets as instants', () => {
  const olderEntry = { ...entry, updatedAt: '2027-01-23T08:00:00.000+02:00' };

  expect(mergeEntries([entry], [olderEntry]).mergedEntries).toEqual([entry]);
});

it.each([
  ['first', [newerEntry, entry]],
  ['last', [entry, newerEntry]],
])('adds a duplicate id once when its newer entry comes %s', (_position, incomingEntries) => {
  expect(mergeEntries([], incomingEntries)).toEqual({
    mergedEntries: [newerEntry],
    counts: { addedCount: 1, updatedCount: 0, skippedCount: 1 },
  });
});
