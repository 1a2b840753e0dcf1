import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RecipeId } from '../content/recipes';
import { isCountingIn } from '../domain/activeBrew';
import type { BrewParameters } from '../domain/scaling';
import { startNewBrew, stopActiveBrew } from '../store/timer/brewThunks';
import { type CurrentBrew, selectCurrentBrew } from '../store/timer/timerSelectors';
import { useAppDispatch, useAppSelector } from './storeHooks';

interface BrewRequest {
  recipeId: RecipeId;
  parameters: BrewParameters;
}

/** A requested brew that waits for the user's decision about the current one. */
export interface BrewConflict {
  currentBrew: CurrentBrew;
  logCurrentBrew(): void;
  replaceCurrentBrew(): void;
  cancelRequest(): void;
}

export function useStartBrew() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const currentBrew = useAppSelector(selectCurrentBrew);
  const [pendingRequest, setPendingRequest] = useState<BrewRequest | null>(null);

  function startBrew({ recipeId, parameters }: BrewRequest): void {
    void dispatch(startNewBrew(recipeId, parameters));
    navigation.navigate('BrewTimer');
  }

  function requestBrew(request: BrewRequest): void {
    // The second tap of a double tap arrives after Brew Timer has taken the focus.
    if (!navigation.isFocused()) {
      return;
    }
    if (currentBrew === null || isCountingIn(currentBrew.brew, Date.now())) {
      startBrew(request);
    } else {
      setPendingRequest(request);
    }
  }

  function logCurrentBrew(): void {
    dispatch(stopActiveBrew());
    navigation.navigate('LogBrew', { mode: 'timer' });
  }

  const conflict: BrewConflict | null = currentBrew &&
    pendingRequest && {
      currentBrew,
      logCurrentBrew,
      replaceCurrentBrew: () => startBrew(pendingRequest),
      cancelRequest: () => setPendingRequest(null),
    };
  return { requestBrew, conflict };
}
