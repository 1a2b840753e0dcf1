import { useCallback, useEffect } from 'react';

import { DoneView } from '../components/timer/DoneView';
import { RunningTimer } from '../components/timer/RunningTimer';
import { Screen } from '../components/ui/Screen';
import { useAppSelector } from '../hooks/storeHooks';
import { useWakeLock } from '../hooks/useWakeLock';
import type { StackScreenProps } from '../navigation/routes';
import { selectCurrentBrew } from '../store/timer/timerSelectors';

const DONE_VIEW_DURATION_MS = 2000;

export function BrewTimerScreen({ navigation }: StackScreenProps<'BrewTimer'>) {
  const currentBrew = useAppSelector(selectCurrentBrew);
  const brewState = currentBrew?.brew.state ?? 'discarded';
  const openLogBrew = useCallback(
    () => navigation.replace('LogBrew', { mode: 'timer' }),
    [navigation],
  );
  useWakeLock();

  useEffect(() => {
    if (brewState === 'finished') {
      const timeoutId = setTimeout(openLogBrew, DONE_VIEW_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
    if (brewState === 'discarded') {
      navigation.goBack();
    }
    // A brew that the user stops opens Log Brew first, so this one has expired. Home offers to log it.
    if (brewState === 'stopped' && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
    return undefined;
  }, [brewState, navigation, openLogBrew]);

  if (currentBrew === null || brewState === 'stopped') {
    return <Screen />;
  }
  if (brewState === 'finished') {
    return <DoneView currentBrew={currentBrew} />;
  }
  return <RunningTimer currentBrew={currentBrew} onLog={openLogBrew} />;
}
