import type { TFunction } from 'i18next';

import type { NumberRange } from '../domain/limits';
import type { TempUnit, WeightUnit } from '../domain/settings';
import {
  roundToTenth,
  toDisplayTemp,
  toDisplayTempDifference,
  toDisplayWeight,
  toDisplayWeightRange,
} from '../domain/units';
import { createDateFormatters } from './dateFormatters';

const NO_BREAK_SPACE = '\u00a0';

interface FormatterOptions {
  t: TFunction;
  languageTag: string;
  weightUnit: WeightUnit;
  tempUnit: TempUnit;
  uses24HourClock: boolean;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Formats `totalSec` as m:ss. */
export function formatDuration(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** Joins the non-empty `details` into one line, such as "15 g · 250 g". */
export function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(`${NO_BREAK_SPACE}· `);
}

/** Formatters that take stored values (grams, Celsius) and apply the user's language and units. */
export function createFormatters({
  t,
  languageTag,
  weightUnit,
  tempUnit,
  uses24HourClock,
}: FormatterOptions) {
  // Without grouping, every formatted number is also valid input for a number field.
  const numberOptions = { useGrouping: false, maximumFractionDigits: 1 };
  const numberFormat = new Intl.NumberFormat(languageTag, numberOptions);
  const weightFormat = new Intl.NumberFormat(languageTag, {
    ...numberOptions,
    minimumFractionDigits: weightUnit === 'oz' ? 1 : 0,
  });
  const weightSymbol = t(`common.units.${weightUnit}`);
  const tempSymbol = t(`common.units.${tempUnit}`);

  // Rounded first, because Intl rounds a half to even on iOS and up elsewhere.
  const formatNumber = (value: number) => numberFormat.format(roundToTenth(value));
  const formatWeightValue = (weightG: number) =>
    weightFormat.format(toDisplayWeight(weightG, weightUnit));
  const formatTempValue = (tempC: number) => formatNumber(toDisplayTemp(tempC, tempUnit));
  const appendUnit = (value: string, symbol: string) => value + NO_BREAK_SPACE + symbol;

  return {
    ...createDateFormatters(languageTag, uses24HourClock),
    languageTag,
    weightUnit,
    tempUnit,
    weightSymbol,
    tempSymbol,
    formatNumber,
    formatWeightValue,
    formatTempValue,
    formatWeight: (weightG: number) => appendUnit(formatWeightValue(weightG), weightSymbol),
    formatTemp: (tempC: number) => appendUnit(formatTempValue(tempC), tempSymbol),
    formatTempDifference: (differenceC: number) =>
      appendUnit(formatNumber(toDisplayTempDifference(differenceC, tempUnit)), tempSymbol),
    formatRatio: (ratio: number) => `1:${formatNumber(ratio)}`,
    formatSeconds: (seconds: number) =>
      appendUnit(formatNumber(seconds), t('common.units.seconds')),

    /** The placeholders of a message such as "from {{min}} to {{max}}". Only `max` has the unit. */
    formatWeightRange(rangeG: NumberRange) {
      const { min, max } = toDisplayWeightRange(rangeG, weightUnit);
      return {
        min: weightFormat.format(min),
        max: appendUnit(weightFormat.format(max), weightSymbol),
      };
    },

    /** Spells the unit out, because speech engines read unit symbols inconsistently. */
    formatSpokenWeight(weightG: number): string {
      const count = toDisplayWeight(weightG, weightUnit);
      return t(`common.units.spoken.${weightUnit}`, { count, amount: formatNumber(count) });
    },
  };
}
