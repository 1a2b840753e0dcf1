import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type AppTheme, RADII, SPACING, useThemedStyles } from '../../../theme';
import { CompassCup } from '../../artwork/learn/CompassCup';
import { FigureLabel } from './FigureLabel';

function Correction({ fault }: { fault: 'sour' | 'bitter' | 'strong' | 'weak' }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(buildStyles);
  return (
    <View accessible style={styles.correction}>
      <FigureLabel variant="bodyStrong">{t(`learn.figures.compass.${fault}.symptom`)}</FigureLabel>
      <FigureLabel color="accent">{t(`learn.figures.compass.${fault}.change`)}</FigureLabel>
    </View>
  );
}

export function TasteCompass() {
  const styles = useThemedStyles(buildStyles);
  return (
    <View>
      <View style={styles.strengthFault}>
        <Correction fault="strong" />
      </View>
      <View style={styles.extractionAxis}>
        <View style={styles.extractionFault}>
          <Correction fault="sour" />
        </View>
        <View style={styles.cup}>
          <CompassCup />
        </View>
        <View style={styles.extractionFault}>
          <Correction fault="bitter" />
        </View>
      </View>
      <View style={styles.strengthFault}>
        <Correction fault="weak" />
      </View>
    </View>
  );
}

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    correction: {
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.field,
      backgroundColor: colors.background,
    },
    strengthFault: { width: '75%', alignSelf: 'center' },
    extractionAxis: { flexDirection: 'row', alignItems: 'center' },
    extractionFault: { flex: 1 },
    cup: { width: '40%' },
  });
