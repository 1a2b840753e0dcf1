import type { StepTone } from './recipe';

export type Chime = 'pour' | 'stop' | 'done';

export interface TimelineStep {
  startsAtMs: number;
  endsAtMs: number;
  /** The instruction, such as "Pour to 100 g". */
  title: string;
  /** The duration and the next step, such as "15 s · Next: Wait 10 s". */
  body: string;
  /** The weight on the scale at the end of the step, such as "100 g". */
  targetText: string;
  /** The target without its unit, such as "100". Null for a step that adds no water. */
  barLabel: string | null;
  tone: StepTone;
  chime: Chime;
}

export interface TimelineLabels {
  countIn: string;
  countInBody: string;
  paused: string;
  done: string;
  doneBody: string;
  /** Follows the total countdown, as in "2:09 left". */
  remaining: string;
  channelNames: Record<Chime | 'silent', string>;
}

/**
 * A whole brew as epoch times and translated text, so that the system can present every step
 * while the app is suspended. It lists past steps too and does not depend on the current time.
 */
export interface BrewTimeline {
  brewId: string;
  recipeName: string;
  countInStartsAtMs: number;
  startsAtMs: number;
  endsAtMs: number;
  /** While this is set, the timeline is read at this time instead of the current time. */
  pausedAtMs: number | null;
  isSoundEnabled: boolean;
  steps: TimelineStep[];
  labels: TimelineLabels;
}

export interface TimelineAlert {
  atMs: number;
  /** The end of the announced step. Null for the alert at the end of the brew. */
  endsAtMs: number | null;
  title: string;
  body: string;
  chime: Chime;
}

/** One alert per step start after `nowMs` and one for the end. A paused timeline has none. */
export function listUpcomingAlerts(timeline: BrewTimeline, nowMs: number): TimelineAlert[] {
  if (timeline.pausedAtMs !== null) {
    return [];
  }
  const stepAlerts = timeline.steps.map(({ startsAtMs, endsAtMs, title, body, chime }) => ({
    atMs: startsAtMs,
    endsAtMs,
    title,
    body,
    chime,
  }));
  const doneAlert: TimelineAlert = {
    atMs: timeline.endsAtMs,
    endsAtMs: null,
    title: timeline.labels.done,
    body: timeline.labels.doneBody,
    chime: 'done',
  };
  return [...stepAlerts, doneAlert].filter(alert => alert.atMs > nowMs);
}
