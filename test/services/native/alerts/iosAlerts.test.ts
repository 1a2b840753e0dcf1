import { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';

import { iosAlerts } from '../../../../src/services/native/alerts/iosAlerts';
import { createStepAlerts } from '../../../../src/services/native/alerts/stepAlerts';
import { createTimeline, getBrewTimeMs } from '../createTimeline';
import { listTriggerTimesMs, notificationCenter, resetNotifee } from './fakeNotifee';

jest.mock('@notifee/react-native', () => jest.requireActual('./fakeNotifee').loadNotifee('ios'));

const stepAlerts = createStepAlerts(iosAlerts);

beforeEach(() => {
  resetNotifee();
  jest.useFakeTimers({ now: getBrewTimeMs(-5) });
});

describe('step alerts on iOS', () => {
  it('schedules an alert at each step start and at the end', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());

    expect(listTriggerTimesMs()).toEqual([0, 45, 70, 90, 110, 180].map(getBrewTimeMs));
  });

  it('announces a step as a time-sensitive alert with its chime', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());

    expect(notificationCenter.pending[1]).toMatchObject({
      title: 'Pour to 100 g',
      body: '25 s',
      ios: { sound: 'chime_pour.wav', interruptionLevel: 'timeSensitive', threadId: 'brew-1' },
    });
  });

  it('announces the end with the done chime', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());

    expect(notificationCenter.pending[5]).toMatchObject({
      title: 'Done',
      ios: { sound: 'chime_done.wav' },
    });
  });

  it('rounds a trigger up to a whole second', async () => {
    await stepAlerts.scheduleAlerts(createTimeline({}, [[0.001, 30.999]]));

    expect(listTriggerTimesMs()).toEqual([1, 31].map(getBrewTimeMs));
  });

  it('attaches no sound when step sounds are off', async () => {
    await stepAlerts.scheduleAlerts(createTimeline({ isSoundEnabled: false }));

    expect(notificationCenter.pending.map(({ ios }) => ios.sound)).toEqual(
      Array(6).fill(undefined),
    );
  });

  it('leaves feedback in the foreground to the app', async () => {
    const schedule = await stepAlerts.scheduleAlerts(createTimeline());

    const { foregroundPresentationOptions } = notificationCenter.pending[0].ios;
    expect(Object.values(foregroundPresentationOptions)).not.toContain(true);
    expect(schedule.foregroundAudibleTimesMs).toEqual([]);
  });

  it('opens the settings of the app when notifications are denied', async () => {
    notificationCenter.settings.authorizationStatus = AuthorizationStatus.DENIED;

    await stepAlerts.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
