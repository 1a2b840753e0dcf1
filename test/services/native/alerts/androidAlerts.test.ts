import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import { getSystemHapticStatus } from 'react-native-haptic-feedback';

import { androidAlerts } from '../../../../src/services/native/alerts/androidAlerts';
import { createStepAlerts } from '../../../../src/services/native/alerts/stepAlerts';
import { createTimeline, getBrewTimeMs } from '../createTimeline';
import { listTriggerTimesMs, nativeNotifee, notificationCenter, resetNotifee } from './fakeNotifee';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('./fakeNotifee').loadNotifee('android'),
);
jest.mock('react-native-haptic-feedback', () => ({
  getSystemHapticStatus: jest.fn(async () => ({ ringerMode: 'normal' })),
}));

const stepAlerts = createStepAlerts(androidAlerts);

function scheduleAlertsAt(elapsedSec: number, timeline = createTimeline()) {
  jest.useFakeTimers({ now: getBrewTimeMs(elapsedSec) });
  return stepAlerts.scheduleAlerts(timeline);
}

function getChannelSound({ android }) {
  return notificationCenter.channels.find(({ id }) => id === android.channelId).sound ?? null;
}

beforeEach(resetNotifee);

describe('upcoming steps', () => {
  it('sets an alarm clock at each step start and at the end', async () => {
    await scheduleAlertsAt(-5);

    expect(listTriggerTimesMs()).toEqual([0, 45, 70, 90, 110, 180].map(getBrewTimeMs));
    expect(notificationCenter.pending[0].trigger.alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
  });

  it('shows a step on the lock screen with a countdown until it ends', async () => {
    await scheduleAlertsAt(20);

    expect(notificationCenter.pending[0]).toMatchObject({
      title: 'Pour to 100 g',
      subtitle: 'Five pours',
      android: {
        visibility: AndroidVisibility.PUBLIC,
        smallIcon: 'ic_stat_brew',
        ongoing: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: getBrewTimeMs(70),
        timeoutAfter: 25_000,
        pressAction: { id: 'default', launchActivity: 'default' },
      },
    });
  });

  it('shows a dismissible "Done" for ten minutes', async () => {
    await scheduleAlertsAt(120);

    expect(notificationCenter.pending).toMatchObject([
      { title: 'Done', android: { ongoing: false, showChronometer: false, timeoutAfter: 600_000 } },
    ]);
  });

  it('shortens the lifetime of a step whose alarm Android postpones', async () => {
    await scheduleAlertsAt(43);

    expect(notificationCenter.pending[0]).toMatchObject({
      trigger: { timestamp: getBrewTimeMs(48) },
      android: { timeoutAfter: 22_000 },
    });
  });

  it('omits a step that ends before the earliest possible alarm', async () => {
    await scheduleAlertsAt(
      9,
      createTimeline({}, [
        [0, 10],
        [10, 14],
        [14, 60],
      ]),
    );

    expect(notificationCenter.pending.map(({ title }) => title)).toEqual(['Pour to 150 g', 'Done']);
  });
});

describe('the current notification', () => {
  it('counts down to the first pour during the count-in', async () => {
    await scheduleAlertsAt(-4);

    expect(notificationCenter.displayed).toMatchObject([
      { title: 'Get ready', android: { timestamp: getBrewTimeMs(0), timeoutAfter: 4000 } },
    ]);
  });

  it('shows a resumed step without a chime', async () => {
    await scheduleAlertsAt(50);

    expect(notificationCenter.displayed).toMatchObject([{ title: 'Pour to 100 g' }]);
    expect(notificationCenter.displayed.map(getChannelSound)).toEqual([null]);
  });

  it('replaces the step with a paused notification, however long the pause lasts', async () => {
    await scheduleAlertsAt(50);

    await scheduleAlertsAt(900, createTimeline({ pausedAtMs: getBrewTimeMs(50) }));

    expect(notificationCenter.displayed).toMatchObject([
      { title: 'Paused', body: 'Pour to 100 g', android: { showChronometer: false } },
    ]);
  });

  it('shows nothing for a brew that has ended', async () => {
    await scheduleAlertsAt(180);

    expect(notificationCenter).toMatchObject({ displayed: [], pending: [] });
  });

  it('is removed together with the pending alerts', async () => {
    await scheduleAlertsAt(50);

    await stepAlerts.cancelAllAlerts();

    expect(notificationCenter).toMatchObject({ displayed: [], pending: [] });
  });
});

describe('sound', () => {
  it('plays each chime through its channel', async () => {
    const schedule = await scheduleAlertsAt(100);

    expect(notificationCenter.pending.map(getChannelSound)).toEqual(['chime_pour', 'chime_done']);
    expect(schedule.foregroundAudibleTimesMs).toEqual([110, 180].map(getBrewTimeMs));
  });

  it('is silent when step sounds are off', async () => {
    const schedule = await scheduleAlertsAt(100, createTimeline({ isSoundEnabled: false }));

    expect(notificationCenter.pending.map(getChannelSound)).toEqual([null, null]);
    expect(schedule.foregroundAudibleTimesMs).toEqual([]);
  });

  it('chimes for the first pour although scheduling took part of the count-in', async () => {
    await scheduleAlertsAt(-4.8);

    expect(getChannelSound(notificationCenter.pending[0])).toBe('chime_pour');
  });

  it('leaves the chime to the app for an alarm that is over a second late', async () => {
    const schedule = await scheduleAlertsAt(108);

    expect(notificationCenter.pending.map(getChannelSound)).toEqual([null, 'chime_done']);
    expect(schedule.foregroundAudibleTimesMs).toEqual([getBrewTimeMs(180)]);
  });

  it('leaves the chimes to the app when the ringer is set to vibrate', async () => {
    jest
      .mocked(getSystemHapticStatus)
      .mockResolvedValueOnce({ ringerMode: 'vibrate', vibrationEnabled: true });

    expect((await scheduleAlertsAt(100)).foregroundAudibleTimesMs).toEqual([]);
  });

  it('leaves the chime to the app for a channel that the user blocked', async () => {
    nativeNotifee.getChannels.mockResolvedValueOnce([
      { id: 'brew-pour-v1', importance: AndroidImportance.NONE },
      { id: 'brew-done-v1', importance: AndroidImportance.DEFAULT },
    ]);

    expect((await scheduleAlertsAt(100)).foregroundAudibleTimesMs).toEqual([getBrewTimeMs(180)]);
  });
});

describe('permission', () => {
  it('schedules nothing without the exact-alarm permission', async () => {
    notificationCenter.settings.android.alarm = AndroidNotificationSetting.DISABLED;

    expect((await scheduleAlertsAt(20)).permissionStatus).toBe('exactAlarmDenied');
    expect(notificationCenter).toMatchObject({ displayed: [], pending: [] });
  });

  it('opens the alarm settings when exact alarms are denied', async () => {
    notificationCenter.settings.android.alarm = AndroidNotificationSetting.DISABLED;

    await stepAlerts.openPermissionSettings();

    expect(nativeNotifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the notification settings when notifications are denied', async () => {
    notificationCenter.settings.authorizationStatus = AuthorizationStatus.DENIED;

    await stepAlerts.openPermissionSettings();

    expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});
