import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SAMPLE_BAG } from '../../../content/learn/figures';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../i18n/formatters';
import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../../theme';
import { CoffeeBag } from '../../artwork/learn/CoffeeBag';
import { FigureLabel } from './FigureLabel';

export function BagLabel() {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const styles = useThemedStyles(buildStyles);
  return (
    <CoffeeBag>
      <View style={styles.label}>
        <View accessible style={styles.header}>
          <FigureLabel color="onSurfaceVariant">
            {joinDetails([t('learn.figures.origins.ethiopia'), formatWeight(SAMPLE_BAG.weightG)])}
          </FigureLabel>
          <FigureLabel variant="title">{t('learn.figures.bag.region')}</FigureLabel>
          <FigureLabel color="accent">{t('learn.figures.bag.tastingNotes')}</FigureLabel>
        </View>
        {SAMPLE_BAG.fields.map(field => (
          <View key={field} accessible style={styles.field}>
            <FigureLabel variant="caption" color="onSurfaceVariant">
              {t(`learn.figures.bag.${field}.label`)}
            </FigureLabel>
            <FigureLabel>{t(`learn.figures.bag.${field}.value`)}</FigureLabel>
          </View>
        ))}
      </View>
    </CoffeeBag>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    label: {
      paddingHorizontal: SPACING.md,
      borderRadius: RADII.badge,
      backgroundColor: colors.background,
    },
    header: { gap: SPACING.xxs, paddingVertical: SPACING.md },
    field: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
      paddingVertical: SPACING.sm,
      borderTopWidth: 1,
      borderColor: colors.overlay,
    },
  });
