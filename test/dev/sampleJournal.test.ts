import * as v from 'valibot';

import { generateJournal, seedSampleJournal } from '../../dev/sampleJournal';
import { brewEntrySchema } from '../../src/domain/brewEntry';
import { readJournal, removeEntry, writeEntry } from '../../src/services/journal/journalRepository';
import { createFakeStorage } from '../fakes/fakeStorage';
import { TODAY } from '../fixtures/clock';

const ENTRIES = generateJournal(1000, TODAY);

it('generates the requested number of distinct entries', () => {
  expect(new Set(ENTRIES.map(entry => entry.id)).size).toBe(1000);
});

it('generates only valid entries', () => {
  expect(ENTRIES.filter(entry => !v.is(brewEntrySchema, entry))).toEqual([]);
});

it('ends on the end date', () => {
  expect(
    ENTRIES.map(entry => entry.date)
      .sort()
      .at(-1),
  ).toBe(TODAY);
});

it('generates the same entries for the same arguments', () => {
  expect(generateJournal(1000, TODAY)).toEqual(ENTRIES);
});

it('keeps edits and deletions when the preview is seeded again', async () => {
  const storage = createFakeStorage();
  await seedSampleJournal(storage);
  const [editedEntry, deletedEntry] = (await readJournal(storage)).entries;
  await writeEntry(storage, { ...editedEntry, notes: 'Edited' });
  await removeEntry(storage, deletedEntry.id);
  const expectedValues = new Map(storage.values);

  await seedSampleJournal(storage);

  expect(storage.values).toEqual(expectedValues);
});
