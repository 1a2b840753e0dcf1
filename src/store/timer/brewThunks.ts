import { v7 as createUuid } from 'uuid';

import type { RecipeId } from '../../content/recipes';
import type { ActiveBrew } from '../../domain/activeBrew';
import {
  pauseBrew,
  resumeBrew,
  settleBrew,
  skipStep,
  startBrew,
  stopBrew,
} from '../../domain/brewTransitions';
import type { BrewParameters } from '../../domain/scaling';
import { ignoreFailure } from '../../services/asyncCalls';
import { hasEntry } from '../../services/journal/journalRepository';
import { changeSettings } from '../settingsSlice';
import type { AppThunk } from '../types';
import { type CurrentBrew, selectCurrentBrew } from './timerSelectors';
import { discardBrew, setBrew, setPermissionStatus } from './timerSlice';

function applyTransition(transition: (currentBrew: CurrentBrew) => ActiveBrew): AppThunk {
  return (dispatch, getState) => {
    const currentBrew = selectCurrentBrew(getState());
    if (currentBrew !== null) {
      dispatch(setBrew(transition(currentBrew)));
    }
  };
}

export function pauseActiveBrew(): AppThunk {
  return applyTransition(({ brew }) => pauseBrew(brew, Date.now()));
}

export function resumeActiveBrew(): AppThunk {
  return applyTransition(({ brew }) => resumeBrew(brew, Date.now()));
}

export function skipActiveStep(): AppThunk {
  return applyTransition(({ brew, recipe }) => skipStep(brew, recipe, Date.now()));
}

export function stopActiveBrew(): AppThunk {
  return applyTransition(({ brew, recipe }) => stopBrew(brew, recipe, Date.now()));
}

export function settleActiveBrew(): AppThunk {
  return applyTransition(({ brew, recipe }) => settleBrew(brew, recipe, Date.now()));
}

/**
 * Replaces the active brew at once. The first brew starts paused and resumes when the permission
 * prompt closes, so a prompt that never answers leaves a timer that the user can resume.
 */
export function startNewBrew(
  recipeId: RecipeId,
  parameters: BrewParameters,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { stepAlerts }) => {
    const nowMs = Date.now();
    const brew = startBrew({ id: createUuid(), recipeId, parameters }, nowMs);
    if (getState().settings.hasRequestedAlertPermission) {
      dispatch(setBrew(brew));
      return;
    }
    const pausedBrew = pauseBrew(brew, nowMs);
    dispatch(setBrew(pausedBrew));
    await ignoreFailure(async () => {
      dispatch(setPermissionStatus(await stepAlerts.requestPermission()));
      dispatch(changeSettings({ hasRequestedAlertPermission: true }));
    });
    if (getState().timer.brew === pausedBrew) {
      dispatch(resumeActiveBrew());
    }
  };
}

/** Drops a snapshot that outlived the save of its entry, as after a kill between the two writes. */
export function dropLoggedBrew(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { brew } = getState().timer;
    if (brew !== null && (await hasEntry(storage, brew.id))) {
      dispatch(discardBrew());
    }
  };
}
