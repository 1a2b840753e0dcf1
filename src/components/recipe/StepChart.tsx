import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/recipe';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatters';
import { AppText } from '../ui/AppText';
import { PourChart } from './PourChart';

const CHART_HEIGHT = 80;
const AXIS_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

/** The pour chart at full width, with its time axis. */
export function StepChart({ scaledRecipe }: { scaledRecipe: Recipe }) {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const [width, setWidth] = useState(0);
  const { waterG, totalSec } = scaledRecipe;
  return (
    <View
      accessible
      role="img"
      aria-label={t('recipeDetail.chart', {
        weight: formatWeight(waterG),
        time: formatDuration(totalSec),
      })}
    >
      <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <PourChart recipe={scaledRecipe} width={width} height={CHART_HEIGHT} />
      </View>
      <View style={styles.axis}>
        {AXIS_FRACTIONS.map(fraction => (
          <AppText key={fraction} variant="caption" color="onSurfaceVariant">
            {formatDuration(Math.round(totalSec * fraction))}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
