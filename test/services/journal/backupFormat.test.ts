import fc from 'fast-check';
import * as v from 'valibot';

import { brewEntrySchema } from '../../../src/domain/brewEntry';
import { BREWER_IDS } from '../../../src/domain/recipe';
import { parseBackup, readBackup } from '../../../src/services/journal/backupFormat';
import { createBackupText, createPickedFile } from '../../fixtures/backups';
import { createEntry } from '../../fixtures/entries';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const ENTRY_FIELDS = Object.keys(brewEntrySchema.entries);

const characterArbitrary = fc.oneof(
  fc.constantFrom('"', ',', '\\', '\n', '\r', '\ufeff', '\u2028', '\ud83c'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
);
const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 12 });
const entryArbitrary = fc
  .record({
    id: fc.uuid(),
    brewerId: fc.constantFrom(...BREWER_IDS),
    recipeId: fc.option(textArbitrary),
    beanName: textArbitrary,
    doseG: fc.double({ min: 5, max: 40, noNaN: true }),
    tempC: fc.option(fc.double({ min: 70, max: 100, noNaN: true })),
    rating: fc.option(fc.integer({ min: 1, max: 5 })),
    notes: textArbitrary,
    tags: fc.array(textArbitrary, { maxLength: 10 }),
  })
  .map(createEntry);
const entriesArbitrary = fc.array(entryArbitrary, { minLength: 1, maxLength: 4 });

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

describe('a valid backup', () => {
  it('gives the same entries with any line end, with or without a byte-order mark', () => {
    const lineEnds = fc.constantFrom('\n', '\r\n', '\r');
    const prefixes = fc.constantFrom('', '\ufeff');
    assertProperty(entriesArbitrary, lineEnds, prefixes, (entries, lineEnd, prefix) => {
      const text = prefix + createBackupText(entries).replaceAll('\n', lineEnd);

      expect(parseBackup(text)).toEqual({ entries });
    });
  });

  it('gives the same entries when its ids are in upper case', () => {
    assertProperty(entryArbitrary, entry => {
      const text = createBackupText([{ ...entry, id: entry.id.toUpperCase() }]);

      expect(parseBackup(text)).toEqual({ entries: [entry] });
    });
  });

  it('loses the fields that the app does not know', () => {
    const entry = createEntry();

    expect(parseBackup(createBackupText([{ ...entry, tds: 1.4 }]))).toEqual({ entries: [entry] });
  });
});

describe('an invalid backup', () => {
  it('is damaged when it is cut off anywhere after its format name', () => {
    assertProperty(entriesArbitrary, fc.nat(), (entries, offset) => {
      const text = createBackupText(entries).trimEnd();
      const minLength = text.indexOf(',');
      const length = minLength + (offset % (text.length - minLength));

      expect(parseBackup(text.slice(0, length))).toEqual({ cause: 'damaged' });
    });
  });

  it('is damaged when it has no list of entries', () => {
    expect(parseBackup('{"format":"stillpour-journal","version":1}')).toEqual({ cause: 'damaged' });
  });

  it('is damaged when its version is not a number', () => {
    const text = createBackupText([]).replace('"version": 1', '"version": "1"');

    expect(parseBackup(text)).toEqual({ cause: 'damaged' });
  });

  it('is a wrong file when it is any other text or JSON', () => {
    const texts = fc.oneof(fc.json(), textArbitrary).filter(text => text.trim() !== '');
    assertProperty(texts, text => {
      expect(parseBackup(text)).toEqual({ cause: 'wrongFile' });
    });
  });

  it('is of a newer version whatever its entries look like', () => {
    assertProperty(fc.integer({ min: 2 }), fc.jsonValue(), (version, entries) => {
      const text = JSON.stringify({ format: 'stillpour-journal', version, entries });

      expect(parseBackup(text)).toEqual({ cause: 'newerVersion' });
    });
  });

  it('names the entry and the field that is missing or invalid', () => {
    const fields = fc.constantFrom(...ENTRY_FIELDS);
    const invalidValues = fc.constantFrom(undefined, {}, -1, [0]);
    assertProperty(entriesArbitrary, fields, invalidValues, (entries, field, value) => {
      const text = createBackupText([...entries, { ...createEntry(), [field]: value }]);

      expect(parseBackup(text)).toEqual({
        cause: 'invalidEntry',
        entryNumber: entries.length + 1,
        field,
      });
    });
  });

  it('names the id of an entry that is any other JSON value', () => {
    assertProperty(fc.jsonValue(), value => {
      expect(parseBackup(createBackupText([value]))).toMatchObject({ entryNumber: 1, field: 'id' });
    });
  });

  it('never yields an invalid entry after any one character is replaced', () => {
    assertProperty(entriesArbitrary, fc.nat(), fc.string(), (entries, offset, replacement) => {
      const text = createBackupText(entries);
      const index = offset % text.length;

      const backup = parseBackup(text.slice(0, index) + replacement + text.slice(index + 1));

      expect('cause' in backup || v.is(v.array(brewEntrySchema), backup.entries)).toBe(true);
    });
  });
});

describe('the size limit', () => {
  it('admits a file of exactly 50 MB', async () => {
    const file = createPickedFile(createBackupText([]), 50_000_000);

    expect(await readBackup(file)).toEqual({ entries: [] });
  });

  it('refuses a larger file without reading it', async () => {
    const file = createPickedFile('', 50_000_001);

    expect(await readBackup(file)).toEqual({ cause: 'tooLarge' });
    expect(file.readText).not.toHaveBeenCalled();
  });
});
