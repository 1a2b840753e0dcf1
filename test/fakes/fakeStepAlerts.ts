import {
  type BrewTimeline,
  listUpcomingAlerts,
  type TimelineAlert,
} from '../../src/domain/brewTimeline';
import type { AlertPermissionStatus } from '../../src/services/types';

export function createFakeStepAlerts() {
  const pressListeners = new Set<() => void>();
  let scheduledAlerts: TimelineAlert[] = [];

  const stepAlerts = {
    permissionStatus: 'granted' as AlertPermissionStatus,
    /** True on Android. */
    soundsInForeground: false,
    listPendingAlerts: () => scheduledAlerts.filter(alert => alert.atMs > Date.now()),
    pressAlert: () => pressListeners.forEach(listener => listener()),

    scheduleAlerts: jest.fn(async (timeline: BrewTimeline) => {
      const { permissionStatus, soundsInForeground } = stepAlerts;
      scheduledAlerts =
        permissionStatus === 'granted' ? listUpcomingAlerts(timeline, Date.now()) : [];
      const foregroundAudibleTimesMs = soundsInForeground
        ? scheduledAlerts.map(alert => alert.atMs)
        : [];
      return { permissionStatus, foregroundAudibleTimesMs };
    }),
    cancelAllAlerts: jest.fn(async () => {
      scheduledAlerts = [];
    }),
    getPermissionStatus: jest.fn(async () => stepAlerts.permissionStatus),
    requestPermission: jest.fn(async () => stepAlerts.permissionStatus),
    openPermissionSettings: jest.fn(async () => {}),
    addPressListener(listener: () => void) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
  };
  return stepAlerts;
}
