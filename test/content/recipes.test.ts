import { listBrewerRecipes, RECIPES } from '../../src/content/recipes';
import { BREWER_IDS, isPourStep } from '../../src/domain/recipe';
import { getBrewerFit, getDefaultParameters, scaleRecipe } from '../../src/domain/scaling';
import { listScheduledSteps } from '../../src/domain/schedule';

const DOSES_G = Array.from({ length: 351 }, (_, index) => (50 + index) / 10);

it('has 24 recipes with distinct ids', () => {
  expect(new Set(RECIPES.map(recipe => recipe.id)).size).toBe(24);
});

it.each(BREWER_IDS)('has a classic and a modern recipe for %s', brewerId => {
  expect(new Set(listBrewerRecipes(brewerId).map(recipe => recipe.style))).toEqual(
    new Set(['classic', 'modern']),
  );
});

it.each(listBrewerRecipes('switch'))('ends $id with the valve open', recipe => {
  expect(listScheduledSteps(recipe).at(-1).valve).toBe('open');
});

describe.each(RECIPES)('$id', recipe => {
  const scaledRecipes = DOSES_G.map(doseG =>
    scaleRecipe(recipe, { ...getDefaultParameters(recipe), doseG }),
  );

  it('has step durations that sum to the total time', () => {
    expect(listScheduledSteps(recipe).at(-1).endMs).toBe(recipe.totalSec * 1000);
  });

  it('adds water in every pour at every dose from 5 to 40 g', () => {
    const pours = scaledRecipes.flatMap(listScheduledSteps).filter(isPourStep);

    expect(pours.filter(pour => pour.targetG <= pour.startG)).toEqual([]);
  });

  it('ends at the water weight at every dose from 5 to 40 g', () => {
    expect(scaledRecipes.map(scaled => listScheduledSteps(scaled).at(-1).targetG)).toEqual(
      scaledRecipes.map(scaled => scaled.waterG),
    );
  });

  it('fits its brewer at the default dose', () => {
    expect(getBrewerFit(recipe, getDefaultParameters(recipe))).toBe('fits');
  });
});
