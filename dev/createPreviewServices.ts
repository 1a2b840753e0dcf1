import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { version } from '../package.json';
import type { AnalyticsEvent } from '../src/services/analytics/analyticsEvents';
import type { AlertPermissionStatus, AppServices } from '../src/services/types';
import { appLifecycle } from './standIns/appLifecycle';
import { backupFile } from './standIns/backupFile';
import { DatePicker } from './standIns/DatePicker';
import { createStepAlerts } from './standIns/stepAlerts';
import { stepFeedback } from './standIns/stepFeedback';

async function doNothing(): Promise<void> {}

export function createPreviewServices({
  alertPermission,
}: {
  alertPermission: AlertPermissionStatus;
}): AppServices {
  const sentEvents: AnalyticsEvent[] = [];
  return {
    // IndexedDB. The default web store overflows before 10,000 entries.
    storage: createAsyncStorage('stillpour'),
    stepAlerts: createStepAlerts(alertPermission),
    liveActivity: null,
    stepFeedback,
    wakeLock: { acquireLock: doNothing, releaseLock: doNothing },
    appLifecycle,
    deviceInfo: {
      getAppVersion: () => version,
      getDeviceModel: () => 'Browser preview',
      getLocale: () => ({
        languageTags: [...navigator.languages],
        regionCode: new Intl.Locale(navigator.language).maximize().region ?? 'US',
        uses24HourClock: !new Intl.DateTimeFormat(navigator.language, {
          hour: 'numeric',
        }).resolvedOptions().hour12,
      }),
    },
    systemAppearance: {
      applyTheme(theme) {
        document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
      },
    },
    connectivity: { isConnected: async () => navigator.onLine },
    shareSheet: { shareText: message => navigator.clipboard.writeText(message) },
    mailLink: { openMailUrl: async url => location.assign(url) },
    backupFile,
    splashScreen: { hideSplash: doNothing },
    analyticsSink: { sendEvents: async events => void sentEvents.push(...events) },
    DatePicker,
  };
}
