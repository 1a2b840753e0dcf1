import type { BrewEntry } from './brewEntry';

/** The three counts add up to the number of incoming entries. */
export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  skippedCount: number;
}

function isNewerThan(entry: BrewEntry, otherEntry: BrewEntry | undefined): boolean {
  return otherEntry === undefined || Date.parse(entry.updatedAt) > Date.parse(otherEntry.updatedAt);
}

function indexNewestById(entries: BrewEntry[]): Map<string, BrewEntry> {
  const entriesById = new Map<string, BrewEntry>();
  for (const entry of entries) {
    if (isNewerThan(entry, entriesById.get(entry.id))) {
      entriesById.set(entry.id, entry);
    }
  }
  return entriesById;
}

/**
 * `mergedEntries` has one entry for each incoming id: the stored or incoming one with the latest
 * `updatedAt`. A tie keeps the stored entry.
 */
export function mergeEntries(
  storedEntries: BrewEntry[],
  incomingEntries: BrewEntry[],
): { mergedEntries: BrewEntry[]; counts: MergeCounts } {
  const incomingIds = new Set(incomingEntries.map(entry => entry.id));
  const matchedEntries = storedEntries.filter(entry => incomingIds.has(entry.id));
  const mergedById = indexNewestById([...matchedEntries, ...incomingEntries]);
  const addedCount = incomingIds.size - matchedEntries.length;
  const updatedCount = matchedEntries.filter(entry => mergedById.get(entry.id) !== entry).length;
  const skippedCount = incomingEntries.length - addedCount - updatedCount;
  return {
    mergedEntries: [...mergedById.values()],
    counts: { addedCount, updatedCount, skippedCount },
  };
}
