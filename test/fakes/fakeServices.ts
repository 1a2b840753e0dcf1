import type { AppServices } from '../../src/services/types';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeLiveActivity } from './fakeLiveActivity';
import { createFakeStepAlerts } from './fakeStepAlerts';
import { createFakeStorage } from './fakeStorage';

export type FakeServices = ReturnType<typeof createFakeServices>;

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

/** The phone of a test. It outlives a relaunch of the app, as storage and alerts do. */
export function createFakeServices(storedValues: Record<string, string> = {}) {
  return {
    storage: createFakeStorage(storedValues),
    stepAlerts: createFakeStepAlerts(),
    liveActivity: createFakeLiveActivity(),
    stepFeedback: {
      triggerHaptic: createAsyncMock(),
      playChime: createAsyncMock(),
      speakText: createAsyncMock(),
      announceText: createAsyncMock(),
    },
    wakeLock: { acquireLock: createAsyncMock(), releaseLock: createAsyncMock() },
    appLifecycle: createFakeAppLifecycle(),
    deviceInfo: {
      getAppVersion: jest.fn(() => '1.0.0'),
      getDeviceModel: jest.fn(() => 'Test Phone'),
      getLocale: jest.fn(() => ({
        languageTags: ['en-US'],
        regionCode: 'US',
        uses24HourClock: false,
      })),
    },
    systemAppearance: { applyTheme: jest.fn() },
    connectivity: { isConnected: createAsyncMock(true) },
    shareSheet: { shareText: createAsyncMock() },
    mailLink: { openMailUrl: createAsyncMock() },
    backupFile: { shareFile: createAsyncMock('shared'), pickFile: createAsyncMock(null) },
    splashScreen: { hideSplash: createAsyncMock() },
    analyticsSink: { sendEvents: createAsyncMock() },
    DatePicker: FakeDatePicker,
  } satisfies AppServices;
}
