import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Path, Text } from 'react-native-svg';

import { SPACING, TYPOGRAPHY, useAppTheme } from '../../../theme';
import { Drawing } from '../../artwork/learn/Drawing';
import { FigureLabel } from './FigureLabel';

/** Schematic distributions: particle size runs along x, and the share of the grounds along y. */
const CURVES = [
  {
    grinder: 'bladeGrinder',
    colorRole: 'accent',
    labelPosition: { x: 2, y: 58 },
    leaderPath: 'M42 64v20',
    path: 'M2 148C16 148 20 84 42 84S74 108 98 106 140 92 176 92 226 96 250 106 284 146 298 148',
  },
  {
    grinder: 'burrGrinder',
    colorRole: 'tertiary',
    labelPosition: { x: 184, y: 22 },
    leaderPath: 'M163 18h16',
    path: 'M2 148C20 148 26 130 42 130S64 141 82 140C122 138 124 6 150 6S180 148 232 148',
  },
] as const;

const AXIS_ZONES = ['fines', 'target', 'boulders'] as const;

export function ParticleChart() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY.captionStrong;
  return (
    <View>
      <Drawing
        viewBoxWidth={300}
        viewBoxHeight={150}
        label={t('learn.figures.particles.description')}
      >
        <Path d="M150 8v140" stroke={colors.outline} strokeDasharray="2 5" />
        {CURVES.map(({ grinder, colorRole, labelPosition, leaderPath, path }) => (
          <G key={grinder} fill={colors[colorRole]}>
            <Path d={path} fillOpacity={0.18} stroke={colors[colorRole]} strokeWidth={2.5} />
            <Path d={leaderPath} stroke={colors[colorRole]} />
            <Text {...labelPosition} fontFamily={fontFamily} fontSize={fontSize}>
              {t(`learn.figures.particles.${grinder}`)}
            </Text>
          </G>
        ))}
        <Path d="M1 148h298" stroke={colors.outline} strokeWidth={2.5} />
      </Drawing>
      <View aria-hidden style={styles.axis}>
        {AXIS_ZONES.map(zone => (
          <FigureLabel key={zone} variant="caption" color="onSurfaceVariant" style={styles.zone}>
            {t(`learn.figures.particles.${zone}`)}
          </FigureLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: SPACING.xs },
  zone: { flex: 1 },
});
