import type { Notification, TimestampTrigger } from '@notifee/react-native';

import type { BrewTimeline } from '../../../domain/brewTimeline';

export interface PlannedAlert {
  /** The step boundary that the alert announces. `trigger` can be later. */
  atMs: number;
  notification: Notification;
  trigger: TimestampTrigger;
  isAudibleInForeground: boolean;
}

export interface AlertPlan {
  /** Displayed at once. */
  currentNotification: Notification | null;
  alerts: PlannedAlert[];
}

/** The part of the step alerts that differs between iOS and Android. */
export interface AlertPlatform {
  planAlerts(timeline: BrewTimeline): Promise<AlertPlan>;
  openNotificationSettings(): Promise<void>;
}
