import { getRecipe, RECIPES } from '../../src/content/recipes';
import { listScheduledSteps } from '../../src/domain/schedule';
import { LANGUAGES } from '../../src/domain/settings';
import { createStepDescriber } from '../../src/i18n/stepText';
import { createLocalization, normalizeSpaces } from '../fixtures/localization';

function describeSteps(recipe, { t, formatters } = createLocalization()) {
  return listScheduledSteps(recipe).map(createStepDescriber(recipe, t, formatters).describeStep);
}

function findStepTexts(localization, pattern: RegExp) {
  const texts = RECIPES.flatMap(recipe => describeSteps(recipe, localization)).flatMap(
    Object.values,
  );
  return texts.filter(text => pattern.test(text));
}

describe.each(LANGUAGES)('every step in %s', language => {
  const metric = createLocalization(language);
  const imperial = createLocalization(language, 'oz', 'F');

  it('has no key or placeholder', () => {
    const keyPattern = /timer\.|common\.|[{}]|undefined|NaN/;

    expect([...findStepTexts(metric, keyPattern), ...findStepTexts(imperial, keyPattern)]).toEqual(
      [],
    );
  });

  it('has no grams or Celsius in imperial units', () => {
    expect(findStepTexts(imperial, /\d\s(g\b|°C)/)).toEqual([]);
  });

  it('has no ounces or Fahrenheit in metric units', () => {
    expect(findStepTexts(metric, /\d\s(oz|°F)/)).toEqual([]);
  });

  it('gives 50 g as 1.8 oz', () => {
    expect(describeSteps(getRecipe('cone-hoffmann-one-cup'), imperial)[0].title).toMatch(
      /1[.,]8\soz/,
    );
  });
});

it('says to stop only in a wait that follows a pour', () => {
  const steps = describeSteps(getRecipe('cone-hoffmann-one-cup'));

  expect([steps[2].title, steps[4].title]).toEqual(['Wait', 'Stop and wait']);
});

it('says to steep in a wait with the valve closed', () => {
  expect(describeSteps(getRecipe('switch-hoffmann-immersion'))[1].title).toBe('Let it steep');
});

it('names the cool water for a temperature change', () => {
  const { hint } = describeSteps(getRecipe('switch-kasuya-hybrid'))[3];

  expect(normalizeSpaces(hint)).toBe('Add 64 g of cool water to reach 70 °C');
});

it('says to lift the dripper in a recipe that ends early', () => {
  expect(describeSteps(getRecipe('folding-kurasu-early-cut')).at(-1).title).toBe(
    'Lift the dripper',
  );
});
