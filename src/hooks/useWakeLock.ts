import { useEffect } from 'react';

import { ignoreFailure } from '../services/asyncCalls';
import { useServices } from '../services/ServicesContext';

/** Keeps the screen on while the calling component is mounted. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  useEffect(() => {
    void ignoreFailure(() => wakeLock.acquireLock());
    return () => void ignoreFailure(() => wakeLock.releaseLock());
  }, [wakeLock]);
}
