import { useEffect, useState } from 'react';

import { getDrainingSec } from '../domain/drawdown';
import type { CurrentBrew } from '../store/timer/timerSelectors';

/** Shorter than a second, so that the displayed time never skips one. */
const POLL_INTERVAL_MS = 250;

/** The running total time while the final drawdown may still be draining, otherwise null. */
export function useDrainingSec({ brew, recipe }: CurrentBrew): number | null {
  const [drainingSec, setDrainingSec] = useState(() => getDrainingSec(brew, recipe, Date.now()));
  const isDraining = drainingSec !== null;

  useEffect(() => {
    if (!isDraining) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setDrainingSec(getDrainingSec(brew, recipe, Date.now())),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [brew, isDraining, recipe]);

  return drainingSec;
}
