import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/recipe';
import { getKettleCooling } from '../../domain/schedule';
import { useFormatters } from '../../hooks/useFormatters';
import type { Formatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

function listPreparationTasks(
  recipe: Recipe,
  t: TFunction,
  { formatWeight, formatTemp }: Formatters,
): string[] {
  const cooling = getKettleCooling(recipe);
  const waterWeight = formatWeight(recipe.waterG);
  const isLiftedEarly = recipe.steps.some(step => step.technique === 'removeDripper');
  const tasks = [
    t('recipeDetail.preparation.heat', { weight: waterWeight, temp: formatTemp(recipe.tempC) }),
    t('recipeDetail.preparation.grind', { weight: formatWeight(recipe.doseG) }),
    t(`recipeDetail.preparation.rinse.${recipe.filterShape ?? 'any'}`),
    recipe.iceG && t('recipeDetail.preparation.ice', { weight: formatWeight(recipe.iceG) }),
    cooling &&
      t('recipeDetail.preparation.coolWater', {
        kettleWeight: waterWeight,
        weight: formatWeight(cooling.coolWaterG),
      }),
    isLiftedEarly && t('recipeDetail.preparation.spareCup'),
    recipe.initialValve && t(`recipeDetail.preparation.valve.${recipe.initialValve}`),
    t('recipeDetail.preparation.addCoffee'),
    t('recipeDetail.preparation.zeroScale'),
  ];
  return tasks.filter(task => typeof task === 'string');
}

export function PreparationList({ scaledRecipe }: { scaledRecipe: Recipe }) {
  const { t } = useTranslation();
  const tasks = listPreparationTasks(scaledRecipe, t, useFormatters());
  return (
    <Card style={styles.list}>
      {tasks.map((task, index) => (
        <View key={task} accessible style={styles.task}>
          <AppText variant="bodyStrong" color="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{task}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  task: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  number: { fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
});
