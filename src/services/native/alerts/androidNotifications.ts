import {
  AndroidCategory,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';

import type { BrewTimeline, TimelineAlert, TimelineStep } from '../../../domain/brewTimeline';
import nativeResources from '../nativeResources.json';
import { getChannelId } from './androidChannels';

const DONE_TIMEOUT_MS = 10 * 60_000;

type Phase = Pick<TimelineStep, 'title' | 'body' | 'endsAtMs'>;

function buildNotification(
  timeline: BrewTimeline,
  { title, body }: Pick<Phase, 'title' | 'body'>,
  options: NotificationAndroid,
): Notification {
  return {
    title,
    body,
    subtitle: timeline.recipeName,
    android: {
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: nativeResources.statusIcon,
      pressAction: { id: 'default' },
      ...options,
    },
  };
}

/** The notification removes itself at `endsAtMs`, where its countdown would turn negative. */
function buildCountdownOptions(displayAtMs: number, endsAtMs: number): NotificationAndroid {
  return {
    ongoing: true,
    autoCancel: false,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: endsAtMs,
    timeoutAfter: endsAtMs - displayAtMs,
  };
}

function findPhase({ labels, startsAtMs, steps }: BrewTimeline, timeMs: number): Phase | undefined {
  const countIn = { title: labels.countIn, body: labels.countInBody, endsAtMs: startsAtMs };
  return [countIn, ...steps].find(phase => phase.endsAtMs > timeMs);
}

/** The count-in, the current step or the pause. Null when the brew has ended. */
export function buildCurrentNotification(
  timeline: BrewTimeline,
  nowMs: number,
): Notification | null {
  const phase = findPhase(timeline, timeline.pausedAtMs ?? nowMs);
  if (phase === undefined) {
    return null;
  }
  const channelId = getChannelId('silent');
  if (timeline.pausedAtMs !== null) {
    const text = { title: timeline.labels.paused, body: phase.title };
    return buildNotification(timeline, text, { channelId, autoCancel: false });
  }
  return buildNotification(timeline, phase, {
    channelId,
    ...buildCountdownOptions(nowMs, phase.endsAtMs),
  });
}

export function buildAlertNotification(
  timeline: BrewTimeline,
  alert: TimelineAlert,
  channelId: string,
  displayAtMs: number,
): Notification {
  const lifetimeOptions =
    alert.endsAtMs === null
      ? { timeoutAfter: DONE_TIMEOUT_MS }
      : buildCountdownOptions(displayAtMs, alert.endsAtMs);
  return buildNotification(timeline, alert, { channelId, ...lifetimeOptions });
}
