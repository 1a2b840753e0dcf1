import type { BrewEntry } from './brewEntry';
import { clampToRange, RATIO_RANGE, TEMP_RANGE_C } from './limits';
import type { Recipe } from './recipe';
import { getRatio } from './scaling';
import type { FaultTag } from './tags';

/** A measured time within this fraction of the recipe's total counts as normal. */
const TIME_TOLERANCE = 0.2;
const TEMP_DECREMENT_C = 4;

type FlowRate = 'fast' | 'slow';

type Symptom = FaultTag | 'sourAndBitter' | 'sourAndSlow' | 'bitterAndFast';

export type BrewChange =
  | { kind: 'grindFiner' | 'grindCoarser' | 'pourEvenly' | 'agitateLess' | 'dilute' }
  | { kind: 'lowerTemp'; tempC: number | null }
  | { kind: 'changeRatio'; ratio: number };

export interface Adjustment {
  symptom: Symptom;
  change: BrewChange;
}

interface AdviceRule {
  symptom: Symptom;
  faults: FaultTag[];
  flowRate?: FlowRate;
  getChange(entry: BrewEntry): BrewChange;
}

function lowerTemp({ tempC }: BrewEntry): BrewChange {
  if (tempC === null) {
    return { kind: 'lowerTemp', tempC };
  }
  const lowerTempC = Math.round(tempC) - TEMP_DECREMENT_C;
  return lowerTempC < TEMP_RANGE_C.min
    ? { kind: 'agitateLess' }
    : { kind: 'lowerTemp', tempC: lowerTempC };
}

function decreaseRatio(entry: BrewEntry): BrewChange {
  const ratio = Math.round(getRatio(entry)) - 1;
  return ratio < RATIO_RANGE.min
    ? { kind: 'grindFiner' }
    : { kind: 'changeRatio', ratio: clampToRange(ratio, RATIO_RANGE) };
}

function increaseRatio(entry: BrewEntry): BrewChange {
  const ratio = Math.round(getRatio(entry)) + 1;
  return ratio > RATIO_RANGE.max
    ? { kind: 'dilute' }
    : { kind: 'changeRatio', ratio: clampToRange(ratio, RATIO_RANGE) };
}

/** The first matching rule applies, so extraction is corrected before strength. */
const ADVICE_RULES: AdviceRule[] = [
  {
    symptom: 'sourAndBitter',
    faults: ['sour', 'bitter'],
    getChange: () => ({ kind: 'pourEvenly' }),
  },
  {
    symptom: 'sourAndSlow',
    faults: ['sour'],
    flowRate: 'slow',
    getChange: () => ({ kind: 'agitateLess' }),
  },
  { symptom: 'bitterAndFast', faults: ['bitter'], flowRate: 'fast', getChange: lowerTemp },
  { symptom: 'sour', faults: ['sour'], getChange: () => ({ kind: 'grindFiner' }) },
  { symptom: 'bitter', faults: ['bitter'], getChange: () => ({ kind: 'grindCoarser' }) },
  { symptom: 'drying', faults: ['drying'], getChange: () => ({ kind: 'grindCoarser' }) },
  { symptom: 'weak', faults: ['weak'], getChange: decreaseRatio },
  { symptom: 'strong', faults: ['strong'], getChange: increaseRatio },
];

function getFlowRate(entry: BrewEntry, recipe: Recipe | null): FlowRate | null {
  if (recipe === null || entry.totalSec === null || !entry.isTimeMeasured) {
    return null;
  }
  const deviation = (entry.totalSec - recipe.totalSec) / recipe.totalSec;
  if (Math.abs(deviation) <= TIME_TOLERANCE) {
    return null;
  }
  return deviation > 0 ? 'slow' : 'fast';
}

/** The one change for the next brew, or null where `entry` has no fault tag. */
export function suggestAdjustment(entry: BrewEntry, recipe: Recipe | null): Adjustment | null {
  const flowRate = getFlowRate(entry, recipe);
  const matchingRule = ADVICE_RULES.find(
    rule =>
      rule.faults.every(fault => entry.tags.includes(fault)) &&
      (rule.flowRate === undefined || rule.flowRate === flowRate),
  );
  if (matchingRule === undefined) {
    return null;
  }
  return { symptom: matchingRule.symptom, change: matchingRule.getChange(entry) };
}
