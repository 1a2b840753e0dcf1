import * as v from 'valibot';

import { brewParametersSchema } from './scaling';

/** The count-in between the tap on Start and the first step. */
export const START_DELAY_MS = 5000;

const millisecondsSchema = v.pipe(v.number(), v.safeInteger());

export const activeBrewSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  recipeId: v.string(),
  parameters: brewParametersSchema,
  state: v.picklist(['running', 'paused', 'finished', 'stopped']),
  startedAt: millisecondsSchema,
  pausedAt: v.nullable(millisecondsSchema),
  endedAt: v.nullable(millisecondsSchema),
  pausedTotalMs: millisecondsSchema,
  skippedTotalMs: millisecondsSchema,
});

export type ActiveBrew = v.InferOutput<typeof activeBrewSchema>;

export function isBrewInProgress(brew: ActiveBrew): boolean {
  return brew.state === 'running' || brew.state === 'paused';
}

/** The epoch time that corresponds to 0:00 in the recipe. Pauses delay it and skips advance it. */
export function getOriginMs(brew: ActiveBrew): number {
  return brew.startedAt + brew.pausedTotalMs - brew.skippedTotalMs;
}

/** The position in the recipe. It is negative during the count-in and is not clamped. */
export function getElapsedMs(brew: ActiveBrew, nowMs: number): number {
  return (brew.pausedAt ?? brew.endedAt ?? nowMs) - getOriginMs(brew);
}

/** The time really brewed: no count-in, no pauses and no skipped time. */
export function getBrewedSec(brew: ActiveBrew, nowMs: number): number {
  return Math.max(0, Math.floor((getElapsedMs(brew, nowMs) - brew.skippedTotalMs) / 1000));
}

/** False for a brew that is before its count-in because the clock was set back. */
export function isCountingIn(brew: ActiveBrew, nowMs: number): boolean {
  const elapsedMs = getElapsedMs(brew, nowMs);
  return elapsedMs >= -START_DELAY_MS && elapsedMs < 0;
}
