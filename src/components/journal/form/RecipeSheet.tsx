import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type BundledRecipe, findRecipe, listBrewerRecipes } from '../../../content/recipes';
import type { BrewDraft } from '../../../domain/brewDraft';
import type { BrewerId } from '../../../domain/recipe';
import { useBrewFormContext, USER_EDIT } from '../../../hooks/useBrewForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecipeFigures } from '../../../hooks/useRecipeFigures';
import { formatDuration, joinDetails } from '../../../i18n/formatters';
import { OptionList } from '../../ui/OptionSheet';
import { Sheet } from '../../ui/Sheet';
import { BrewerPicker } from './BrewerPicker';

interface RecipeSheetProps {
  initialDraft: BrewDraft;
  onClose(): void;
}

export function RecipeSheet({ initialDraft, onClose }: RecipeSheetProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { control, setValue } = useBrewFormContext();
  const [brewerId, recipeId] = useWatch({ control, name: ['brewerId', 'recipeId'] });
  const [openingRecipe] = useState(findRecipe(recipeId));
  const { fillFigures } = useRecipeFigures(initialDraft);
  const recipeOptions = listBrewerRecipes(brewerId).map(recipe => ({
    value: recipe,
    label: t(`recipes.${recipe.id}.name`),
    description: joinDetails([
      formatters.formatWeight(recipe.doseG),
      formatters.formatWeight(recipe.waterG),
      formatDuration(recipe.totalSec),
    ]),
  }));

  function selectBrewer(selectedId: BrewerId): void {
    const recipe = openingRecipe?.brewerId === selectedId ? openingRecipe : null;
    setValue('brewerId', selectedId, USER_EDIT);
    setValue('recipeId', recipe?.id ?? null, USER_EDIT);
  }

  function selectRecipe(recipe: BundledRecipe | null): void {
    setValue('recipeId', recipe?.id ?? null, USER_EDIT);
    fillFigures();
    onClose();
  }

  return (
    <Sheet title={t('logBrew.recipe.title')} onClose={onClose}>
      <BrewerPicker selectedId={brewerId} onSelect={selectBrewer} />
      <OptionList
        title={t(`brewers.${brewerId}.name`)}
        options={[...recipeOptions, { value: null, label: t('logBrew.recipe.none') }]}
        selectedValue={findRecipe(recipeId)}
        onSelect={selectRecipe}
      />
    </Sheet>
  );
}
