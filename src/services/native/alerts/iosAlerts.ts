import { TriggerType } from '@notifee/react-native';
import { Linking } from 'react-native';

import {
  type BrewTimeline,
  listUpcomingAlerts,
  type TimelineAlert,
} from '../../../domain/brewTimeline';
import { getChimeFileName } from '../chimeFiles';
import type { AlertPlatform, PlannedAlert } from './alertPlatform';

// In the foreground the app gives its own feedback. Each option defaults to true.
const NO_PRESENTATION = { alert: false, badge: false, banner: false, list: false, sound: false };

/** notifee truncates a trigger to whole seconds, which would make it early or put it in the past. */
function roundUpToSecond(timeMs: number): number {
  return Math.ceil(timeMs / 1000) * 1000;
}

function planAlert(timeline: BrewTimeline, alert: TimelineAlert): PlannedAlert {
  return {
    atMs: alert.atMs,
    notification: {
      title: alert.title,
      body: alert.body,
      ios: {
        threadId: timeline.brewId,
        interruptionLevel: 'timeSensitive',
        foregroundPresentationOptions: NO_PRESENTATION,
        ...(timeline.isSoundEnabled && { sound: getChimeFileName(alert.chime) }),
      },
    },
    trigger: { type: TriggerType.TIMESTAMP, timestamp: roundUpToSecond(alert.atMs) },
    isAudibleInForeground: false,
  };
}

export const iosAlerts: AlertPlatform = {
  planAlerts: async timeline => ({
    // The Live Activity shows the current step.
    currentNotification: null,
    alerts: listUpcomingAlerts(timeline, Date.now()).map(alert => planAlert(timeline, alert)),
  }),
  openNotificationSettings: () => Linking.openSettings(),
};
