import { createSelector } from '@reduxjs/toolkit';

import { type BundledRecipe, findRecipe } from '../../content/recipes';
import { type ActiveBrew, isBrewInProgress } from '../../domain/activeBrew';
import { scaleRecipe } from '../../domain/scaling';
import { selectFormatters, selectTranslate } from '../localeSelectors';
import type { RootState } from '../types';
import { buildBrewTimeline } from './buildBrewTimeline';

/** The active brew with its recipe, scaled to the brew's parameters. */
export interface CurrentBrew {
  brew: ActiveBrew;
  recipe: BundledRecipe;
}

export const selectCurrentBrew = createSelector(
  [(state: RootState) => state.timer.brew],
  (brew): CurrentBrew | null => {
    const recipe = brew && findRecipe(brew.recipeId);
    return brew && recipe && { brew, recipe: scaleRecipe(recipe, brew.parameters) };
  },
);

/** Null unless a brew is running or paused. */
export const selectBrewTimeline = createSelector(
  [
    selectCurrentBrew,
    selectTranslate,
    selectFormatters,
    (state: RootState) => state.settings.stepSound !== 'off',
  ],
  (currentBrew, t, formatters, isSoundEnabled) =>
    currentBrew !== null && isBrewInProgress(currentBrew.brew)
      ? buildBrewTimeline({ ...currentBrew, t, formatters, isSoundEnabled })
      : null,
);

export function selectAreAlertsBlocked(state: RootState): boolean {
  const { permissionStatus } = state.timer.alertSchedule;
  return permissionStatus === 'denied' || permissionStatus === 'exactAlarmDenied';
}
