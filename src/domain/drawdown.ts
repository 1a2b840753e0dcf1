import { type ActiveBrew, getBrewedSec, getElapsedMs } from './activeBrew';
import { isInRange } from './limits';
import type { Recipe } from './recipe';

/** How long after a final drawdown runs out the user can still mark its real end. */
export const DRAINING_WINDOW_MS = 3 * 60_000;

/** Null unless `brew` finished on a drawdown. Lifting the dripper at a set time is not one. */
function getDrawdownEnd(brew: ActiveBrew, recipe: Recipe) {
  const lastStep = recipe.steps.at(-1);
  const isDrawdown = lastStep?.kind === 'drawdown' && lastStep.technique !== 'removeDripper';
  if (!isDrawdown || brew.state !== 'finished' || brew.endedAt === null) {
    return null;
  }
  const hasRunOut = getElapsedMs(brew, brew.endedAt) >= recipe.totalSec * 1000;
  return { atMs: brew.endedAt, hasRunOut };
}

/** After a pause or a skip, the total time no longer says how fast the coffee drained. */
export function isUninterrupted(brew: ActiveBrew): boolean {
  return brew.pausedTotalMs === 0 && brew.skippedTotalMs === 0;
}

/** True where the user tapped Done on the final drawdown of an uninterrupted brew. */
export function hasMeasuredDrawdown(brew: ActiveBrew, recipe: Recipe): boolean {
  const end = getDrawdownEnd(brew, recipe);
  return end !== null && !end.hasRunOut && isUninterrupted(brew);
}

/**
 * The total time if the final drawdown really ends at `nowMs`. Null unless that drawdown ran out
 * within the last `DRAINING_WINDOW_MS`.
 */
export function getDrainingSec(brew: ActiveBrew, recipe: Recipe, nowMs: number): number | null {
  const end = getDrawdownEnd(brew, recipe);
  if (!end?.hasRunOut || !isInRange(nowMs - end.atMs, { min: 0, max: DRAINING_WINDOW_MS })) {
    return null;
  }
  return getBrewedSec({ ...brew, endedAt: nowMs }, nowMs);
}
