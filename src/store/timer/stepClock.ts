import { getOriginMs } from '../../domain/activeBrew';
import { getBrewProgress } from '../../domain/brewProgress';
import type { EffectContext, StopEffect } from '../types';
import { watchValue } from '../watchState';
import { settleActiveBrew } from './brewThunks';
import { refreshActivity } from './lockScreenSync';
import { getCurrentCue, playCue } from './stepCues';
import { selectCurrentBrew } from './timerSelectors';

/** A cue that is later than this was missed and is not played. */
const MAX_CUE_DELAY_MS = 1500;

/** Runs one timeout to the next step boundary in the foreground. It plays cues and ends the brew. */
export function startStepClock(context: EffectContext): StopEffect {
  const { dispatch, getState } = context;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let foregroundSinceMs = 0;
  let playedCueId: string | null = null;

  function playDueCue(): void {
    const nowMs = Date.now();
    const cue = getCurrentCue(getState(), nowMs);
    if (cue === null || cue.id === playedCueId || !getState().device.isForeground) {
      return;
    }
    if (cue.atMs >= foregroundSinceMs && nowMs - cue.atMs <= MAX_CUE_DELAY_MS) {
      playedCueId = cue.id;
      playCue(cue, context);
    }
  }

  function scheduleNextBoundary(): void {
    clearTimeout(timeoutId);
    const currentBrew = selectCurrentBrew(getState());
    if (currentBrew?.brew.state !== 'running' || !getState().device.isForeground) {
      return;
    }
    const nowMs = Date.now();
    const { step } = getBrewProgress(currentBrew.brew, currentBrew.recipe, nowMs);
    const boundaryMs = getOriginMs(currentBrew.brew) + (step?.endMs ?? 0);
    timeoutId = setTimeout(handleBoundary, boundaryMs - nowMs);
  }

  function handleBoundary(): void {
    dispatch(settleActiveBrew());
    dispatch(refreshActivity());
    playDueCue();
    scheduleNextBoundary();
  }

  watchValue(
    context,
    state => state.device.isForeground,
    () => {
      foregroundSinceMs = Date.now();
      scheduleNextBoundary();
    },
  );
  watchValue(context, selectCurrentBrew, () => {
    playDueCue();
    scheduleNextBoundary();
  });
  return () => clearTimeout(timeoutId);
}
