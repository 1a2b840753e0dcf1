import type { NumberRange } from './limits';
import type { TempUnit, WeightUnit } from './settings';

const GRAMS_PER_OUNCE = 28.3495;

export function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** The number shown for `weightG` in `unit`, with at most one decimal. */
export function toDisplayWeight(weightG: number, unit: WeightUnit): number {
  return roundToTenth(unit === 'oz' ? weightG / GRAMS_PER_OUNCE : weightG);
}

export function toGrams(displayWeight: number, unit: WeightUnit): number {
  return roundToTenth(unit === 'oz' ? displayWeight * GRAMS_PER_OUNCE : displayWeight);
}

/** The number shown for `tempC` in `unit`: whole in Fahrenheit, at most one decimal in Celsius. */
export function toDisplayTemp(tempC: number, unit: TempUnit): number {
  return unit === 'F' ? Math.round((tempC * 9) / 5 + 32) : roundToTenth(tempC);
}

export function toDisplayTempDifference(differenceC: number, unit: TempUnit): number {
  return unit === 'F' ? Math.round((differenceC * 9) / 5) : roundToTenth(differenceC);
}

export function toCelsius(displayTemp: number, unit: TempUnit): number {
  return roundToTenth(unit === 'F' ? ((displayTemp - 32) * 5) / 9 : displayTemp);
}

/** `rangeG` in `unit`, rounded inward so that both bounds are valid input. */
export function toDisplayWeightRange(rangeG: NumberRange, unit: WeightUnit): NumberRange {
  if (unit === 'g') {
    return rangeG;
  }
  return {
    min: Math.ceil((rangeG.min / GRAMS_PER_OUNCE) * 10) / 10,
    max: Math.floor((rangeG.max / GRAMS_PER_OUNCE) * 10) / 10,
  };
}
