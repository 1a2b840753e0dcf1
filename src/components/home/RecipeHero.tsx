import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { findRecipe, getRecipe, STARTER_RECIPE_ID } from '../../content/recipes';
import { suggestAdjustment } from '../../domain/advice';
import type { BrewEntry } from '../../domain/brewEntry';
import type { Recipe } from '../../domain/recipe';
import { getRepeatParameters } from '../../domain/repeatBrew';
import { getDefaultParameters, scaleRecipe } from '../../domain/scaling';
import { getKettleCooling } from '../../domain/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import { useStartBrew } from '../../hooks/useStartBrew';
import { describeChange, formatGrindSetting } from '../../i18n/entryText';
import { type Formatters, joinDetails } from '../../i18n/formatters';
import { HeroCard } from './HeroCard';
import { RatingPrompt } from './RatingPrompt';

/** What to know before a one-tap start: ice, cool water and the advice from last time. */
function listRepeatNotes(
  entry: BrewEntry,
  scaledRecipe: Recipe,
  t: TFunction,
  formatters: Formatters,
): string[] {
  const notes: string[] = [];
  const cooling = getKettleCooling(scaledRecipe);
  const adjustment = suggestAdjustment(entry, scaledRecipe);
  if (scaledRecipe.iceG !== undefined) {
    notes.push(t('home.hero.needsIce', { weight: formatters.formatWeight(scaledRecipe.iceG) }));
  }
  if (cooling !== null) {
    notes.push(
      t('home.hero.needsCoolWater', { weight: formatters.formatWeight(cooling.coolWaterG) }),
    );
  }
  if (adjustment !== null) {
    const recap = t(`advice.symptom.${adjustment.symptom}.recap`);
    notes.push(
      t('advice.summary', { recap, change: describeChange(adjustment.change, t, formatters) }),
    );
  }
  return notes;
}

/** Offers `entry` again, or the suggested first brew where `entry` is null. */
export function RecipeHero({ entry }: { entry: BrewEntry | null }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { requestBrew } = useStartBrew();
  const recipe = findRecipe(entry?.recipeId ?? null) ?? getRecipe(STARTER_RECIPE_ID);
  const parameters =
    entry === null ? getDefaultParameters(recipe) : getRepeatParameters(entry, recipe);
  const scaledRecipe = scaleRecipe(recipe, parameters);
  const name = t(`recipes.${recipe.id}.name`);
  return (
    <HeroCard
      overline={t(entry === null ? 'home.hero.starter' : 'home.hero.again')}
      title={name}
      details={joinDetails([
        formatters.formatWeight(scaledRecipe.doseG),
        formatters.formatWeight(scaledRecipe.waterG),
        formatters.formatTemp(scaledRecipe.tempC),
        entry && formatGrindSetting(entry.grindSetting),
      ])}
      notes={
        entry === null
          ? [t('home.hero.starterHint')]
          : listRepeatNotes(entry, scaledRecipe, t, formatters)
      }
      onPress={() =>
        navigation.navigate('RecipeDetail', { recipeId: recipe.id, entryId: entry?.id })
      }
      action={{
        icon: Play,
        isIconFilled: true,
        label: t('home.hero.start', { recipe: name }),
        onPress: () => requestBrew({ recipeId: recipe.id, parameters }),
      }}
    >
      <RatingPrompt />
    </HeroCard>
  );
}
