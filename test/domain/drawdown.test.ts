import { getRecipe } from '../../src/content/recipes';
import { finishBrew, stopBrew } from '../../src/domain/brewTransitions';
import { getDrainingSec, hasMeasuredDrawdown } from '../../src/domain/drawdown';
import { createRunningBrew, TEST_RECIPE } from '../fixtures/brews';

/** Its final drawdown runs from 125 s to 180 s. */
const recipe = getRecipe('cone-hoffmann-one-cup');
const doneBrew = finishBrew(createRunningBrew(), recipe, 162_000);
const timedOutBrew = finishBrew(createRunningBrew(), recipe, 180_000);

describe('hasMeasuredDrawdown', () => {
  it('is true after Done on the final drawdown', () => {
    expect(hasMeasuredDrawdown(doneBrew, recipe)).toBe(true);
  });

  it('is false when the time ran out', () => {
    expect(hasMeasuredDrawdown(timedOutBrew, recipe)).toBe(false);
  });

  it('is false after a skipped step', () => {
    expect(hasMeasuredDrawdown({ ...doneBrew, skippedTotalMs: 5000 }, recipe)).toBe(false);
  });

  it('is false after a pause', () => {
    expect(hasMeasuredDrawdown({ ...doneBrew, pausedTotalMs: 5000 }, recipe)).toBe(false);
  });

  it('is false after Stop', () => {
    expect(hasMeasuredDrawdown(stopBrew(createRunningBrew(), recipe, 162_000), recipe)).toBe(false);
  });

  it('is false where the last step is not a drawdown', () => {
    expect(hasMeasuredDrawdown(doneBrew, TEST_RECIPE)).toBe(false);
  });
});

describe('getDrainingSec', () => {
  it.each([
    [179_999, null],
    [180_000, 180],
    [192_900, 192],
    [360_000, 360],
    [360_001, null],
  ])('at %i ms is %s', (nowMs, expectedSec) => {
    expect(getDrainingSec(timedOutBrew, recipe, nowMs)).toBe(expectedSec);
  });

  it('excludes pauses', () => {
    const brew = finishBrew(createRunningBrew({ pausedTotalMs: 20_000 }), recipe, 200_000);

    expect(getDrainingSec(brew, recipe, 212_000)).toBe(192);
  });

  it('is null after Done', () => {
    expect(getDrainingSec(doneBrew, recipe, 192_000)).toBeNull();
  });

  it('is null where the last step removes the dripper', () => {
    const lastStep = { kind: 'drawdown', durationSec: 55, technique: 'removeDripper' } as const;
    const steps = [...recipe.steps.slice(0, -1), lastStep];

    expect(getDrainingSec(timedOutBrew, { ...recipe, steps }, 192_000)).toBeNull();
  });
});
