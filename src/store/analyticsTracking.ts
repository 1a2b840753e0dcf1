import type { UnknownAction } from '@reduxjs/toolkit';

import { type ActiveBrew, isBrewInProgress } from '../domain/activeBrew';
import type { AnalyticsEvent } from '../services/analytics/analyticsEvents';
import { createAnalytics } from '../services/analytics/analyticsQueue';
import { selectEntry } from './journal/journalSelectors';
import { setEntry, setTaskResult } from './journal/journalSlice';
import type { JournalTaskResult } from './journal/journalTask';
import { setBrew } from './timer/timerSlice';
import type { EffectContext, RootState } from './types';
import { watchValue } from './watchState';

function getBrewEvent(brew: ActiveBrew, previousBrew: ActiveBrew | null): AnalyticsEvent | null {
  const { recipeId, state } = brew;
  if (brew.id !== previousBrew?.id) {
    return { name: 'brewStarted', properties: { recipeId } };
  }
  if (isBrewInProgress(previousBrew) && (state === 'finished' || state === 'stopped')) {
    return { name: 'brewEnded', properties: { recipeId, outcome: state } };
  }
  return null;
}

function getTaskEvent(result: JournalTaskResult | null): AnalyticsEvent | null {
  switch (result?.kind) {
    case 'backupShared':
      return { name: 'backupShared', properties: { entryCount: result.entryCount } };
    case 'restored':
      return { name: 'backupRestored', properties: result.counts };
    default:
      return null;
  }
}

function getEvent(action: UnknownAction, previousState: RootState): AnalyticsEvent | null {
  if (setBrew.match(action)) {
    return getBrewEvent(action.payload, previousState.timer.brew);
  }
  if (setEntry.match(action) && selectEntry(previousState, action.payload.id) === null) {
    const { brewerId, source } = action.payload;
    return { name: 'entryAdded', properties: { brewerId, source } };
  }
  return setTaskResult.match(action) ? getTaskEvent(action.payload) : null;
}

/** Derives analytics events from actions while the `analyticsEnabled` setting is on. */
export function startAnalyticsTracking(context: EffectContext): void {
  const analytics = createAnalytics(context.services);
  watchValue(
    context,
    state => state.settings.analyticsEnabled,
    isEnabled => (isEnabled ? analytics.loadQueue() : analytics.clearQueue()),
  );
  context.startListening({
    predicate: (_action, state) => state.settings.analyticsEnabled,
    effect: (action, { getOriginalState }) => {
      const event = getEvent(action, getOriginalState());
      if (event !== null) {
        analytics.trackEvent(event);
      }
    },
  });
}
