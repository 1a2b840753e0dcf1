import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listBrewerRecipes } from '../../content/recipes';
import { BREWER_IDS, type BrewerId } from '../../domain/recipe';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme';
import { BrewerArtwork } from '../artwork/BrewerArtwork';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';

function BrewerCard({ brewerId, isFullWidth }: { brewerId: BrewerId; isFullWidth: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`brewers.${brewerId}.name`);
  const recipeCountText = t('home.recipeCount', { count: listBrewerRecipes(brewerId).length });
  const align = isFullWidth ? undefined : 'center';
  return (
    <PressableCard
      shape="tile"
      label={`${name}, ${recipeCountText}`}
      onPress={() => navigation.navigate('RecipeList', { brewerId })}
      style={isFullWidth ? styles.fullWidthCard : styles.halfWidthCard}
    >
      <BrewerArtwork brewerId={brewerId} size={isFullWidth ? 76 : 100} />
      <View style={isFullWidth && styles.fullWidthText}>
        <AppText variant="bodyStrong" align={align}>
          {name}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align={align}>
          {recipeCountText}
        </AppText>
      </View>
      {isFullWidth && <Icon icon={ChevronRight} />}
    </PressableCard>
  );
}

/** Two columns and a last card across both, or one column with large text. */
export function BrewerGrid() {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.grid}>
      {BREWER_IDS.map(brewerId => (
        <BrewerCard
          key={brewerId}
          brewerId={brewerId}
          isFullWidth={hasLargeText || brewerId === BREWER_IDS.at(-1)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  halfWidthCard: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  fullWidthCard: {
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  fullWidthText: { flex: 1, paddingVertical: SPACING.sm },
});
