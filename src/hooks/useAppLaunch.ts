import { useEffect, useState } from 'react';

import type { AppServices } from '../services/types';
import { type RunningApp, startApp } from '../store/startApp';

type LaunchState =
  { status: 'loading' | 'failed' } | { status: 'ready'; store: RunningApp['store'] };

/** Starts the store for the lifetime of the calling component. */
export function useAppLaunch(services: AppServices) {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    const pendingApp = startApp(services).catch(() => null);
    void pendingApp.then(app => {
      if (isCurrent) {
        setLaunch(app === null ? { status: 'failed' } : { status: 'ready', store: app.store });
      }
    });
    return () => {
      isCurrent = false;
      void pendingApp.then(app => app?.stopApp());
    };
  }, [services, attemptCount]);

  return { launch, retryLaunch: () => setAttemptCount(attemptCount + 1) };
}
