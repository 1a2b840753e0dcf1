import fc from 'fast-check';

import { suggestAdjustment } from '../../src/domain/advice';
import { isInRange, RATIO_RANGE } from '../../src/domain/limits';
import { TEST_RECIPE } from '../fixtures/brews';
import { createEntry } from '../fixtures/entries';

const SLOW_BREW = { totalSec: 260, isTimeMeasured: true };
const FAST_BREW = { totalSec: 130, isTimeMeasured: true };

function getChange(overrides) {
  return suggestAdjustment(createEntry(overrides), TEST_RECIPE)?.change;
}

describe('suggestAdjustment', () => {
  it('suggests nothing without a fault tag, whatever the time', () => {
    expect(getChange({ tags: ['sweet'], ...SLOW_BREW })).toBeUndefined();
  });

  it.each([
    [{ tags: ['sour'] }, { kind: 'grindFiner' }],
    [{ tags: ['bitter'] }, { kind: 'grindCoarser' }],
    [{ tags: ['drying'] }, { kind: 'grindCoarser' }],
    [{ tags: ['sour', 'bitter'] }, { kind: 'pourEvenly' }],
    [{ tags: ['weak'] }, { kind: 'changeRatio', ratio: 16 }],
    [{ tags: ['strong'] }, { kind: 'changeRatio', ratio: 18 }],
    [{ tags: ['sour'], ...SLOW_BREW }, { kind: 'agitateLess' }],
    [
      { tags: ['bitter'], ...FAST_BREW },
      { kind: 'lowerTemp', tempC: 89 },
    ],
  ])('maps %j to %j', (overrides, expectedChange) => {
    expect(getChange(overrides)).toEqual(expectedChange);
  });

  it('corrects extraction before strength', () => {
    expect(getChange({ tags: ['weak', 'sour'] })).toEqual({ kind: 'grindFiner' });
  });

  it('ignores a time that the user did not measure', () => {
    expect(getChange({ tags: ['sour'], totalSec: 260 })).toEqual({ kind: 'grindFiner' });
  });

  it('ignores the time of an entry without a recipe', () => {
    expect(suggestAdjustment(createEntry({ tags: ['sour'], ...SLOW_BREW }), null).symptom).toBe(
      'sour',
    );
  });

  it('names no temperature below 70 °C', () => {
    expect(getChange({ tags: ['bitter'], tempC: 72, ...FAST_BREW })).toEqual({
      kind: 'agitateLess',
    });
  });

  it('names no ratio out of range for any dose and water', () => {
    const entryFields = fc.record({
      doseG: fc.integer({ min: 5, max: 40 }),
      waterG: fc.integer({ min: 50, max: 1000 }),
      tags: fc.constantFrom(['weak'], ['strong']),
    });

    const ratios = fc
      .sample(entryFields, { seed: 2027, numRuns: 1000 })
      .map(getChange)
      .filter(change => change.kind === 'changeRatio')
      .map(change => change.ratio);

    expect(ratios.length).toBeGreaterThan(100);
    expect(ratios.filter(ratio => !isInRange(ratio, RATIO_RANGE))).toEqual([]);
  });
});
