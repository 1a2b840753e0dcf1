import type { BrewTimeline } from '../../domain/brewTimeline';
import { withTimeout } from '../../services/asyncCalls';

export const SERVICE_TIMEOUT_MS = 3000;
const MAX_REMOVAL_ATTEMPTS = 3;

interface TimelineTarget {
  showTimeline(timeline: BrewTimeline): Promise<void>;
  removeTimeline(): Promise<void>;
}

/**
 * Passes timelines to a native service one call at a time, so that the newest one wins. Null
 * removes the timeline. A call that exceeds the timeout no longer blocks the queue; if it settles
 * later with an outdated timeline, the newest one is sent again.
 */
export function createTimelineQueue(target: TimelineTarget) {
  let newestTimeline: BrewTimeline | null = null;
  let isSyncNeeded = false;
  let isSyncing = false;
  let isStopped = false;

  async function callTarget(timeline: BrewTimeline | null): Promise<void> {
    try {
      await (timeline === null ? target.removeTimeline() : target.showTimeline(timeline));
    } finally {
      if (timeline !== newestTimeline) {
        pushTimeline(newestTimeline);
      }
    }
  }

  async function drainQueue(): Promise<void> {
    isSyncing = true;
    let failedRemovalCount = 0;
    while (isSyncNeeded && !isStopped) {
      isSyncNeeded = false;
      const timeline = newestTimeline;
      try {
        await withTimeout(callTarget(timeline), SERVICE_TIMEOUT_MS);
      } catch {
        // A brew continues without its alerts, but its alerts must not continue without the brew.
        if (timeline === null) {
          failedRemovalCount += 1;
          isSyncNeeded ||= failedRemovalCount < MAX_REMOVAL_ATTEMPTS;
        }
      }
    }
    isSyncing = false;
  }

  function pushTimeline(timeline: BrewTimeline | null): void {
    newestTimeline = timeline;
    isSyncNeeded = true;
    if (!isSyncing) {
      void drainQueue();
    }
  }

  function stopQueue(): void {
    isStopped = true;
  }

  return { pushTimeline, stopQueue };
}
