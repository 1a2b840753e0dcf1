import { createSelector } from '@reduxjs/toolkit';

import { findRecipe } from '../../content/recipes';
import { type BrewEntry, compareNewestFirst } from '../../domain/brewEntry';
import type { RootState } from '../types';

export function selectEntry(state: RootState, entryId: string | undefined): BrewEntry | null {
  return entryId === undefined ? null : (state.journal.entities[entryId] ?? null);
}

/** Every entry, newest first. */
export const selectEntries = createSelector(
  [(state: RootState) => state.journal.entities],
  entities => Object.values(entities).sort(compareNewestFirst),
);

/** The entries of `month` (YYYY-MM), newest first. */
export const selectMonthEntries = createSelector(
  [selectEntries, (_state: RootState, month: string) => month],
  (entries, month) => entries.filter(entry => entry.date.startsWith(month)),
);

/** The newest entry that has a bundled recipe. */
export function selectRepeatableEntry(state: RootState): BrewEntry | null {
  return selectEntries(state).find(entry => findRecipe(entry.recipeId) !== null) ?? null;
}

export function selectLastRecipeEntry(state: RootState, recipeId: string): BrewEntry | null {
  return selectEntries(state).find(entry => entry.recipeId === recipeId) ?? null;
}

export function selectLastBeanName(state: RootState): string {
  return selectEntries(state).find(entry => entry.beanName !== '')?.beanName ?? '';
}
