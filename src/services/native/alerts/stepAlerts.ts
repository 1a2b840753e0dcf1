import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';

import type { BrewTimeline } from '../../../domain/brewTimeline';
import type { AlertPermissionStatus, AlertSchedule, StepAlerts } from '../../types';
import type { AlertPlatform, PlannedAlert } from './alertPlatform';
import { addPressListener } from './pressEvents';

function toPermissionStatus(settings: NotificationSettings): AlertPermissionStatus {
  if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (settings.authorizationStatus === AuthorizationStatus.DENIED) {
    return 'denied';
  }
  const isExactAlarmDenied = settings.android.alarm === AndroidNotificationSetting.DISABLED;
  return isExactAlarmDenied ? 'exactAlarmDenied' : 'granted';
}

async function getPermissionStatus(): Promise<AlertPermissionStatus> {
  return toPermissionStatus(await notifee.getNotificationSettings());
}

async function requestPermission(): Promise<AlertPermissionStatus> {
  return toPermissionStatus(
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false }),
  );
}

/**
 * On Android, notifee resolves a create or a cancel before it writes its database. A cancel of all
 * triggers could therefore delete the next schedule, and its list of triggers can miss new ones.
 * So each trigger keeps the random id that notifee assigns, and is recorded and canceled by that id.
 */
export function createStepAlerts(platform: AlertPlatform): StepAlerts {
  const createdTriggerIds = new Set<string>();

  async function createTrigger(alert: PlannedAlert): Promise<PlannedAlert> {
    const triggerId = await notifee.createTriggerNotification(alert.notification, alert.trigger);
    createdTriggerIds.add(triggerId);
    return alert;
  }

  async function cancelAllAlerts(): Promise<void> {
    const storedTriggerIds = await notifee.getTriggerNotificationIds();
    const triggerIds = new Set([...storedTriggerIds, ...createdTriggerIds]);
    createdTriggerIds.clear();
    await notifee.cancelTriggerNotifications([...triggerIds]);
    await notifee.cancelDisplayedNotifications();
  }

  async function scheduleAlerts(timeline: BrewTimeline): Promise<AlertSchedule> {
    await cancelAllAlerts();
    const permissionStatus = await getPermissionStatus();
    if (permissionStatus !== 'granted') {
      return { permissionStatus, foregroundAudibleTimesMs: [] };
    }
    const { currentNotification, alerts } = await platform.planAlerts(timeline);
    // notifee rejects a trigger whose time has just passed. The other alerts are still needed.
    const results = await Promise.allSettled(alerts.map(createTrigger));
    if (currentNotification !== null) {
      await notifee.displayNotification(currentNotification);
    }
    const foregroundAudibleTimesMs = results
      .filter(result => result.status === 'fulfilled')
      .filter(result => result.value.isAudibleInForeground)
      .map(result => result.value.atMs);
    return { permissionStatus, foregroundAudibleTimesMs };
  }

  async function openPermissionSettings(): Promise<void> {
    if ((await getPermissionStatus()) === 'exactAlarmDenied') {
      await notifee.openAlarmPermissionSettings();
    } else {
      await platform.openNotificationSettings();
    }
  }

  return {
    scheduleAlerts,
    cancelAllAlerts,
    getPermissionStatus,
    requestPermission,
    openPermissionSettings,
    addPressListener,
  };
}
