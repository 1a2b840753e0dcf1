import Bean from 'lucide-react-native/icons/bean';
import Scale from 'lucide-react-native/icons/scale';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { BundledRecipe } from '../../content/recipes';
import { getRatio } from '../../domain/scaling';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatDuration, joinDetails } from '../../i18n/formatters';
import { ICON_SIZES, SPACING } from '../../theme';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { PourChart } from './PourChart';
import { StyleBadge } from './StyleBadge';

const MIN_WINDOW_WIDTH_FOR_WIDE_CHART = 375;

export function RecipeCard({ recipe, onPress }: { recipe: BundledRecipe; onPress(): void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const hasLargeText = useHasLargeText();
  const chartWidth = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_WIDE_CHART ? 96 : 56;
  const name = t(`recipes.${recipe.id}.name`);
  const subtitle = joinDetails([recipe.creditedTo, t(`recipes.${recipe.id}.cup`)]);
  const figures = [
    {
      icon: Scale,
      label: t('common.fields.ratio'),
      value: formatters.formatRatio(getRatio(recipe)),
    },
    { icon: Timer, label: t('common.fields.time'), value: formatDuration(recipe.totalSec) },
    { icon: Bean, label: t('common.fields.dose'), value: formatters.formatWeight(recipe.doseG) },
  ];
  const label = [
    name,
    t(`recipeDetail.style.${recipe.style}`),
    subtitle,
    ...figures.map(figure => `${figure.label} ${figure.value}`),
  ].join(', ');

  return (
    <PressableCard label={label} onPress={onPress}>
      <View style={[styles.header, hasLargeText && styles.stackedHeader]}>
        <AppText variant="cardTitle" style={styles.name}>
          {name}
        </AppText>
        <StyleBadge recipeStyle={recipe.style} />
      </View>
      <AppText variant="secondary" color="onSurfaceVariant">
        {subtitle}
      </AppText>
      <View style={styles.footer}>
        <View style={styles.figures}>
          {figures.map(figure => (
            <View key={figure.label} style={styles.figure}>
              <Icon icon={figure.icon} size={ICON_SIZES.small} color="onSurfaceVariant" />
              <AppText variant="secondaryStrong">{figure.value}</AppText>
            </View>
          ))}
        </View>
        <PourChart recipe={recipe} width={chartWidth} height={36} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: SPACING.xxs,
  },
  stackedHeader: { flexDirection: 'column-reverse' },
  name: { flexShrink: 1 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginTop: SPACING.xs },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
