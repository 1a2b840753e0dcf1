import { createSelector } from '@reduxjs/toolkit';

import { findRecipe } from '../../content/recipes';
import { type BrewEntry, compareNewestFirst } from '../../domain/brewEntry';
import { getMonth } from '../../domain/calendar';
import type { RootState } from '../types';

type EntriesByMonth = Map<string, BrewEntry[]>;

export function selectEntry(state: RootState, entryId: string | undefined): BrewEntry | null {
  return entryId === undefined ? null : (state.journal.entities[entryId] ?? null);
}

/** Unsorted, so that a save costs one pass over the journal. Readers sort the months they need. */
const selectEntriesByMonth = createSelector(
  [(state: Pick<RootState, 'journal'>) => state.journal.entities],
  entities => {
    const entriesByMonth: EntriesByMonth = new Map();
    for (const entry of Object.values(entities)) {
      const month = getMonth(entry.date);
      const monthEntries = entriesByMonth.get(month) ?? [];
      monthEntries.push(entry);
      entriesByMonth.set(month, monthEntries);
    }
    return entriesByMonth;
  },
);

function listMonthsNewestFirst(entriesByMonth: EntriesByMonth): string[] {
  return [...entriesByMonth.keys()].sort().reverse();
}

function listMonthEntries(entriesByMonth: EntriesByMonth, month: string): BrewEntry[] {
  return [...(entriesByMonth.get(month) ?? [])].sort(compareNewestFirst);
}

function findNewestEntry(
  entriesByMonth: EntriesByMonth,
  predicate: (entry: BrewEntry) => boolean,
): BrewEntry | null {
  for (const month of listMonthsNewestFirst(entriesByMonth)) {
    const entry = entriesByMonth.get(month)?.filter(predicate).sort(compareNewestFirst)[0];
    if (entry !== undefined) {
      return entry;
    }
  }
  return null;
}

/** Every entry, newest first. */
export const selectEntries = createSelector([selectEntriesByMonth], entriesByMonth =>
  listMonthsNewestFirst(entriesByMonth).flatMap(month => listMonthEntries(entriesByMonth, month)),
);

/**
 * The entries of `month` (YYYY-MM), newest first. One result is cached per month, which is at most
 * one reference per entry.
 */
export const selectMonthEntries = createSelector(
  [selectEntriesByMonth, (_state: RootState, month: string) => month],
  listMonthEntries,
);

export const selectNewestEntry = createSelector([selectEntriesByMonth], entriesByMonth =>
  findNewestEntry(entriesByMonth, () => true),
);

/** The newest entry that has a bundled recipe. */
export const selectRepeatableEntry = createSelector([selectEntriesByMonth], entriesByMonth =>
  findNewestEntry(entriesByMonth, entry => findRecipe(entry.recipeId) !== null),
);

export const selectLastRecipeEntry = createSelector(
  [selectEntriesByMonth, (_state: RootState, recipeId: string) => recipeId],
  (entriesByMonth, recipeId) =>
    findNewestEntry(entriesByMonth, entry => entry.recipeId === recipeId),
);

export const selectLastBeanName = createSelector(
  [selectEntriesByMonth],
  entriesByMonth => findNewestEntry(entriesByMonth, entry => entry.beanName !== '')?.beanName ?? '',
);

/** The newest grind setting that was recorded for `recipeId`, or an empty string. */
export const selectLastGrindSetting = createSelector(
  [selectEntriesByMonth, (_state: RootState, recipeId: string) => recipeId],
  (entriesByMonth, recipeId) =>
    findNewestEntry(
      entriesByMonth,
      entry => entry.recipeId === recipeId && entry.grindSetting !== '',
    )?.grindSetting ?? '',
);
