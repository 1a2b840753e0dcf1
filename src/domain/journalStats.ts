import type { BrewEntry } from './brewEntry';

interface JournalStats {
  brewCount: number;
  /** The mean over the rated entries, or null where none is rated. */
  averageRating: number | null;
  totalDoseG: number;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function listRatings(entries: BrewEntry[]): number[] {
  return entries.map(entry => entry.rating).filter(rating => rating !== null);
}

export function calculateStats(entries: BrewEntry[]): JournalStats {
  const ratings = listRatings(entries);
  return {
    brewCount: entries.length,
    averageRating: ratings.length === 0 ? null : sumValues(ratings) / ratings.length,
    totalDoseG: sumValues(entries.map(entry => entry.doseG)),
  };
}

export function countBrewsByDate(entries: BrewEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { date } of entries) {
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

/** The first of `entries` with the highest rating, or null where none is rated above another. */
export function findBestEntry(entries: BrewEntry[]): BrewEntry | null {
  const distinctRatings = new Set(listRatings(entries));
  if (distinctRatings.size < 2) {
    return null;
  }
  const highestRating = Math.max(...distinctRatings);
  return entries.find(entry => entry.rating === highestRating) ?? null;
}
