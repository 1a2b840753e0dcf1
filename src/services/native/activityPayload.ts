import type { BrewTimeline } from '../../domain/brewTimeline';
import type { StepTone } from '../../domain/recipe';

// Each interface has a Swift struct of the same name in ios/Shared/ActivityPayload.swift.
// `npm run check:native` compares their fields.

export interface ActivityStep {
  startsAtMs: number;
  endsAtMs: number;
  title: string;
  targetText: string;
  barLabel: string | null;
  tone: StepTone;
}

export interface ActivityLabels {
  countIn: string;
  paused: string;
  done: string;
  remaining: string;
}

export interface ActivityTimeline {
  recipeName: string;
  /** Makes each update differ from the previous one, so that the system renders it. */
  sentAtMs: number;
  countInStartsAtMs: number;
  startsAtMs: number;
  endsAtMs: number;
  pausedAtMs: number | null;
  steps: ActivityStep[];
  labels: ActivityLabels;
}

export interface ActivityPayload {
  brewId: string;
  timeline: ActivityTimeline;
}

/** Keeps only what the Live Activity draws, because ActivityKit refuses more than 4 KB. */
export function buildActivityPayload(timeline: BrewTimeline, nowMs: number): ActivityPayload {
  const { countIn, paused, done, remaining } = timeline.labels;
  return {
    brewId: timeline.brewId,
    timeline: {
      recipeName: timeline.recipeName,
      sentAtMs: nowMs,
      countInStartsAtMs: timeline.countInStartsAtMs,
      startsAtMs: timeline.startsAtMs,
      endsAtMs: timeline.endsAtMs,
      pausedAtMs: timeline.pausedAtMs,
      steps: timeline.steps.map(({ startsAtMs, endsAtMs, title, targetText, barLabel, tone }) => ({
        startsAtMs,
        endsAtMs,
        title,
        targetText,
        barLabel,
        tone,
      })),
      labels: { countIn, paused, done, remaining },
    },
  };
}
