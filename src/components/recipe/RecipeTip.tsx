import { useTranslation } from 'react-i18next';

import type { BundledRecipe } from '../../content/recipes';
import { useFormatters } from '../../hooks/useFormatters';
import { TipCard } from '../ui/TipCard';

export function RecipeTip({ recipe }: { recipe: BundledRecipe }) {
  const { t } = useTranslation();
  const { formatTemp } = useFormatters();
  const sentences = [t(`recipes.${recipe.id}.tip`)];
  if (recipe.roastTempsC !== undefined) {
    const { light, medium, dark } = recipe.roastTempsC;
    sentences.push(
      t('recipeDetail.roastTemps', {
        light: formatTemp(light),
        medium: formatTemp(medium),
        dark: formatTemp(dark),
      }),
    );
  }
  return <TipCard overline={t('recipeDetail.tip')}>{sentences.join(' ')}</TipCard>;
}
