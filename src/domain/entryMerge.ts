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

/** Merges by id. The later `updatedAt` wins, and a tie keeps the stored entry. */
export function mergeEntries(
  storedEntries: BrewEntry[],
  incomingEntries: BrewEntry[],
): { changedEntries: BrewEntry[]; counts: MergeCounts } {
  const storedById = indexNewestById(storedEntries);
  const changedEntries = [...indexNewestById(incomingEntries).values()].filter(entry =>
    isNewerThan(entry, storedById.get(entry.id)),
  );
  const updatedCount = changedEntries.filter(entry => storedById.has(entry.id)).length;
  return {
    changedEntries,
    counts: {
      addedCount: changedEntries.length - updatedCount,
      updatedCount,
      skippedCount: incomingEntries.length - changedEntries.length,
    },
  };
}
