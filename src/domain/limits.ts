export interface NumberRange {
  min: number;
  max: number;
}

export const DOSE_RANGE_G: NumberRange = { min: 5, max: 40 };
export const WATER_RANGE_G: NumberRange = { min: 50, max: 1000 };
export const ICE_RANGE_G: NumberRange = { min: 1, max: 1000 };
export const TEMP_RANGE_C: NumberRange = { min: 70, max: 100 };
export const RATIO_RANGE: NumberRange = { min: 12, max: 20 };
export const TOTAL_TIME_RANGE_SEC: NumberRange = { min: 1, max: 3599 };
export const RATING_RANGE: NumberRange = { min: 1, max: 5 };

export const MAX_BEAN_NAME_LENGTH = 60;
export const MAX_GRIND_SETTING_LENGTH = 60;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_TAG_COUNT = 10;
export const MAX_TAG_LENGTH = 24;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}
