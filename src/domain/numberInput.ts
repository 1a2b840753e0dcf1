import { clampToRange, type NumberRange } from './limits';
import { roundToTenth } from './units';

const DECIMAL_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9][.,]\d{3}$/;
const THOUSANDS_SPACE_PATTERN = /^(\d)\s(\d{3})/;

/** True for text such as `1,000`, whose separator may group thousands or start decimals. */
export function hasAmbiguousSeparator(text: string): boolean {
  return AMBIGUOUS_SEPARATOR_PATTERN.test(text.trim());
}

/** Reads a non-negative number with a decimal point or comma. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const digits = text.trim().replace(THOUSANDS_SPACE_PATTERN, '$1$2');
  if (!DECIMAL_PATTERN.test(digits) || hasAmbiguousSeparator(digits)) {
    return null;
  }
  return Number(digits.replace(',', '.'));
}

/** The next multiple of `increment` from `value` in `direction`, kept within `range`. */
export function stepValue(
  value: number,
  direction: 1 | -1,
  increment: number,
  range: NumberRange,
): number {
  const multiple = roundToTenth(value / increment);
  const nextMultiple = direction === 1 ? Math.floor(multiple) + 1 : Math.ceil(multiple) - 1;
  return clampToRange(roundToTenth(nextMultiple * increment), range);
}
