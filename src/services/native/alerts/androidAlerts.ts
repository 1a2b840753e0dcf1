import notifee, { AlarmType, TriggerType } from '@notifee/react-native';

import {
  type BrewTimeline,
  listUpcomingAlerts,
  type TimelineAlert,
} from '../../../domain/brewTimeline';
import type { AlertPlan, AlertPlatform, PlannedAlert } from './alertPlatform';
import { createChannels, getChannelId, listUnmutedChannelIds } from './androidChannels';
import { buildAlertNotification, buildCurrentNotification } from './androidNotifications';

/** AlarmManager postpones an alarm that is due sooner than this. */
const MIN_ALARM_DELAY_MS = 5000;

/** A later alert is silent, and the app chimes on time instead. */
const MAX_CHIME_DELAY_MS = 1000;

function planAlert(
  timeline: BrewTimeline,
  alert: TimelineAlert,
  earliestAlarmAtMs: number,
  unmutedChannelIds: string[],
): PlannedAlert {
  const displayAtMs = Math.max(alert.atMs, earliestAlarmAtMs);
  const hasChime = timeline.isSoundEnabled && displayAtMs - alert.atMs <= MAX_CHIME_DELAY_MS;
  const channelId = getChannelId(hasChime ? alert.chime : 'silent');
  return {
    atMs: alert.atMs,
    notification: buildAlertNotification(timeline, alert, channelId, displayAtMs),
    trigger: {
      type: TriggerType.TIMESTAMP,
      timestamp: displayAtMs,
      // The only alarm type that Doze neither defers nor rate-limits.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
    isAudibleInForeground: hasChime && unmutedChannelIds.includes(channelId),
  };
}

async function planAlerts(timeline: BrewTimeline): Promise<AlertPlan> {
  await createChannels(timeline.labels.channelNames);
  const unmutedChannelIds = await listUnmutedChannelIds();
  const nowMs = Date.now();
  const earliestAlarmAtMs = nowMs + MIN_ALARM_DELAY_MS;
  return {
    currentNotification: buildCurrentNotification(timeline, nowMs),
    alerts: listUpcomingAlerts(timeline, nowMs)
      .filter(alert => alert.endsAtMs === null || alert.endsAtMs > earliestAlarmAtMs)
      .map(alert => planAlert(timeline, alert, earliestAlarmAtMs, unmutedChannelIds)),
  };
}

export const androidAlerts: AlertPlatform = {
  planAlerts,
  openNotificationSettings: () => notifee.openNotificationSettings(),
};
