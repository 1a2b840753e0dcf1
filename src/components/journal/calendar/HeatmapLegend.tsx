import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, useAppTheme } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { HEATMAP_LEVELS, HIGHEST_LEVEL } from './heatmapLevels';

export function HeatmapLegend() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View accessible role="img" aria-label={t('journal.calendar.legend')} style={styles.legend}>
      {HEATMAP_LEVELS.map((level, brewCount) => (
        <View key={level.container} style={styles.level}>
          <View style={[styles.swatch, { backgroundColor: colors[level.container] }]} />
          <AppText variant="caption" color="onSurfaceVariant">
            {level === HIGHEST_LEVEL
              ? t('journal.calendar.orMore', { value: brewCount })
              : brewCount}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginLeft: 'auto',
    paddingVertical: SPACING.md,
  },
  level: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.md, height: SPACING.md, borderRadius: SPACING.xs },
});
