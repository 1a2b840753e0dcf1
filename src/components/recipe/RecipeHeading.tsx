import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BundledRecipe } from '../../content/recipes';
import { SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { StyleBadge } from './StyleBadge';

export function RecipeHeading({ recipe }: { recipe: BundledRecipe }) {
  const { t } = useTranslation();
  const creditKey = recipe.isAdapted ? 'recipeDetail.adaptedCredit' : 'recipeDetail.credit';
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title">
        {t(`recipes.${recipe.id}.name`)}
      </AppText>
      <View style={styles.creditRow}>
        <StyleBadge recipeStyle={recipe.style} />
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.credit}>
          {t(creditKey, { author: recipe.creditedTo })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  creditRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  credit: { flexShrink: 1 },
});
