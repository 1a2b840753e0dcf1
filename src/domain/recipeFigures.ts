import type { BrewDraft } from './brewDraft';
import {
  type DisplayUnits,
  FIGURE_NAMES,
  type FigureName,
  isFigureEmpty,
  readFigure,
} from './figureInput';
import { clampToRange, DOSE_RANGE_G } from './limits';
import type { Recipe } from './recipe';
import { getDefaultParameters, scaleRecipe } from './scaling';
import { roundToTenth } from './units';

const SCALED_FIGURE_NAMES = ['waterG', 'iceG'] as const;

interface DraftState {
  draft: BrewDraft;
  initialDraft: BrewDraft;
  units: DisplayUnits;
}

interface FigureChange {
  name: FigureName;
  value: number | null;
}

/** True for a figure that choosing a recipe filled and the user has not edited. */
function isFromRecipe(name: FigureName, { draft, initialDraft }: DraftState): boolean {
  return typeof draft[name] === 'number' && initialDraft[name] === null;
}

function isFillable(name: FigureName, state: DraftState): boolean {
  return isFigureEmpty(state.draft[name]) || isFromRecipe(name, state);
}

function readKeptFigure(name: FigureName, state: DraftState): number | null {
  return isFillable(name, state) ? null : readFigure(name, state.draft[name], state.units);
}

/** The dose that the draft keeps, or else the one that suits the water that it keeps. */
function getDraftDoseG(recipe: Recipe, state: DraftState): number {
  const waterG = readKeptFigure('waterG', state) ?? recipe.waterG;
  const doseForWaterG = roundToTenth((recipe.doseG * waterG) / recipe.waterG);
  return readKeptFigure('doseG', state) ?? clampToRange(doseForWaterG, DOSE_RANGE_G);
}

function listFiguresAtDose(recipe: Recipe, names: FigureName[], doseG: number): FigureChange[] {
  const scaledRecipe = scaleRecipe(recipe, { ...getDefaultParameters(recipe), doseG });
  return names.map(name => ({ name, value: scaledRecipe[name] ?? null }));
}

/**
 * The figures that choosing `recipe` fills: the empty ones and those from an earlier choice.
 * Choosing no recipe only removes an earlier choice's ice.
 */
export function listRecipeFigures(recipe: Recipe | null, state: DraftState): FigureChange[] {
  if (recipe === null) {
    return isFromRecipe('iceG', state) ? [{ name: 'iceG', value: null }] : [];
  }
  const names = FIGURE_NAMES.filter(name => isFillable(name, state));
  return listFiguresAtDose(recipe, names, getDraftDoseG(recipe, state));
}

/** The water and ice that `recipe` filled, scaled to the draft's dose if that is valid. */
export function listRescaledFigures(recipe: Recipe | null, state: DraftState): FigureChange[] {
  const doseG = readFigure('doseG', state.draft.doseG, state.units);
  if (recipe === null || doseG === null) {
    return [];
  }
  const names = SCALED_FIGURE_NAMES.filter(name => isFromRecipe(name, state));
  return listFiguresAtDose(recipe, names, doseG);
}
