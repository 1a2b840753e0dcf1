import type { BrewDraft } from './brewDraft';
import {
  type DisplayUnits,
  FIGURE_NAMES,
  type FigureName,
  isFigureEmpty,
  readFigure,
} from './figureInput';
import type { Recipe } from './recipe';
import { getDefaultParameters, scaleRecipe } from './scaling';

interface DraftState {
  draft: BrewDraft;
  initialDraft: BrewDraft;
  units: DisplayUnits;
}

function isFillable(name: FigureName, { draft, initialDraft }: DraftState): boolean {
  const isFromEarlierRecipe = typeof draft[name] === 'number' && initialDraft[name] === null;
  return isFigureEmpty(draft[name]) || isFromEarlierRecipe;
}

/**
 * The figures that choosing `recipe` fills: the empty ones, and those that an earlier choice filled
 * and the user has not edited. Weights scale to the dose that the draft keeps.
 */
export function listRecipeFigures(recipe: Recipe, state: DraftState) {
  const names = FIGURE_NAMES.filter(name => isFillable(name, state));
  const keptDoseG = names.includes('doseG')
    ? null
    : readFigure('doseG', state.draft.doseG, state.units);
  const parameters = { ...getDefaultParameters(recipe), doseG: keptDoseG ?? recipe.doseG };
  const scaledRecipe = scaleRecipe(recipe, parameters);
  return names.map(name => ({ name, value: scaledRecipe[name] ?? null }));
}
