import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';

import type { BrewEntry } from '../../domain/brewEntry';
import type { BrewerId } from '../../domain/recipe';
import { normalizeSearchText } from '../../domain/searchText';
import { getEntryTitle, getTagLabel } from '../../i18n/entryText';
import { selectTranslate } from '../localeSelectors';

function createSearchTextGetter(t: TFunction): (entry: BrewEntry) => string {
  // A translation takes longer than normalizing a whole entry, so each label is translated once.
  const getTitle = weakMapMemoize((brewerId: BrewerId, recipeId: string | null) =>
    getEntryTitle({ brewerId, recipeId }, t),
  );
  const getLabel = weakMapMemoize((tag: string) => getTagLabel(tag, t));

  return weakMapMemoize(({ brewerId, recipeId, beanName, notes, tags }: BrewEntry) =>
    normalizeSearchText(
      [getTitle(brewerId, recipeId), beanName, notes, ...tags.map(tag => getLabel(tag))].join(' '),
    ),
  );
}

/**
 * Selects a function that returns the normalized text of an entry and caches it for the entry's
 * lifetime. `lruMemoize` releases that cache when the language changes.
 */
export const selectSearchTextGetter = createSelector([selectTranslate], createSearchTextGetter, {
  memoize: lruMemoize,
});
