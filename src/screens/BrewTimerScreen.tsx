import { useCallback, useEffect } from 'react';

import { DoneView } from '../components/timer/DoneView';
import { RunningTimer } from '../components/timer/RunningTimer';
import { StopBrewSheet } from '../components/timer/StopBrewSheet';
import { Screen } from '../components/ui/Screen';
import { useAppSelector } from '../hooks/storeHooks';
import { useStopPrompt } from '../hooks/useStopPrompt';
import { useWakeLock } from '../hooks/useWakeLock';
import type { StackScreenProps } from '../navigation/routes';
import { selectCurrentBrew } from '../store/timer/timerSelectors';

export const DONE_VIEW_DURATION_MS = 2000;

export function BrewTimerScreen({ navigation }: StackScreenProps<'BrewTimer'>) {
  const currentBrew = useAppSelector(selectCurrentBrew);
  const brewState = currentBrew?.brew.state ?? 'discarded';
  const { isPromptOpen, requestStop, undoStop } = useStopPrompt();
  const hasExpired = brewState === 'stopped' && !isPromptOpen;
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
    if (hasExpired) {
      navigation.popTo('Tabs', { screen: 'Home' });
    }
    return undefined;
  }, [brewState, hasExpired, navigation, openLogBrew]);

  if (currentBrew === null || hasExpired) {
    return <Screen />;
  }
  if (brewState === 'finished') {
    return <DoneView currentBrew={currentBrew} />;
  }
  return (
    <>
      <RunningTimer currentBrew={currentBrew} onStop={() => requestStop(currentBrew.brew)} />
      {isPromptOpen && (
        <StopBrewSheet stoppedBrew={currentBrew} onLog={openLogBrew} onKeepBrewing={undoStop} />
      )}
    </>
  );
}
