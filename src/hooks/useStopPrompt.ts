import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type ActiveBrew, isCountingIn } from '../domain/activeBrew';
import { stopActiveBrew } from '../store/timer/brewThunks';
import { discardBrew, setBrew } from '../store/timer/timerSlice';
import { useAppDispatch } from './storeHooks';

/**
 * Stop takes effect at once, so that it holds if the user never answers "Discard or log?".
 * "Keep brewing" restores the earlier brew, whose clock has run on as the coffee has.
 */
export function useStopPrompt() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [brewBeforeStop, setBrewBeforeStop] = useState<ActiveBrew | null>(null);

  function requestStop(brew: ActiveBrew): void {
    if (isCountingIn(brew, Date.now())) {
      dispatch(discardBrew());
    } else if (brewBeforeStop === null) {
      setBrewBeforeStop(brew);
      dispatch(stopActiveBrew());
    }
  }

  function undoStop(): void {
    // The prompt also closes when Log Brew takes the focus, and then the stop must hold.
    if (brewBeforeStop !== null && navigation.isFocused()) {
      dispatch(setBrew(brewBeforeStop));
      setBrewBeforeStop(null);
    }
  }

  return { isPromptOpen: brewBeforeStop !== null, requestStop, undoStop };
}
