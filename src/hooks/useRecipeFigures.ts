import { findRecipe } from '../content/recipes';
import type { BrewDraft } from '../domain/brewDraft';
import { listRecipeFigures, listRescaledFigures } from '../domain/recipeFigures';
import { useBrewFormContext, USER_EDIT } from './useBrewForm';
import { useFormatters } from './useFormatters';

/** Keeps the figures that Log Brew takes from its chosen recipe up to date. */
export function useRecipeFigures(initialDraft: BrewDraft) {
  const units = useFormatters();
  const { getValues, setValue } = useBrewFormContext();

  function applyFigures(listFigures: typeof listRecipeFigures): void {
    const draft = getValues();
    const changes = listFigures(findRecipe(draft.recipeId), { draft, initialDraft, units });
    for (const { name, value } of changes) {
      setValue(name, value, USER_EDIT);
      if (name === 'totalSec') {
        setValue('isTimeMeasured', false, USER_EDIT);
      }
    }
  }

  return {
    fillFigures: () => applyFigures(listRecipeFigures),
    rescaleFigures: () => applyFigures(listRescaledFigures),
  };
}
