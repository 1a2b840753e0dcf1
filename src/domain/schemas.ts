import * as v from 'valibot';

import type { NumberRange } from './limits';

export function createRangeSchema(range: NumberRange) {
  return v.pipe(v.number(), v.minValue(range.min), v.maxValue(range.max));
}

export function createTextSchema(maxLength: number) {
  return v.pipe(v.string(), v.maxLength(maxLength));
}

/** Returns null where `text` is not JSON or does not match `schema`. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): v.InferOutput<Schema> | null {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return null;
  }
}
