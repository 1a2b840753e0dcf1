import { useTranslation } from 'react-i18next';

import {
  BREW_TEMP_RANGES_C,
  GRIND_RANGES_MICRONS,
  REST_RANGES_DAYS,
  ROAST_LEVELS,
  type RoastLevel,
} from '../../../content/learn/figures';
import type { NumberRange } from '../../../domain/limits';
import { BREWER_IDS } from '../../../domain/recipe';
import { useFormatters } from '../../../hooks/useFormatters';
import { BrewerArtwork } from '../../artwork/BrewerArtwork';
import { Bean } from '../../artwork/learn/Bean';
import { EspressoCup, FrenchPress } from '../../artwork/learn/referenceBrewers';
import { RangeChart, type RangeChartRow, ROW_ARTWORK_SIZE } from './RangeChart';

const TEMP_TICKS_C = [80, 85, 90, 95, 100];
const DAY_TICKS = [0, 7, 14, 21];
const MICRON_TICKS = [100, 500, 900, 1300];

function useRoastRows(
  ranges: Record<RoastLevel, NumberRange>,
  formatRange: (range: NumberRange) => string,
): RangeChartRow[] {
  const { t } = useTranslation();
  return ROAST_LEVELS.map(level => ({
    label: t(`learn.figures.roastColors.${level}`),
    range: ranges[level],
    rangeText: formatRange(ranges[level]),
    artwork: <Bean color={level} />,
  }));
}

export function BrewTempChart() {
  const { t } = useTranslation();
  const { formatTemp, formatTempValue } = useFormatters();
  const rows = useRoastRows(BREW_TEMP_RANGES_C, ({ min, max }) =>
    t('learn.figures.range', { min: formatTempValue(min), max: formatTemp(max) }),
  );
  return <RangeChart rows={rows} ticks={TEMP_TICKS_C} formatTick={formatTempValue} />;
}

export function RestingChart() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const rows = useRoastRows(REST_RANGES_DAYS, ({ min, max }) =>
    t('learn.figures.dayRange', { min, max }),
  );
  return <RangeChart rows={rows} ticks={DAY_TICKS} formatTick={formatNumber} />;
}

export function GrindSizeChart() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const rows = [
    {
      label: t('learn.figures.brewMethods.espresso'),
      range: GRIND_RANGES_MICRONS.espresso,
      artwork: <EspressoCup />,
      isReference: true,
    },
    ...BREWER_IDS.map(brewerId => ({
      label: t(`brewers.${brewerId}.name`),
      range: GRIND_RANGES_MICRONS[brewerId],
      artwork: <BrewerArtwork brewerId={brewerId} size={ROW_ARTWORK_SIZE} />,
    })),
    {
      label: t('learn.figures.brewMethods.frenchPress'),
      range: GRIND_RANGES_MICRONS.frenchPress,
      artwork: <FrenchPress />,
      isReference: true,
    },
  ].map(row => ({ ...row, rangeText: t('learn.figures.micronRange', row.range) }));
  return <RangeChart rows={rows} ticks={MICRON_TICKS} formatTick={formatNumber} />;
}
