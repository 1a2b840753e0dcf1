import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AdjustmentsCard } from '../components/recipe/AdjustmentsCard';
import { BrewerFitMessage } from '../components/recipe/BrewerFitMessage';
import { DoseCard } from '../components/recipe/DoseCard';
import { GrindCard } from '../components/recipe/GrindCard';
import { PreparationList } from '../components/recipe/PreparationList';
import { RecipeAdvice } from '../components/recipe/RecipeAdvice';
import { RecipeHeading } from '../components/recipe/RecipeHeading';
import { RecipeStats } from '../components/recipe/RecipeStats';
import { RecipeTip } from '../components/recipe/RecipeTip';
import { StepChart } from '../components/recipe/StepChart';
import { StepList } from '../components/recipe/StepList';
import { BrewConflictSheet } from '../components/timer/BrewConflictSheet';
import { Button } from '../components/ui/Button';
import { FormBody } from '../components/ui/FormBody';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionTitle } from '../components/ui/SectionTitle';
import { getRecipe } from '../content/recipes';
import { suggestAdjustment } from '../domain/advice';
import { getInitialParameters, getRepeatParameters } from '../domain/repeatBrew';
import { getChosenRatio } from '../domain/scaling';
import { useAppSelector } from '../hooks/storeHooks';
import { useBrewParameters } from '../hooks/useBrewParameters';
import { useStartBrew } from '../hooks/useStartBrew';
import type { StackScreenProps } from '../navigation/routes';
import {
  selectEntry,
  selectLastGrindSetting,
  selectLastRecipeEntry,
} from '../store/journal/journalSelectors';

export function RecipeDetailScreen({ route }: StackScreenProps<'RecipeDetail'>) {
  const { t } = useTranslation();
  const recipe = getRecipe(route.params.recipeId);
  const repeatedEntry = useAppSelector(state => selectEntry(state, route.params.entryId));
  const previousEntry = useAppSelector(
    state => repeatedEntry ?? selectLastRecipeEntry(state, recipe.id),
  );
  const { parameters, scaledRecipe, changeParameters, doseField, grindSettingError, isValid } =
    useBrewParameters(
      recipe,
      repeatedEntry === null
        ? getInitialParameters(recipe, previousEntry)
        : getRepeatParameters(repeatedEntry, recipe),
    );
  const { requestBrew, conflict } = useStartBrew();
  const ratio = getChosenRatio(recipe, parameters);
  const adjustment = previousEntry && suggestAdjustment(previousEntry, recipe);
  const lastGrindSetting = useAppSelector(
    state => repeatedEntry?.grindSetting || selectLastGrindSetting(state, recipe.id),
  );

  function handleStart() {
    Keyboard.dismiss();
    requestBrew({ recipeId: recipe.id, parameters });
  }

  const footer = (
    <>
      {isValid && <BrewerFitMessage recipe={recipe} parameters={parameters} />}
      <Button
        icon={Play}
        isIconFilled
        label={t('recipeDetail.start')}
        isDisabled={!isValid}
        onPress={handleStart}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t(`brewers.${recipe.brewerId}.name`)} />
      <FormBody footer={footer}>
        <RecipeHeading recipe={recipe} />
        <DoseCard scaledRecipe={scaledRecipe} field={doseField} />
        <RecipeStats scaledRecipe={scaledRecipe} ratio={ratio} />
        <GrindCard grind={recipe.grind} lastSetting={lastGrindSetting} />
        {adjustment && (
          <RecipeAdvice
            adjustment={adjustment}
            chosenRatio={ratio}
            chosenTempC={parameters.tempC}
            onChange={changeParameters}
          />
        )}
        <AdjustmentsCard
          recipe={recipe}
          parameters={parameters}
          lastGrindSetting={lastGrindSetting}
          grindSettingError={grindSettingError}
          onChange={changeParameters}
        />
        <SectionTitle>{t('recipeDetail.preparation.title')}</SectionTitle>
        <PreparationList scaledRecipe={scaledRecipe} />
        <RecipeTip recipe={recipe} />
        <SectionTitle>{t('recipeDetail.steps')}</SectionTitle>
        <StepChart scaledRecipe={scaledRecipe} />
        <StepList scaledRecipe={scaledRecipe} />
      </FormBody>
      {conflict && <BrewConflictSheet conflict={conflict} />}
    </Screen>
  );
}
