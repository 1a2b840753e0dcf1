import { isBrewInProgress } from '../../domain/activeBrew';
import type { EffectContext, StopEffect } from '../types';
import { watchForegroundReturn } from '../watchState';
import { settleActiveBrew } from './brewThunks';
import { setTimerRequested } from './timerSlice';

/**
 * Returns the user to the brew in progress at launch, on a return to the foreground, and on a tap
 * on an alert or on the Live Activity.
 */
export function startBrewRecovery(context: EffectContext): StopEffect {
  const { dispatch, getState, services } = context;

  function recoverBrew(): void {
    const { brew } = getState().timer;
    if (brew === null || !isBrewInProgress(brew)) {
      return;
    }
    dispatch(settleActiveBrew());
    const hasExpired = getState().timer.brew?.state === 'stopped';
    dispatch(setTimerRequested(!hasExpired));
  }

  recoverBrew();
  watchForegroundReturn(context, recoverBrew);
  return services.stepAlerts.addPressListener(recoverBrew);
}
