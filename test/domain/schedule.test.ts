import { getRecipe } from '../../src/content/recipes';
import { getBrewerLevels } from '../../src/domain/brewerLevels';
import { getKettleCooling, listScheduledSteps } from '../../src/domain/schedule';
import { TEST_RECIPE } from '../fixtures/brews';

const hybridRecipe = getRecipe('switch-kasuya-hybrid');

describe('listScheduledSteps', () => {
  it('carries the valve position from step to step', () => {
    const steps = listScheduledSteps(getRecipe('switch-chronicler-half-and-half'));

    expect(steps.map(step => step.valve)).toEqual([
      'open',
      'open',
      'closed',
      'closed',
      'closed',
      'open',
      'open',
    ]);
  });

  it('carries the target through steps that add no water', () => {
    expect(listScheduledSteps(hybridRecipe).map(step => step.targetG)).toEqual([
      60, 60, 120, 120, 120, 280, 280, 280, 280,
    ]);
  });
});

describe('getKettleCooling', () => {
  it('cools the remaining 160 g from 90 °C to 70 °C with 64 g at 20 °C', () => {
    expect(getKettleCooling(hybridRecipe)).toEqual({ coolWaterG: 64, tempC: 70 });
  });

  it('is null when the kettle starts at the second temperature', () => {
    expect(getKettleCooling({ ...hybridRecipe, tempC: 70 })).toBeNull();
  });

  it('is null for a recipe with one temperature', () => {
    expect(getKettleCooling(TEST_RECIPE)).toBeNull();
  });
});

describe('getBrewerLevels', () => {
  const { serverLevels } = getBrewerLevels(getRecipe('switch-hoffmann-immersion'));

  it('keeps the server empty while the valve is closed', () => {
    expect(serverLevels.slice(0, 5)).toEqual([0, 0, 0, 0, 0]);
  });

  it('fills the server by the end of the drawdown', () => {
    expect(serverLevels.at(-1)).toBe(1);
  });
});
