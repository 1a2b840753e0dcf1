import type { NumberRange } from './limits';

/** The position of `value` along `axis`: 0 at `axis.min` and 1 at `axis.max`. */
export function getAxisFraction(value: number, axis: NumberRange): number {
  return (value - axis.min) / (axis.max - axis.min);
}
