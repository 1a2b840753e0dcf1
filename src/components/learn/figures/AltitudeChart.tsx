import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { ORIGIN_ALTITUDES } from '../../../content/learn/figures';
import { getAxisFraction } from '../../../domain/chartScale';
import type { NumberRange } from '../../../domain/limits';
import { useFormatters } from '../../../hooks/useFormatters';
import { TYPOGRAPHY, useAppTheme } from '../../../theme';
import { Drawing } from '../../artwork/learn/Drawing';

const WIDTH = 300;
const HEIGHT = 270;
const PLOT_LEFT = 36;
const COLUMN_WIDTH = 32;
const FIRST_COLUMN_CENTER = 56;
const BAR_WIDTH = 27;
/** Moves a baseline so that the text is centered on its anchor. */
const BASELINE_OFFSET = 4.5;

const AXIS_METERS = { min: 550, max: 2400 };
const TICKS_METERS = [800, 1200, 1600, 2000];

const MOUNTAIN_PATH =
  'M36 136 58 106 68 110 108 50 126 60 160 28 186 46 216 22 234 32 272 2 300 30V258q0 12-12 12H48q-12 0-12-12Z';

function getAltitudeY(altitudeMeters: number): number {
  return HEIGHT * (1 - getAxisFraction(altitudeMeters, AXIS_METERS));
}

interface OriginBarProps {
  name: string;
  rangeMeters: NumberRange;
  centerX: number;
}

function OriginBar({ name, rangeMeters, centerX }: OriginBarProps) {
  const { colors } = useAppTheme();
  const { fontFamily, fontSize } = TYPOGRAPHY.secondaryStrong;
  const top = getAltitudeY(rangeMeters.max);
  const length = getAltitudeY(rangeMeters.min) - top;
  return (
    <G transform={`translate(${centerX} ${top + length / 2}) rotate(-90)`}>
      <Rect
        x={-length / 2}
        y={-BAR_WIDTH / 2}
        width={length}
        height={BAR_WIDTH}
        rx={BAR_WIDTH / 2}
        fill={colors.tertiary}
      />
      <Text
        y={BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={colors.background}
      >
        {name}
      </Text>
    </G>
  );
}

function GridLine({ altitudeMeters }: { altitudeMeters: number }) {
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const { fontFamily, fontSize } = TYPOGRAPHY.caption;
  return (
    <G transform={`translate(0 ${getAltitudeY(altitudeMeters)})`}>
      <Text
        y={BASELINE_OFFSET}
        fontFamily={fontFamily}
        fontSize={fontSize}
        fill={colors.onSurfaceVariant}
      >
        {formatNumber(altitudeMeters)}
      </Text>
      <Line x1={PLOT_LEFT} x2={WIDTH} stroke={colors.track} />
    </G>
  );
}

export function AltitudeChart() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const origins = ORIGIN_ALTITUDES.map(({ originId, rangeMeters }) => ({
    name: t(`learn.figures.origins.${originId}`),
    rangeMeters,
  }));
  const spokenRanges = origins.map(({ name, rangeMeters }) =>
    t('learn.figures.altitudeRange', { origin: name, ...rangeMeters }),
  );
  return (
    <Drawing viewBoxWidth={WIDTH} viewBoxHeight={HEIGHT} label={spokenRanges.join(' ')}>
      <Circle cx={68} cy={26} r={16} fill={colors.primaryContainer} />
      <Path d={MOUNTAIN_PATH} fill={colors.tertiary} opacity={0.2} />
      {TICKS_METERS.map(tick => (
        <GridLine key={tick} altitudeMeters={tick} />
      ))}
      {origins.map((origin, index) => (
        <OriginBar
          key={origin.name}
          {...origin}
          centerX={FIRST_COLUMN_CENTER + index * COLUMN_WIDTH}
        />
      ))}
    </Drawing>
  );
}
