import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The first axis to move this far decides between the swipe and the list's vertical scroll. */
const ACTIVATION_DISTANCE = 12;
const PAGING_DISTANCE = 64;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_DURATION_SEC = 0.15;
const SLIDE_TIMING = {
  duration: 260,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

interface MonthSwipeOptions {
  monthIndex: number;
  pageWidth: number;
  hasNextMonth: boolean;
  onPage(monthOffset: number): void;
}

/** `position` is the fractional month index in view. It follows the finger and `monthIndex`. */
export function useMonthSwipe({ monthIndex, pageWidth, hasNextMonth, onPage }: MonthSwipeOptions) {
  const position = useSharedValue(monthIndex);
  const maxOffset = hasNextMonth ? 1 : 0;

  useEffect(() => {
    // Only adjacent months are rendered, so a longer jump slides by one page.
    position.set(clamp(position.get(), monthIndex - 1, monthIndex + 1));
    position.set(withTiming(monthIndex, SLIDE_TIMING));
  }, [monthIndex, position]);

  const gesture = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(monthIndex + clamp(-translationX / pageWidth, -1, maxOffset));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = canceled ? 0 : translationX + velocityX * FLICK_DURATION_SEC;
      const monthOffset = clamp(Math.trunc(-distance / PAGING_DISTANCE), -1, maxOffset);
      position.set(withTiming(monthIndex + monthOffset, SLIDE_TIMING));
      if (monthOffset !== 0) {
        scheduleOnRN(onPage, monthOffset);
      }
    },
  });

  return { gesture, position };
}
