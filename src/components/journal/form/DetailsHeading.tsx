import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type FigureName, readFigure } from '../../../domain/figureInput';
import { getRatio } from '../../../domain/scaling';
import { useBrewFormContext } from '../../../hooks/useBrewForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { SectionTitle } from '../../ui/SectionTitle';

function useFigure(name: FigureName): number | null {
  const { control } = useBrewFormContext();
  return readFigure(name, useWatch({ control, name }), useFormatters());
}

/** The section title, with the ratio once the dose and water are valid. */
export function DetailsHeading() {
  const { t } = useTranslation();
  const { formatRatio } = useFormatters();
  const doseG = useFigure('doseG');
  const waterG = useFigure('waterG');
  const iceG = useFigure('iceG');
  return (
    <View style={styles.heading}>
      <SectionTitle>{t('logBrew.details.title')}</SectionTitle>
      {doseG !== null && waterG !== null && (
        <AppText variant="secondaryStrong" color="onSurfaceVariant">
          {t('logBrew.details.ratio', { ratio: formatRatio(getRatio({ doseG, waterG, iceG })) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
