import { createAction } from '@reduxjs/toolkit';

import { ignoreFailure } from '../../services/asyncCalls';
import type { LiveActivity } from '../../services/types';
import type { EffectContext, StopEffect } from '../types';
import { watchForegroundReturn, watchValue } from '../watchState';
import { createTimelineQueue } from './timelineQueue';
import { selectBrewTimeline } from './timerSelectors';
import { setAlertSchedule } from './timerSlice';

/** Sends the unchanged timeline again, which makes the system redraw the Live Activity. */
export const refreshActivity = createAction('timer/refreshActivity');

function startAlertSync(context: EffectContext): StopEffect {
  const { dispatch, getState } = context;
  const { stepAlerts } = context.services;
  const queue = createTimelineQueue({
    async showTimeline(timeline) {
      dispatch(setAlertSchedule(await stepAlerts.scheduleAlerts(timeline)));
    },
    removeTimeline: () => stepAlerts.cancelAllAlerts(),
  });

  async function syncIfPermissionChanged(): Promise<void> {
    const permissionStatus = await stepAlerts.getPermissionStatus();
    const timeline = selectBrewTimeline(getState());
    if (timeline !== null && permissionStatus !== getState().timer.alertSchedule.permissionStatus) {
      queue.pushTimeline(timeline);
    }
  }

  watchValue(context, selectBrewTimeline, queue.pushTimeline);
  watchForegroundReturn(context, () => void ignoreFailure(syncIfPermissionChanged));
  return queue.stopQueue;
}

function startActivitySync(context: EffectContext, liveActivity: LiveActivity): StopEffect {
  const queue = createTimelineQueue({
    showTimeline: timeline => liveActivity.syncActivity(timeline),
    removeTimeline: () => liveActivity.endActivity(),
  });
  const pushCurrentTimeline = () => queue.pushTimeline(selectBrewTimeline(context.getState()));

  watchValue(context, selectBrewTimeline, queue.pushTimeline);
  watchForegroundReturn(context, pushCurrentTimeline);
  context.startListening({ actionCreator: refreshActivity, effect: pushCurrentTimeline });
  return queue.stopQueue;
}

/** Keeps the step alerts and the Live Activity equal to the timeline, whichever screen is open. */
export function startLockScreenSync(context: EffectContext): StopEffect {
  const { liveActivity } = context.services;
  const stopAlertSync = startAlertSync(context);
  const stopActivitySync = liveActivity && startActivitySync(context, liveActivity);
  return () => {
    stopAlertSync();
    stopActivitySync?.();
  };
}
