import { isBrewInProgress } from '../../domain/activeBrew';
import type { EffectContext, StopEffect } from '../types';
import { watchForegroundReturn } from '../watchState';
import { settleActiveBrew } from './brewThunks';
import { setTimerRequested } from './timerSlice';

/**
 * Ends a brew whose time ran out while the app was not running. A launch, or a tap on an alert or
 * on the Live Activity, also returns the user to a brew in progress.
 */
export function startBrewRecovery(context: EffectContext): StopEffect {
  const { dispatch, getState, services } = context;

  function recoverBrew(): void {
    dispatch(settleActiveBrew());
    const { brew } = getState().timer;
    if (brew !== null && isBrewInProgress(brew)) {
      dispatch(setTimerRequested(true));
    }
  }

  recoverBrew();
  watchForegroundReturn(context, () => dispatch(settleActiveBrew()));
  return services.stepAlerts.addPressListener(recoverBrew);
}
