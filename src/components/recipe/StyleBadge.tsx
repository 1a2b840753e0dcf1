import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeStyle } from '../../domain/recipe';
import { RADII, SPACING, useAppTheme } from '../../theme';
import { AppText } from '../ui/AppText';

const BADGE_COLORS = {
  classic: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
  modern: { container: 'tertiaryContainer', content: 'onTertiaryContainer' },
} as const;

export function StyleBadge({ recipeStyle }: { recipeStyle: RecipeStyle }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { container, content } = BADGE_COLORS[recipeStyle];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <AppText variant="captionStrong" color={content}>
        {t(`recipeDetail.style.${recipeStyle}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADII.badge },
});
