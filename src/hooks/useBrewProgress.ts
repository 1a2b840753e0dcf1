import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { type ActiveBrew, getElapsedMs } from '../domain/activeBrew';
import { type BrewProgress, getProgressAtElapsed } from '../domain/brewProgress';
import type { CurrentBrew } from '../store/timer/timerSelectors';
import { useAppSelector } from './storeHooks';

function floorToSecond(milliseconds: number): number {
  return Math.floor(milliseconds / 1000) * 1000;
}

/** Calls `onSecond` at each whole second of `brew`. Each delay is read from the clock, so none drifts. */
function subscribeToSeconds(brew: ActiveBrew, onSecond: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleNextSecond(): void {
    const elapsedMs = getElapsedMs(brew, Date.now());
    const delayMs = floorToSecond(elapsedMs) + 1000 - elapsedMs;
    timeoutId = setTimeout(() => {
      scheduleNextSecond();
      onSecond();
    }, delayMs);
  }

  scheduleNextSecond();
  return () => clearTimeout(timeoutId);
}

/** The progress at the last whole second. It re-renders once a second while it can be seen. */
export function useBrewProgress({ brew, recipe }: CurrentBrew): BrewProgress {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(state => state.device.isForeground);
  const isAdvancing = brew.state === 'running' && isFocused && isForeground;
  const subscribe = useCallback(
    (onSecond: () => void) => (isAdvancing ? subscribeToSeconds(brew, onSecond) : () => {}),
    [brew, isAdvancing],
  );
  const elapsedMs = useSyncExternalStore(subscribe, () =>
    floorToSecond(getElapsedMs(brew, Date.now())),
  );
  return getProgressAtElapsed(recipe, elapsedMs);
}
