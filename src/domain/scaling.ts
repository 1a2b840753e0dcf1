import * as v from 'valibot';

import { DOSE_RANGE_G, MAX_GRIND_SETTING_LENGTH, RATIO_RANGE, TEMP_RANGE_C } from './limits';
import { isPourStep, type Recipe } from './recipe';
import { createRangeSchema, createTextSchema } from './schemas';

const RETAINED_WATER_PER_GRAM = 2;

/** What the user chose for one brew of a recipe. */
export const brewParametersSchema = v.object({
  doseG: createRangeSchema(DOSE_RANGE_G),
  // Null keeps the recipe's own ratio.
  ratio: v.nullable(createRangeSchema(RATIO_RANGE)),
  tempC: createRangeSchema(TEMP_RANGE_C),
  grindSetting: createTextSchema(MAX_GRIND_SETTING_LENGTH),
});

export type BrewParameters = v.InferOutput<typeof brewParametersSchema>;

interface BrewWeights {
  doseG: number;
  waterG: number;
  iceG?: number | null;
}

export function getDefaultParameters(recipe: Recipe): BrewParameters {
  return { doseG: recipe.doseG, ratio: null, tempC: recipe.tempC, grindSetting: '' };
}

function getTotalWaterG({ waterG, iceG }: BrewWeights): number {
  return waterG + (iceG ?? 0);
}

/** Grams of water and ice per gram of coffee. */
export function getRatio(weights: BrewWeights): number {
  return getTotalWaterG(weights) / weights.doseG;
}

export function getChosenRatio(recipe: Recipe, parameters: BrewParameters): number {
  return parameters.ratio ?? getRatio(recipe);
}

export function estimateBeverageG(recipe: Recipe): number {
  const retainedG = recipe.doseG * RETAINED_WATER_PER_GRAM + (recipe.undrainedG ?? 0);
  return Math.round((getTotalWaterG(recipe) - retainedG) / 10) * 10;
}

function scaleWeight(weightG: number, recipe: Recipe, { doseG, ratio }: BrewParameters): number {
  if (ratio !== null) {
    return Math.round((weightG * doseG * ratio) / getTotalWaterG(recipe));
  }
  // Whole tenths of a gram, multiplied before dividing, keep a result such as 57.5 exact.
  return Math.round((weightG * Math.round(doseG * 10)) / Math.round(recipe.doseG * 10));
}

/** The bundled `recipe` with the weights and temperature of `parameters`. Times do not scale. */
export function scaleRecipe<Id extends string>(
  recipe: Recipe<Id>,
  parameters: BrewParameters,
): Recipe<Id> {
  return {
    ...recipe,
    doseG: parameters.doseG,
    tempC: parameters.tempC,
    waterG: scaleWeight(recipe.waterG, recipe, parameters),
    iceG: recipe.iceG && scaleWeight(recipe.iceG, recipe, parameters),
    undrainedG: recipe.undrainedG && scaleWeight(recipe.undrainedG, recipe, parameters),
    steps: recipe.steps.map(step =>
      isPourStep(step)
        ? { ...step, targetCumulativeG: scaleWeight(step.targetCumulativeG, recipe, parameters) }
        : step,
    ),
  };
}

type BrewerFit = 'fits' | 'overflows' | 'underfills';

/** Compares `parameters` with the capacity of the brewer size that `recipe` was written for. */
export function getBrewerFit(recipe: Recipe, parameters: BrewParameters): BrewerFit {
  const largestBrew = { ...parameters, doseG: recipe.doseRangeG.max, ratio: null };
  const maxWaterG = scaleWeight(recipe.waterG, recipe, largestBrew);
  const waterG = scaleWeight(recipe.waterG, recipe, parameters);
  if (parameters.doseG > recipe.doseRangeG.max || waterG > maxWaterG) {
    return 'overflows';
  }
  return parameters.doseG < recipe.doseRangeG.min ? 'underfills' : 'fits';
}
