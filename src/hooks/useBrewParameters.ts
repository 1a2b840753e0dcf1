import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DOSE_RANGE_G, isInRange, MAX_GRIND_SETTING_LENGTH } from '../domain/limits';
import { parseDecimal } from '../domain/numberInput';
import type { BrewParameters } from '../domain/scaling';
import { toGrams } from '../domain/units';
import { useFormatters } from './useFormatters';

export interface DoseField {
  text: string;
  errorMessage: string | undefined;
  changeText(text: string): void;
  setDoseG(doseG: number): void;
}

/** The editable parameters of Recipe Detail. `parameters` keeps the last valid dose. */
export function useBrewParameters(initialParameters: BrewParameters) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { weightUnit } = formatters;
  const [parameters, setParameters] = useState(initialParameters);
  const [typedDose, setTypedDose] = useState<string | null>(null);

  function changeParameters(changes: Partial<BrewParameters>): void {
    setParameters(current => ({ ...current, ...changes }));
  }

  function parseDoseG(text: string): number | null {
    const dose = parseDecimal(text);
    const doseG = dose === null ? null : toGrams(dose, weightUnit);
    return doseG !== null && isInRange(doseG, DOSE_RANGE_G) ? doseG : null;
  }

  const isDoseValid = typedDose === null || parseDoseG(typedDose) !== null;
  const isGrindSettingValid = parameters.grindSetting.length <= MAX_GRIND_SETTING_LENGTH;
  const doseField: DoseField = {
    text: typedDose ?? formatters.formatWeightValue(parameters.doseG),
    errorMessage: isDoseValid
      ? undefined
      : t('common.validation.doseRange', formatters.formatWeightRange(DOSE_RANGE_G)),
    changeText(text) {
      setTypedDose(text);
      changeParameters({ doseG: parseDoseG(text) ?? parameters.doseG });
    },
    setDoseG(doseG) {
      setTypedDose(null);
      changeParameters({ doseG });
    },
  };

  return {
    parameters,
    changeParameters,
    doseField,
    grindSettingError: isGrindSettingValid
      ? undefined
      : t('common.validation.maxLength', { max: MAX_GRIND_SETTING_LENGTH }),
    isValid: isDoseValid && isGrindSettingValid,
  };
}
