import {
  type ActiveBrew,
  getOriginMs,
  isBrewInProgress,
  isCountingIn,
  START_DELAY_MS,
} from './activeBrew';
import { getBrewProgress } from './brewProgress';
import type { Recipe } from './recipe';

/** A brew that the app next sees this long after its scheduled end counts as stopped. */
export const EXPIRY_DELAY_MS = 30 * 60_000;

type BrewSetup = Pick<ActiveBrew, 'id' | 'recipeId' | 'parameters'>;

function getScheduledEndMs(brew: ActiveBrew, recipe: Recipe): number {
  return getOriginMs(brew) + recipe.totalSec * 1000;
}

function endBrew(
  brew: ActiveBrew,
  recipe: Recipe,
  nowMs: number,
  state: 'finished' | 'stopped',
): ActiveBrew {
  if (!isBrewInProgress(brew)) {
    return brew;
  }
  const endedAt = Math.min(brew.pausedAt ?? nowMs, getScheduledEndMs(brew, recipe));
  return { ...brew, state, pausedAt: null, endedAt };
}

export function startBrew(setup: BrewSetup, nowMs: number): ActiveBrew {
  return {
    ...setup,
    state: 'running',
    startedAt: nowMs + START_DELAY_MS,
    pausedAt: null,
    endedAt: null,
    pausedTotalMs: 0,
    skippedTotalMs: 0,
  };
}

export function pauseBrew(brew: ActiveBrew, nowMs: number): ActiveBrew {
  return brew.state === 'running' ? { ...brew, state: 'paused', pausedAt: nowMs } : brew;
}

export function resumeBrew(brew: ActiveBrew, nowMs: number): ActiveBrew {
  if (brew.pausedAt === null) {
    return brew;
  }
  // A clock set backwards gives a negative pause, which keeps the remaining time correct.
  const pauseMs = nowMs - brew.pausedAt;
  const runningBrew: ActiveBrew = { ...brew, state: 'running', pausedAt: null };
  return isCountingIn(brew, brew.pausedAt)
    ? { ...runningBrew, startedAt: brew.startedAt + pauseMs }
    : { ...runningBrew, pausedTotalMs: brew.pausedTotalMs + pauseMs };
}

export function finishBrew(brew: ActiveBrew, recipe: Recipe, nowMs: number): ActiveBrew {
  return endBrew(brew, recipe, nowMs, 'finished');
}

export function stopBrew(brew: ActiveBrew, recipe: Recipe, nowMs: number): ActiveBrew {
  return endBrew(brew, recipe, nowMs, 'stopped');
}

/** Moves to the start of the next step, or finishes the last one. A paused brew stays paused. */
export function skipStep(brew: ActiveBrew, recipe: Recipe, nowMs: number): ActiveBrew {
  if (!isBrewInProgress(brew)) {
    return brew;
  }
  const { step, nextStep, stepRemainingMs } = getBrewProgress(brew, recipe, nowMs);
  if (step === null) {
    return { ...brew, startedAt: brew.pausedAt ?? nowMs, pausedTotalMs: 0, skippedTotalMs: 0 };
  }
  if (nextStep === null) {
    return finishBrew(brew, recipe, nowMs);
  }
  return { ...brew, skippedTotalMs: brew.skippedTotalMs + stepRemainingMs };
}

/** Ends a brew whose time has run out, also if that happened while the app was not running. */
export function settleBrew(brew: ActiveBrew, recipe: Recipe, nowMs: number): ActiveBrew {
  const overdueMs = nowMs - getScheduledEndMs(brew, recipe);
  if (overdueMs > EXPIRY_DELAY_MS) {
    return stopBrew(brew, recipe, nowMs);
  }
  return brew.state === 'running' && overdueMs >= 0 ? finishBrew(brew, recipe, nowMs) : brew;
}
