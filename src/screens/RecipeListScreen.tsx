import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrewerArtwork } from '../components/artwork/BrewerArtwork';
import { RecipeCard } from '../components/recipe/RecipeCard';
import { AppText } from '../components/ui/AppText';
import { Screen } from '../components/ui/Screen';
import { ScreenBody } from '../components/ui/ScreenBody';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { listBrewerRecipes } from '../content/recipes';
import { useHasLargeText } from '../hooks/useHasLargeText';
import type { StackScreenProps } from '../navigation/routes';
import { SPACING } from '../theme';

const MAX_ARTWORK_SIZE = 136;

export function RecipeListScreen({ navigation, route }: StackScreenProps<'RecipeList'>) {
  const { t } = useTranslation();
  const { brewerId } = route.params;
  const hasLargeText = useHasLargeText();
  const artworkSize = Math.min(MAX_ARTWORK_SIZE, useWindowDimensions().width / 3);
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <View style={styles.introduction}>
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              {t(`brewers.${brewerId}.name`)}
            </AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {t(`brewers.${brewerId}.description`)}
            </AppText>
            <AppText variant="captionStrong" color="accent">
              {t(`brewers.${brewerId}.models`)}
            </AppText>
          </View>
          {!hasLargeText && <BrewerArtwork brewerId={brewerId} size={artworkSize} />}
        </View>
        {listBrewerRecipes(brewerId).map(recipe => (
          <RecipeCard
            key={recipe.id}
            recipe={recipe}
            onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
});
