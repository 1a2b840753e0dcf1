import { useTranslation } from 'react-i18next';

import type { Recipe } from '../../domain/recipe';
import { type BrewParameters, getBrewerFit } from '../../domain/scaling';
import { InlineMessage } from '../ui/InlineMessage';

export function BrewerFitMessage({
  recipe,
  parameters,
}: {
  recipe: Recipe;
  parameters: BrewParameters;
}) {
  const { t } = useTranslation();
  const fit = getBrewerFit(recipe, parameters);
  if (fit === 'fits') {
    return null;
  }
  const brewer = t(`brewers.${recipe.brewerId}.size`, { size: recipe.brewerSize });
  return (
    <InlineMessage severity={fit === 'overflows' ? 'warning' : 'info'}>
      {t(`recipeDetail.fit.${fit}`, { brewer })}
    </InlineMessage>
  );
}
