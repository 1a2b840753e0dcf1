import { suggestAdjustment } from './advice';
import type { BrewEntry } from './brewEntry';
import { clampToRange, RATIO_RANGE } from './limits';
import type { Recipe } from './recipe';
import { type BrewParameters, getDefaultParameters, getRatio, scaleRecipe } from './scaling';

/** Water and ice are each rounded to whole grams, so their sum can be off by this much. */
const ROUNDING_TOLERANCE_G = 1;

/** Null for the recipe's own ratio, for one out of range and for a brew that was stopped early. */
function getRepeatRatio(entry: BrewEntry, recipe: Recipe): number | null {
  const entryRatio = getRatio(entry);
  const recipeAtDose = scaleRecipe(recipe, { ...getDefaultParameters(recipe), doseG: entry.doseG });
  const ratio = clampToRange(entryRatio, RATIO_RANGE);
  const isOutOfRange = Math.abs(ratio - entryRatio) * entry.doseG > ROUNDING_TOLERANCE_G;
  return entry.isStoppedEarly || isOutOfRange || entryRatio === getRatio(recipeAtDose)
    ? null
    : ratio;
}

/** The grind setting to prefill. It is empty after advice to change the grind. */
function getRepeatGrindSetting(entry: BrewEntry, recipe: Recipe): string {
  const changeKind = suggestAdjustment(entry, recipe)?.change.kind;
  return changeKind === 'grindFiner' || changeKind === 'grindCoarser' ? '' : entry.grindSetting;
}

/** The parameters that brew `recipe` as `entry` records it. */
export function getRepeatParameters(entry: BrewEntry, recipe: Recipe): BrewParameters {
  return {
    doseG: entry.doseG,
    ratio: getRepeatRatio(entry, recipe),
    tempC: entry.tempC ?? recipe.tempC,
    grindSetting: getRepeatGrindSetting(entry, recipe),
  };
}

/**
 * The recipe's own parameters, with the grind setting of its `lastEntry`. Advice changes one thing,
 * so after advice all parameters are those of `lastEntry`.
 */
export function getInitialParameters(recipe: Recipe, lastEntry: BrewEntry | null): BrewParameters {
  if (lastEntry !== null && suggestAdjustment(lastEntry, recipe) !== null) {
    return getRepeatParameters(lastEntry, recipe);
  }
  return { ...getDefaultParameters(recipe), grindSetting: lastEntry?.grindSetting ?? '' };
}
