import { useEffect, useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 450;

/**
 * Returns `onPress` without the second tap of a double tap. With `isMountedByTap`, the tap that
 * mounted the control counts as the first, for a control that appears under the user's finger.
 */
export function useDoubleTapGuard(
  onPress: () => void,
  { isMountedByTap = false } = {},
): () => void {
  const lastTapAtMsRef = useRef(-Infinity);

  useEffect(() => {
    if (isMountedByTap) {
      lastTapAtMsRef.current = Date.now();
    }
  }, [isMountedByTap]);

  return () => {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastTapAtMsRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastTapAtMsRef.current = nowMs;
      onPress();
    }
  };
}
