import { getBrewProgress, getBrewResult } from '../../src/domain/brewProgress';
import { stopBrew } from '../../src/domain/brewTransitions';
import { getDefaultParameters, scaleRecipe } from '../../src/domain/scaling';
import { createRunningBrew, TEST_RECIPE } from '../fixtures/brews';

const brew = createRunningBrew();

describe('getBrewProgress', () => {
  it('has no step during the count-in', () => {
    expect(getBrewProgress(brew, TEST_RECIPE, -3000)).toMatchObject({
      step: null,
      nextStep: { index: 0 },
      stepRemainingMs: 3000,
    });
  });

  it.each([
    { nowMs: 35_000, index: 0, stepRemainingMs: 10_000 },
    { nowMs: 44_999, index: 0, stepRemainingMs: 1 },
    { nowMs: 45_000, index: 1, stepRemainingMs: 25_000 },
    { nowMs: 115_000, index: 4, stepRemainingMs: 65_000 },
  ])('is in step $index at $nowMs ms', ({ nowMs, index, stepRemainingMs }) => {
    expect(getBrewProgress(brew, TEST_RECIPE, nowMs)).toMatchObject({
      step: { index },
      stepRemainingMs,
    });
  });

  it('gives the scaled target for a 30 g dose at 95 s', () => {
    const recipe = scaleRecipe(TEST_RECIPE, { ...getDefaultParameters(TEST_RECIPE), doseG: 30 });

    expect(getBrewProgress(brew, recipe, 95_000)).toMatchObject({
      step: { index: 3, targetG: 400 },
      stepRemainingMs: 15_000,
    });
  });

  it('interpolates the pace weight between the previous target and this one', () => {
    expect(getBrewProgress(brew, TEST_RECIPE, 55_000).paceG).toBe(70);
  });

  it('stays at the end of the last step after the total time', () => {
    expect(getBrewProgress(brew, TEST_RECIPE, 999_000)).toMatchObject({
      elapsedMs: 180_000,
      nextStep: null,
      stepRemainingMs: 0,
    });
  });

  it('clamps to the start of the count-in when the clock is set far back', () => {
    expect(getBrewProgress(brew, TEST_RECIPE, -999_000).stepRemainingMs).toBe(5000);
  });
});

describe('getBrewResult', () => {
  it('gives the target of the last pour that began', () => {
    expect(getBrewResult(stopBrew(brew, TEST_RECIPE, 50_000), TEST_RECIPE)).toEqual({
      brewedSec: 50,
      pouredG: 100,
    });
  });

  it('is empty for a brew stopped during the count-in', () => {
    expect(getBrewResult(stopBrew(brew, TEST_RECIPE, -2000), TEST_RECIPE)).toEqual({
      brewedSec: 0,
      pouredG: 0,
    });
  });
});
