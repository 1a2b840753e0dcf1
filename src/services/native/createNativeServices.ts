import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { AppServices } from '../types';
import { androidAlerts } from './alerts/androidAlerts';
import { iosAlerts } from './alerts/iosAlerts';
import { createStepAlerts } from './alerts/stepAlerts';
import { appLifecycle } from './appLifecycle';
import { createBackupFile } from './backupFile';
import { createConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { deviceInfo } from './deviceInfo';
import { createLiveActivity } from './liveActivity';
import { mailLink } from './mailLink';
import { shareSheet } from './shareSheet';
import { NativeLiveActivity } from './specs/NativeLiveActivity';
import { splashScreen } from './splashScreen';
import { stepFeedback } from './stepFeedback';
import { systemAppearance } from './systemAppearance';
import { wakeLock } from './wakeLock';

/** Android also runs this without a UI to deliver an alert event, so it must not alter the brew. */
export function createNativeServices(): AppServices {
  return {
    storage: AsyncStorage,
    stepAlerts: createStepAlerts(Platform.OS === 'ios' ? iosAlerts : androidAlerts),
    liveActivity: NativeLiveActivity ? createLiveActivity(NativeLiveActivity) : null,
    stepFeedback,
    wakeLock,
    appLifecycle,
    deviceInfo,
    systemAppearance,
    connectivity: createConnectivity(),
    shareSheet,
    mailLink,
    backupFile: createBackupFile(),
    splashScreen,
    analyticsSink: null,
    DatePicker,
  };
}
