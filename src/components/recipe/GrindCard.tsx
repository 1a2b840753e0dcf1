import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GRIND_SIZES, type GrindSize } from '../../domain/recipe';
import { joinDetails } from '../../i18n/formatters';
import { RADII, SPACING, useAppTheme } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const DOT_SIZES: Record<GrindSize, number> = {
  fine: 5,
  mediumFine: 8,
  medium: 10,
  mediumCoarse: 13,
  coarse: 16,
};

export function GrindCard({ grind, lastSetting }: { grind: GrindSize; lastSetting: string }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong">{t(`recipeDetail.grind.${grind}.name`)}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {joinDetails([
            t(`recipeDetail.grind.${grind}.texture`),
            lastSetting && t('recipeDetail.grindLastUsed', { setting: lastSetting }),
          ])}
        </AppText>
      </View>
      {GRIND_SIZES.map(size => (
        <View
          key={size}
          style={[
            styles.dot,
            {
              width: DOT_SIZES[size],
              backgroundColor: size === grind ? colors.accent : colors.outlineVariant,
            },
          ]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  dot: { aspectRatio: 1, borderRadius: RADII.pill },
});
