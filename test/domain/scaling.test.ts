import { getRecipe } from '../../src/content/recipes';
import { isPourStep } from '../../src/domain/recipe';
import {
  estimateBeverageG,
  getBrewerFit,
  getDefaultParameters,
  getRatio,
  scaleRecipe,
} from '../../src/domain/scaling';
import { TEST_RECIPE } from '../fixtures/brews';

const icedRecipe = getRecipe('carafe-counter-culture-iced');

function scaleWith(recipe, changes) {
  return scaleRecipe(recipe, { ...getDefaultParameters(recipe), ...changes });
}

function listTargets(recipe) {
  return recipe.steps.filter(isPourStep).map(step => step.targetCumulativeG);
}

describe('scaleRecipe', () => {
  it('rounds each target to whole grams', () => {
    expect(listTargets(scaleWith(TEST_RECIPE, { doseG: 17 }))).toEqual([57, 113, 170, 227, 283]);
  });

  it('scales the water but not the temperature or time', () => {
    expect(scaleWith(TEST_RECIPE, { doseG: 30 })).toMatchObject({
      waterG: 500,
      tempC: 93,
      totalSec: 180,
    });
  });

  it('rounds an exact half up', () => {
    expect(listTargets(scaleWith(getRecipe('cone-hedrick-double-bloom'), { doseG: 23 }))[0]).toBe(
      58,
    );
  });

  it('scales the ice', () => {
    expect(scaleWith(icedRecipe, { doseG: 20 }).iceG).toBe(110);
  });

  it('scales every target to a changed ratio', () => {
    expect(listTargets(scaleWith(TEST_RECIPE, { ratio: 15 }))).toEqual([45, 90, 135, 180, 225]);
  });

  it('divides a changed ratio between water and ice', () => {
    expect(scaleWith(icedRecipe, { ratio: 20 })).toMatchObject({ waterG: 402, iceG: 198 });
  });
});

describe('getRatio', () => {
  it('counts the ice', () => {
    expect(getRatio(icedRecipe)).toBeCloseTo(16.67);
  });
});

describe('estimateBeverageG', () => {
  it('subtracts the water that the grounds retain', () => {
    expect(estimateBeverageG(TEST_RECIPE)).toBe(220);
  });

  it('subtracts the water in a dripper that is lifted early', () => {
    expect(estimateBeverageG(getRecipe('folding-kurasu-early-cut'))).toBe(180);
  });
});

describe('getBrewerFit', () => {
  const recipe = getRecipe('switch-hoffmann-immersion');

  it.each([
    { changes: { doseG: 15 }, expectedFit: 'fits' },
    { changes: { doseG: 16 }, expectedFit: 'overflows' },
    { changes: { ratio: 18 }, expectedFit: 'overflows' },
    { changes: { doseG: 9 }, expectedFit: 'underfills' },
  ])('returns $expectedFit for $changes', ({ changes, expectedFit }) => {
    expect(getBrewerFit(recipe, { ...getDefaultParameters(recipe), ...changes })).toBe(expectedFit);
  });
});
