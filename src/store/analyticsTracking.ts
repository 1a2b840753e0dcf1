import type { UnknownAction } from '@reduxjs/toolkit';

import type { ActiveBrew } from '../domain/activeBrew';
import type { AnalyticsEvent } from '../services/analytics/analyticsEvents';
import { createAnalytics } from '../services/analytics/analyticsQueue';
import { selectEntry } from './journal/journalSelectors';
import { setEntry, setTaskResult } from './journal/journalSlice';
import type { JournalTaskResult } from './journal/journalTask';
import type { EffectContext, RootState } from './types';
import { watchValue } from './watchState';

/** A stop can be undone, so it counts once the stopped brew is logged, discarded or replaced. */
function listBrewEvents(
  brew: ActiveBrew | null,
  previousBrew: ActiveBrew | null,
): AnalyticsEvent[] {
  const events: AnalyticsEvent[] = [];
  const isSameBrew = brew?.id === previousBrew?.id;
  if (previousBrew?.state === 'stopped' && !isSameBrew) {
    const { recipeId } = previousBrew;
    events.push({ name: 'brewEnded', properties: { recipeId, outcome: 'stopped' } });
  }
  if (brew !== null && !isSameBrew) {
    events.push({ name: 'brewStarted', properties: { recipeId: brew.recipeId } });
  }
  if (brew?.state === 'finished' && previousBrew?.state !== 'finished') {
    const { recipeId } = brew;
    events.push({ name: 'brewEnded', properties: { recipeId, outcome: 'finished' } });
  }
  return events;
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

function getJournalEvent(action: UnknownAction, previousState: RootState): AnalyticsEvent | null {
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
    effect: (action, { getState, getOriginalState }) => {
      const previousState = getOriginalState();
      listBrewEvents(getState().timer.brew, previousState.timer.brew).forEach(analytics.trackEvent);
      const event = getJournalEvent(action, previousState);
      if (event !== null) {
        analytics.trackEvent(event);
      }
    },
  });
}
