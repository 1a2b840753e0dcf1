import * as v from 'valibot';

import { type BrewEntry, brewEntrySchema } from '../../domain/brewEntry';
import { parseJson } from '../../domain/schemas';
import { STORAGE_TIMEOUT_MS, withTimeout } from '../asyncCalls';
import { ENTRY_KEY_PREFIX, FORMAT_VERSION } from '../storageFormat';
import type { KeyValueStorage } from '../types';

/** SQLite before Android 12 allows at most 999 parameters in one query. */
const BATCH_SIZE = 500;

const storedEntrySchema = v.object({ version: v.literal(FORMAT_VERSION), entry: brewEntrySchema });

export interface StoredJournal {
  entries: BrewEntry[];
  /** The number of stored values that failed validation. They stay in storage. */
  unreadableCount: number;
}

function getEntryKey(entryId: string): string {
  return ENTRY_KEY_PREFIX + entryId;
}

/**
 * Reads every entry. Ids are time-ordered (UUID version 7), so the first batch holds the newest
 * entries; `onFirstBatch` receives them early where more batches follow.
 */
export async function readJournal(
  storage: KeyValueStorage,
  onFirstBatch?: (entries: BrewEntry[]) => void,
): Promise<StoredJournal> {
  const allKeys = await withTimeout(storage.getAllKeys(), STORAGE_TIMEOUT_MS);
  const keys = allKeys
    .filter(key => key.startsWith(ENTRY_KEY_PREFIX))
    .sort()
    .reverse();
  const journal: StoredJournal = { entries: [], unreadableCount: 0 };
  for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
    if (offset === BATCH_SIZE) {
      onFirstBatch?.([...journal.entries]);
    }
    const batchKeys = keys.slice(offset, offset + BATCH_SIZE);
    const values = await withTimeout(storage.getMany(batchKeys), STORAGE_TIMEOUT_MS);
    for (const text of Object.values(values).filter(value => value !== null)) {
      const storedEntry = parseJson(storedEntrySchema, text);
      if (storedEntry === null) {
        journal.unreadableCount += 1;
      } else {
        journal.entries.push(storedEntry.entry);
      }
    }
  }
  return journal;
}

/** Rejects an entry that `readJournal` could not read back. */
export async function writeEntry(storage: KeyValueStorage, entry: BrewEntry): Promise<void> {
  const storedEntry = v.parse(storedEntrySchema, { version: FORMAT_VERSION, entry });
  await storage.setItem(getEntryKey(entry.id), JSON.stringify(storedEntry));
}

export async function removeEntry(storage: KeyValueStorage, entryId: string): Promise<void> {
  await storage.removeItem(getEntryKey(entryId));
}

export async function hasEntry(storage: KeyValueStorage, entryId: string): Promise<boolean> {
  return (await withTimeout(storage.getItem(getEntryKey(entryId)), STORAGE_TIMEOUT_MS)) !== null;
}
