import { getRecipe, RECIPES } from '../../src/content/recipes';
import { getRepeatParameters } from '../../src/domain/repeatBrew';
import { getDefaultParameters, scaleRecipe } from '../../src/domain/scaling';
import { createEntry } from '../fixtures/entries';

const recipe = getRecipe('cone-hoffmann-one-cup');

describe('getRepeatParameters', () => {
  it("keeps the recipe's own ratio for water that was only rounded", () => {
    expect(getRepeatParameters(createEntry({ doseG: 17, waterG: 283 }), recipe).ratio).toBeNull();
  });

  it("takes the entry's changed ratio", () => {
    expect(getRepeatParameters(createEntry({ waterG: 225 }), recipe).ratio).toBe(15);
  });

  it("takes the recipe's own ratio after a brew that was stopped early", () => {
    expect(
      getRepeatParameters(createEntry({ waterG: 200, isStoppedEarly: true }), recipe).ratio,
    ).toBeNull();
  });

  it("takes the recipe's own ratio in place of one out of range", () => {
    expect(getRepeatParameters(createEntry({ waterG: 100 }), recipe).ratio).toBeNull();
  });

  it("takes the recipe's temperature for an entry without one", () => {
    expect(getRepeatParameters(createEntry({ tempC: null }), recipe).tempC).toBe(100);
  });

  it('drops the grind setting after advice to change the grind', () => {
    expect(getRepeatParameters(createEntry({ tags: ['sour'] }), recipe).grindSetting).toBe('');
  });

  it('keeps the grind setting after advice to change the ratio', () => {
    expect(getRepeatParameters(createEntry({ tags: ['weak'] }), recipe).grindSetting).toBe(
      '22 clicks',
    );
  });

  it.each(RECIPES)('reproduces the logged water of $id at any ratio', bundledRecipe => {
    for (const ratio of [null, 12, 15.5, 20]) {
      const {
        doseG,
        waterG,
        iceG = null,
      } = scaleRecipe(bundledRecipe, {
        ...getDefaultParameters(bundledRecipe),
        doseG: 17.3,
        ratio,
      });

      const parameters = getRepeatParameters(createEntry({ doseG, waterG, iceG }), bundledRecipe);

      expect(scaleRecipe(bundledRecipe, parameters).waterG).toBe(waterG);
    }
  });
});
