import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const AUTHORIZED = 1;
const ALARM_ENABLED = 1;

function createState() {
  return {
    settings: { authorizationStatus: AUTHORIZED, android: { alarm: ALARM_ENABLED } },
    pending: [],
    displayed: [],
    channels: [],
  };
}

/** What the operating system holds. */
export const notificationCenter = createState();

export const nativeNotifee = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  openAlarmPermissionSettings: jest.fn(),
  openNotificationSettings: jest.fn(),
  getNotificationSettings: async () => notificationCenter.settings,
  requestPermission: jest.fn(async () => notificationCenter.settings),
  getChannels: jest.fn(async () => notificationCenter.channels),
  createChannels: async channels => {
    notificationCenter.channels = channels;
  },
  displayNotification: async notification => {
    notificationCenter.displayed.push(notification);
  },
  cancelDisplayedNotifications: async () => {
    notificationCenter.displayed = [];
  },
  createTriggerNotification: jest.fn(async (notification, trigger) => {
    notificationCenter.pending.push({ ...notification, trigger });
  }),
  getTriggerNotificationIds: jest.fn(async () => notificationCenter.pending.map(({ id }) => id)),
  cancelTriggerNotificationsWithIds: cancelTriggers,
  cancelAllNotificationsWithIds: cancelTriggers,
};

async function cancelTriggers(ids) {
  notificationCenter.pending = notificationCenter.pending.filter(({ id }) => !ids.includes(id));
}

/** Loads notifee's real JavaScript, including its validators, over the fake native module. */
export function loadNotifee(platformName: 'ios' | 'android') {
  Platform.OS = platformName;
  NativeModules.NotifeeApiModule = nativeNotifee;
  return jest.requireActual('@notifee/react-native');
}

export function resetNotifee() {
  jest.clearAllMocks();
  Object.assign(notificationCenter, createState());
}

export function listTriggerTimesMs() {
  return notificationCenter.pending.map(({ trigger }) => trigger.timestamp);
}

export function emitNotifeeEvent(type: number, appState: 'foreground' | 'background') {
  const suffix = appState === 'background' ? '-background' : '';
  DeviceEventEmitter.emit(`app.notifee.notification-event${suffix}`, { type, detail: {} });
}
