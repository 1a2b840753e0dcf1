import { useTranslation } from 'react-i18next';

import type { Adjustment } from '../../domain/advice';
import type { BrewParameters } from '../../domain/scaling';
import { useFormatters } from '../../hooks/useFormatters';
import type { TipAction } from '../ui/TipCard';
import { AdviceCard } from './AdviceCard';

interface RecipeAdviceProps {
  adjustment: Adjustment;
  chosenRatio: number;
  chosenTempC: number;
  onChange(changes: Partial<BrewParameters>): void;
}

/** The advice from the last brew. A ratio or temperature that it names is set with one tap. */
export function RecipeAdvice({
  adjustment,
  chosenRatio,
  chosenTempC,
  onChange,
}: RecipeAdviceProps) {
  const { t } = useTranslation();
  const { formatRatio, formatTemp } = useFormatters();

  function getApplyAction(): TipAction | undefined {
    const { change } = adjustment;
    if (change.kind === 'changeRatio' && change.ratio !== chosenRatio) {
      const { ratio } = change;
      return {
        label: t('advice.apply', { value: formatRatio(ratio) }),
        onPress: () => onChange({ ratio }),
      };
    }
    if (change.kind === 'lowerTemp' && change.tempC !== null && change.tempC !== chosenTempC) {
      const { tempC } = change;
      return {
        label: t('advice.apply', { value: formatTemp(tempC) }),
        onPress: () => onChange({ tempC }),
      };
    }
    return undefined;
  }

  return (
    <AdviceCard
      adjustment={adjustment}
      overline={t(`advice.symptom.${adjustment.symptom}.recap`)}
      action={getApplyAction()}
    />
  );
}
