import * as v from 'valibot';

import {
  DOSE_RANGE_G,
  ICE_RANGE_G,
  MAX_BEAN_NAME_LENGTH,
  MAX_GRIND_SETTING_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  RATING_RANGE,
  TEMP_RANGE_C,
  TOTAL_TIME_RANGE_SEC,
  WATER_RANGE_G,
} from './limits';
import { isLocalDate } from './localDate';
import { BREWER_IDS } from './recipe';
import { createRangeSchema, createTextSchema } from './schemas';

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(timestamp => !Number.isNaN(Date.parse(timestamp))),
);

export const brewEntrySchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  date: v.pipe(v.string(), v.check(isLocalDate)),
  // For a timed brew this is the start of the brew, which gives its time of day.
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  source: v.picklist(['timer', 'manual']),
  brewerId: v.picklist(BREWER_IDS),
  recipeId: v.nullable(v.string()),
  beanName: createTextSchema(MAX_BEAN_NAME_LENGTH),
  doseG: createRangeSchema(DOSE_RANGE_G),
  waterG: createRangeSchema(WATER_RANGE_G),
  // True where the timer was stopped before the last pour, so `waterG` gives no ratio to repeat.
  isStoppedEarly: v.boolean(),
  iceG: v.nullable(createRangeSchema(ICE_RANGE_G)),
  tempC: v.nullable(createRangeSchema(TEMP_RANGE_C)),
  grindSetting: createTextSchema(MAX_GRIND_SETTING_LENGTH),
  totalSec: v.nullable(v.pipe(createRangeSchema(TOTAL_TIME_RANGE_SEC), v.integer())),
  // True where the user typed `totalSec` or marked the end of the drawdown.
  isTimeMeasured: v.boolean(),
  rating: v.nullable(v.pipe(createRangeSchema(RATING_RANGE), v.integer())),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  tags: v.pipe(v.array(createTextSchema(MAX_TAG_LENGTH)), v.maxLength(MAX_TAG_COUNT)),
});

export type BrewEntry = v.InferOutput<typeof brewEntrySchema>;

/** Orders by `date`, then by `createdAt`. */
export function compareNewestFirst(first: BrewEntry, second: BrewEntry): number {
  if (first.date !== second.date) {
    return first.date < second.date ? 1 : -1;
  }
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
}
