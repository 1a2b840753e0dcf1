import { type ActiveBrew, getBrewedSec, getElapsedMs, START_DELAY_MS } from './activeBrew';
import { clampToRange } from './limits';
import type { Recipe } from './recipe';
import { listScheduledSteps, type ScheduledStep } from './schedule';

export interface BrewProgress {
  /** From `-START_DELAY_MS` to the recipe's total time. */
  elapsedMs: number;
  /** Null during the count-in. The last step stays current once the time has run out. */
  step: ScheduledStep | null;
  nextStep: ScheduledStep | null;
  stepRemainingMs: number;
  /** The weight on the scale if the user pours at a steady rate. */
  paceG: number;
}

export function getProgressAtElapsed(recipe: Recipe, unclampedElapsedMs: number): BrewProgress {
  const totalMs = recipe.totalSec * 1000;
  const elapsedMs = clampToRange(unclampedElapsedMs, { min: -START_DELAY_MS, max: totalMs });
  const steps = listScheduledSteps(recipe);
  const step = steps.filter(({ startMs }) => startMs <= elapsedMs).at(-1) ?? null;
  const nextStep = steps.find(({ startMs }) => startMs > elapsedMs) ?? null;
  if (step === null) {
    return { elapsedMs, step, nextStep, stepRemainingMs: -elapsedMs, paceG: 0 };
  }
  const stepFraction = (elapsedMs - step.startMs) / (step.endMs - step.startMs);
  const paceG = Math.round(step.startG + (step.targetG - step.startG) * stepFraction);
  return { elapsedMs, step, nextStep, stepRemainingMs: step.endMs - elapsedMs, paceG };
}

/** `recipe` is the scaled recipe of `brew`. */
export function getBrewProgress(brew: ActiveBrew, recipe: Recipe, nowMs: number): BrewProgress {
  return getProgressAtElapsed(recipe, getElapsedMs(brew, nowMs));
}

interface BrewResult {
  brewedSec: number;
  /** The target of the last pour that began. */
  pouredG: number;
}

/** What a finished or stopped brew amounted to. `recipe` is its scaled recipe. */
export function getBrewResult(brew: ActiveBrew, recipe: Recipe): BrewResult {
  const endedAtMs = brew.endedAt ?? brew.startedAt;
  return {
    brewedSec: getBrewedSec(brew, endedAtMs),
    pouredG: getBrewProgress(brew, recipe, endedAtMs).step?.targetG ?? 0,
  };
}

/** The elapsed times between which the current step, or the count-in, runs. */
export function getStepRange({ step }: BrewProgress): { startMs: number; endMs: number } {
  return { startMs: step?.startMs ?? -START_DELAY_MS, endMs: step?.endMs ?? 0 };
}
