import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Linking } from 'react-native';

import { iosAlerts } from '../../../../src/services/native/alerts/iosAlerts';
import { registerPressHandlers } from '../../../../src/services/native/alerts/pressEvents';
import { createStepAlerts } from '../../../../src/services/native/alerts/stepAlerts';
import { createTimeline, getBrewTimeMs } from '../createTimeline';
import {
  emitNotifeeEvent,
  listTriggerTimesMs,
  nativeNotifee,
  notificationCenter,
  resetNotifee,
} from './fakeNotifee';

jest.mock('@notifee/react-native', () => jest.requireActual('./fakeNotifee').loadNotifee('ios'));

const stepAlerts = createStepAlerts(iosAlerts);

beforeEach(() => {
  resetNotifee();
  jest.useFakeTimers({ now: getBrewTimeMs(80) });
});

describe('scheduling', () => {
  it('replaces the alerts of the previous timeline', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());

    await stepAlerts.scheduleAlerts(createTimeline({}, [[100, 170]]));

    expect(listTriggerTimesMs()).toEqual([100, 170].map(getBrewTimeMs));
  });

  it('never reuses the id of a canceled alert', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());
    await stepAlerts.scheduleAlerts(createTimeline());

    const ids = nativeNotifee.createTriggerNotification.mock.calls.map(([{ id }]) => id);
    expect(new Set(ids).size).toBe(6);
  });

  it('leaves no alert pending while paused', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());

    await stepAlerts.scheduleAlerts(createTimeline({ pausedAtMs: getBrewTimeMs(80) }));

    expect(notificationCenter.pending).toEqual([]);
  });

  it('keeps the later alerts when one cannot be scheduled', async () => {
    nativeNotifee.createTriggerNotification.mockImplementationOnce(() => {
      throw new Error('The timestamp has passed');
    });

    await stepAlerts.scheduleAlerts(createTimeline());

    expect(listTriggerTimesMs()).toEqual([110, 180].map(getBrewTimeMs));
  });
});

describe('canceling', () => {
  it('cancels the alerts of an earlier launch', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());

    await createStepAlerts(iosAlerts).cancelAllAlerts();

    expect(notificationCenter.pending).toEqual([]);
  });

  it('cancels alerts that notifee does not list yet', async () => {
    await stepAlerts.scheduleAlerts(createTimeline());
    nativeNotifee.getTriggerNotificationIds.mockResolvedValueOnce([]);

    await stepAlerts.cancelAllAlerts();

    expect(notificationCenter.pending).toEqual([]);
  });
});

describe('permission', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reports %s as %s', async (statusName, expected) => {
    notificationCenter.settings.authorizationStatus = AuthorizationStatus[statusName];

    expect(await stepAlerts.getPermissionStatus()).toBe(expected);
  });

  it('schedules nothing when notifications are denied', async () => {
    notificationCenter.settings.authorizationStatus = AuthorizationStatus.DENIED;

    const schedule = await stepAlerts.scheduleAlerts(createTimeline());

    expect(schedule.permissionStatus).toBe('denied');
    expect(notificationCenter.pending).toEqual([]);
  });

  it('asks for alerts and sounds but not for a badge', async () => {
    await stepAlerts.requestPermission();

    expect(nativeNotifee.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, badge: false }),
    );
  });
});

describe('presses', () => {
  const listener = jest.fn();
  let handleUrl;
  let removeListener;

  beforeAll(() => {
    registerPressHandlers();
    [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  });

  beforeEach(() => {
    removeListener = stepAlerts.addPressListener(listener);
  });

  afterEach(() => removeListener());

  it.each(['foreground', 'background'] as const)(
    'reports a tap on an alert in the %s',
    appState => {
      emitNotifeeEvent(EventType.PRESS, appState);

      expect(listener).toHaveBeenCalledTimes(1);
    },
  );

  it('reports a tap on the Live Activity', () => {
    handleUrl({ url: 'stillpour://brew' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores other URLs', () => {
    handleUrl({ url: 'stillpour://journal' });

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores the delivery of an alert', () => {
    emitNotifeeEvent(EventType.DELIVERED, 'foreground');

    expect(listener).not.toHaveBeenCalled();
  });

  it('does not call a removed listener', () => {
    removeListener();

    emitNotifeeEvent(EventType.PRESS, 'foreground');

    expect(listener).not.toHaveBeenCalled();
  });
});
