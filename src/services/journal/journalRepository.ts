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

async function readEntryKeys(storage: KeyValueStorage): Promise<string[]> {
  const allKeys = await withTimeout(storage.getAllKeys(), STORAGE_TIMEOUT_MS);
  return allKeys.filter(key => key.startsWith(ENTRY_KEY_PREFIX));
}

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** Throws for an entry that `readJournal` could not read back. */
function serializeEntry(entry: BrewEntry): string {
  return JSON.stringify(v.parse(storedEntrySchema, { version: FORMAT_VERSION, entry }));
}

/**
 * Reads every entry. Ids are time-ordered (UUID version 7), so the first batch holds the newest
 * entries; `onFirstBatch` receives them early where more batches follow.
 */
export async function readJournal(
  storage: KeyValueStorage,
  onFirstBatch?: (entries: BrewEntry[]) => void,
): Promise<StoredJournal> {
  const keys = (await readEntryKeys(storage)).sort().reverse();
  const journal: StoredJournal = { entries: [], unreadableCount: 0 };
  for (const [batchIndex, batchKeys] of splitIntoBatches(keys).entries()) {
    if (batchIndex === 1) {
      onFirstBatch?.([...journal.entries]);
    }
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

export async function writeEntry(storage: KeyValueStorage, entry: BrewEntry): Promise<void> {
  await storage.setItem(getEntryKey(entry.id), serializeEntry(entry));
}

/** A failure leaves the earlier batches written. */
export async function writeEntries(storage: KeyValueStorage, entries: BrewEntry[]): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    const values = batch.map(entry => [getEntryKey(entry.id), serializeEntry(entry)] as const);
    await withTimeout(storage.setMany(Object.fromEntries(values)), STORAGE_TIMEOUT_MS);
  }
}

export async function removeEntry(storage: KeyValueStorage, entryId: string): Promise<void> {
  await storage.removeItem(getEntryKey(entryId));
}

/** Also removes unreadable entry values. A failure leaves the earlier batches removed. */
export async function removeAllEntries(storage: KeyValueStorage): Promise<void> {
  for (const batchKeys of splitIntoBatches(await readEntryKeys(storage))) {
    await withTimeout(storage.removeMany(batchKeys), STORAGE_TIMEOUT_MS);
  }
}

export async function hasEntry(storage: KeyValueStorage, entryId: string): Promise<boolean> {
  return (await withTimeout(storage.getItem(getEntryKey(entryId)), STORAGE_TIMEOUT_MS)) !== null;
}
