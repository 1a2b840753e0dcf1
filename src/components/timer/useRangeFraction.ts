import {
  clamp,
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
} from 'react-native-reanimated';

/** How far `elapsedMs` is from `startMs` to `endMs`, from 0 to 1. */
export function useRangeFraction(
  elapsedMs: SharedValue<number>,
  startMs: number,
  endMs: number,
): DerivedValue<number> {
  return useDerivedValue(() => clamp((elapsedMs.get() - startMs) / (endMs - startMs), 0, 1));
}
