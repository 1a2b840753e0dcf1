import { parseDuration } from './durationInput';
import {
  DOSE_RANGE_G,
  ICE_RANGE_G,
  isInRange,
  TEMP_RANGE_C,
  TOTAL_TIME_RANGE_SEC,
  WATER_RANGE_G,
} from './limits';
import { parseDecimal } from './numberInput';
import type { Settings } from './settings';
import { toCelsius, toGrams } from './units';

export const FIGURE_NAMES = ['doseG', 'waterG', 'iceG', 'tempC', 'totalSec'] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

/**
 * A string is text that the user typed, in the display unit. A number or null is an unedited value
 * in the stored unit, so the rounding of its display never changes it.
 */
export type FigureInput = string | number | null;

export type DisplayUnits = Pick<Settings, 'weightUnit' | 'tempUnit'>;

export const FIGURE_RANGES = {
  doseG: DOSE_RANGE_G,
  waterG: WATER_RANGE_G,
  iceG: ICE_RANGE_G,
  tempC: TEMP_RANGE_C,
  totalSec: TOTAL_TIME_RANGE_SEC,
};

export function isFigureEmpty(input: FigureInput): boolean {
  return typeof input === 'string' ? input.trim() === '' : input === null;
}

function parseFigure(name: FigureName, text: string, units: DisplayUnits): number | null {
  if (name === 'totalSec') {
    return parseDuration(text).totalSec;
  }
  const value = parseDecimal(text);
  if (value === null) {
    return null;
  }
  return name === 'tempC' ? toCelsius(value, units.tempUnit) : toGrams(value, units.weightUnit);
}

/** `input` in the stored unit. Null where it is empty, unreadable or out of range. */
export function readFigure(
  name: FigureName,
  input: FigureInput,
  units: DisplayUnits,
): number | null {
  const value = typeof input === 'string' ? parseFigure(name, input, units) : input;
  return value !== null && isInRange(value, FIGURE_RANGES[name]) ? value : null;
}
