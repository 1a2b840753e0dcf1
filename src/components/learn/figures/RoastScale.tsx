import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ROAST_SCALE } from '../../../content/learn/figures';
import { useFormatters } from '../../../hooks/useFormatters';
import { SPACING } from '../../../theme';
import { Bean } from '../../artwork/learn/Bean';
import { FigureLabel } from './FigureLabel';

export function RoastScale() {
  const { t } = useTranslation();
  const { formatTemp } = useFormatters();
  return (
    <View style={styles.scale}>
      {ROAST_SCALE.map(({ color, beanTempC }) => {
        const name = t(`learn.figures.roastColors.${color}`);
        const temp = formatTemp(beanTempC);
        return (
          <View
            key={color}
            accessible
            role="img"
            aria-label={`${name}, ${temp}`}
            style={styles.stage}
          >
            <View style={styles.bean}>
              <Bean color={color} />
            </View>
            <FigureLabel>{name}</FigureLabel>
            <FigureLabel variant="caption" color="onSurfaceVariant">
              {temp}
            </FigureLabel>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row' },
  stage: { flex: 1, alignItems: 'center' },
  bean: { width: '90%', maxWidth: 64, marginBottom: SPACING.sm },
});
