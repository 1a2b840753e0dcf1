import type { AlertPermissionStatus, StepAlerts } from '../../src/services/types';

/** The preview shows no alerts. It only reports `permissionStatus`. */
export function createStepAlerts(permissionStatus: AlertPermissionStatus): StepAlerts {
  return {
    scheduleAlerts: async () => ({ permissionStatus, foregroundAudibleTimesMs: [] }),
    cancelAllAlerts: async () => {},
    getPermissionStatus: async () => permissionStatus,
    requestPermission: async () => permissionStatus,
    openPermissionSettings: async () => location.assign(location.pathname),
    addPressListener: () => () => {},
  };
}
