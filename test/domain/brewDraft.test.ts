/** @jest-environment ./test/timeZoneEnvironment.js */
import { getRecipe } from '../../src/content/recipes';
import { createTimedDraft } from '../../src/domain/brewDraft';
import { finishBrew, stopBrew } from '../../src/domain/brewTransitions';
import { scaleRecipe } from '../../src/domain/scaling';
import { createRunningBrew, TEST_RECIPE } from '../fixtures/brews';
import { DST_DATES, TIME_ZONES } from '../fixtures/timeZones';

describe('createTimedDraft', () => {
  it('carries the parameters of the brew', () => {
    const parameters = { doseG: 18, ratio: 15, tempC: 91, grindSetting: '20 clicks' };
    const recipe = scaleRecipe(TEST_RECIPE, parameters);
    const brew = finishBrew(createRunningBrew({ parameters }), recipe, 180_000);

    expect(createTimedDraft(brew, recipe, '')).toMatchObject({
      doseG: 18,
      waterG: 270,
      tempC: 91,
      grindSetting: '20 clicks',
    });
  });

  it('carries the ice of the recipe', () => {
    const recipe = getRecipe('carafe-counter-culture-iced');
    const brew = finishBrew(createRunningBrew({ recipeId: recipe.id }), recipe, 210_000);

    expect(createTimedDraft(brew, recipe, '').iceG).toBe(165);
  });

  it('excludes paused and skipped time', () => {
    const runningBrew = createRunningBrew({ pausedTotalMs: 20_000, skippedTotalMs: 25_000 });
    const brew = finishBrew(runningBrew, TEST_RECIPE, 175_000);

    expect(createTimedDraft(brew, TEST_RECIPE, '').totalSec).toBe(155);
  });

  it('leaves the water empty where the last pour was under 50 g', () => {
    const runningBrew = createRunningBrew();
    const recipe = scaleRecipe(TEST_RECIPE, { ...runningBrew.parameters, doseG: 12 });

    expect(createTimedDraft(stopBrew(runningBrew, recipe, 20_000), recipe, '').waterG).toBeNull();
  });

  it('leaves the time empty after a stop in the first second', () => {
    const brew = stopBrew(createRunningBrew(), TEST_RECIPE, 500);

    expect(createTimedDraft(brew, TEST_RECIPE, '').totalSec).toBeNull();
  });
});

describe.each(TIME_ZONES)('a brew across midnight in %s', timeZone => {
  it.each(DST_DATES)('keeps its start date of %s', date => {
    setTimeZone(timeZone);
    const startedAt = Date.parse(`${date}T23:58`);
    const brew = finishBrew(createRunningBrew({ startedAt }), TEST_RECIPE, startedAt + 180_000);

    expect(createTimedDraft(brew, TEST_RECIPE, '').date).toBe(date);
  });
});
