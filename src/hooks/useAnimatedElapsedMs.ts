import { useLayoutEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getBrewProgress } from '../domain/brewProgress';
import type { CurrentBrew } from '../store/timer/timerSelectors';
import { useAppSelector } from './storeHooks';

/**
 * The elapsed time, advancing on the UI thread. It is set from the clock again at each
 * `stepIndex`, each transition and each return to the foreground.
 */
export function useAnimatedElapsedMs(
  { brew, recipe }: CurrentBrew,
  stepIndex: number | undefined,
): SharedValue<number> {
  const isForeground = useAppSelector(state => state.device.isForeground);
  const animatedElapsedMs = useSharedValue(
    () => getBrewProgress(brew, recipe, Date.now()).elapsedMs,
  );

  useLayoutEffect(() => {
    const { elapsedMs } = getBrewProgress(brew, recipe, Date.now());
    animatedElapsedMs.set(elapsedMs);
    if (brew.state === 'running' && isForeground) {
      const totalMs = recipe.totalSec * 1000;
      // Progress is information, so it also advances with Reduce Motion on.
      const timing = {
        duration: totalMs - elapsedMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      };
      animatedElapsedMs.set(withTiming(totalMs, timing));
    }
  }, [animatedElapsedMs, brew, recipe, isForeground, stepIndex]);

  return animatedElapsedMs;
}
