import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_RANGE_G, isInRange, MAX_GRIND_SETTING_LENGTH, WATER_RANGE_G } from '../domain/limits';
import { parseDecimal } from '../domain/numberInput';
import type { Recipe } from '../domain/recipe';
import { type BrewParameters, getRatio, scaleRecipe } from '../domain/scaling';
import { toDisplayWeight, toGrams } from '../domain/units';
import { useFormatters } from './useFormatters';

export interface DoseField {
  text: string;
  errorMessage: string | undefined;
  changeText(text: string): void;
  /** `dose` is in the display unit. */
  setDose(dose: number): void;
}

/** The editable parameters of Recipe Detail. `parameters` keeps the last valid dose. */
export function useBrewParameters(recipe: Recipe, initialParameters: BrewParameters) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { weightUnit } = formatters;
  const [parameters, setParameters] = useState(initialParameters);
  const [typedDose, setTypedDose] = useState<string | null>(null);

  function changeParameters(changes: Partial<BrewParameters>): void {
    const isRecipeRatio = changes.ratio === getRatio(recipe);
    setParameters(current => ({ ...current, ...changes, ...(isRecipeRatio && { ratio: null }) }));
  }

  /** Ounces are rounded, so the value that the recipe's dose shows as stands for that exact dose. */
  function toDoseG(dose: number): number {
    return dose === toDisplayWeight(recipe.doseG, weightUnit)
      ? recipe.doseG
      : toGrams(dose, weightUnit);
  }

  function parseDoseG(text: string): number | null {
    const dose = parseDecimal(text);
    const doseG = dose === null ? null : toDoseG(dose);
    return doseG !== null && isInRange(doseG, DOSE_RANGE_G) ? doseG : null;
  }

  const scaledRecipe = scaleRecipe(recipe, parameters);

  function getDoseError(): string | undefined {
    if (typedDose !== null && parseDoseG(typedDose) === null) {
      return t('common.validation.doseRange', formatters.formatWeightRange(DOSE_RANGE_G));
    }
    // The journal could not record such a brew.
    if (scaledRecipe.waterG < WATER_RANGE_G.min) {
      return t('recipeDetail.tooLittleWater', { min: formatters.formatWeight(WATER_RANGE_G.min) });
    }
    return undefined;
  }

  const isGrindSettingValid = parameters.grindSetting.length <= MAX_GRIND_SETTING_LENGTH;
  const doseField: DoseField = {
    text: typedDose ?? formatters.formatWeightValue(parameters.doseG),
    errorMessage: getDoseError(),
    changeText(text) {
      setTypedDose(text);
      changeParameters({ doseG: parseDoseG(text) ?? parameters.doseG });
    },
    setDose(dose) {
      setTypedDose(null);
      changeParameters({ doseG: toDoseG(dose) });
    },
  };

  return {
    parameters,
    scaledRecipe,
    changeParameters,
    doseField,
    grindSettingError: isGrindSettingValid
      ? undefined
      : t('common.validation.maxLength', { max: MAX_GRIND_SETTING_LENGTH }),
    isValid: doseField.errorMessage === undefined && isGrindSettingValid,
  };
}
