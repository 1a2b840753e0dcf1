import * as v from 'valibot';

import { parseJson } from '../../domain/schemas';
import { ignoreFailure, withTimeout } from '../asyncCalls';
import { FORMAT_VERSION, STORAGE_KEY_PREFIX } from '../storageFormat';
import { createTaskQueue } from '../taskQueue';
import type { AppServices } from '../types';
import { type AnalyticsEvent, analyticsEventSchema } from './analyticsEvents';

export const ANALYTICS_QUEUE_KEY = `${STORAGE_KEY_PREFIX}analyticsQueue`;
export const NETWORK_TIMEOUT_MS = 10_000;
const MAX_QUEUE_LENGTH = 200;

const storedQueueSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  events: v.array(analyticsEventSchema),
});

/** Every method returns at once and never throws. */
interface Analytics {
  trackEvent(event: AnalyticsEvent): void;
  /** Queues the events that an earlier launch left in storage. */
  loadQueue(): void;
  clearQueue(): void;
}

export function createAnalytics({ storage, connectivity, analyticsSink }: AppServices): Analytics {
  const enqueueDrain = createTaskQueue();
  let queuedEvents: AnalyticsEvent[] = [];
  let wasCleared = false;

  function storeQueue(): void {
    const events = queuedEvents;
    void ignoreFailure(() =>
      events.length === 0
        ? storage.removeItem(ANALYTICS_QUEUE_KEY)
        : storage.setItem(ANALYTICS_QUEUE_KEY, JSON.stringify({ version: FORMAT_VERSION, events })),
    ).then(() => {
      // This write may have overwritten a newer one, such as the removal by `clearQueue`.
      if (events !== queuedEvents) {
        storeQueue();
      }
    });
  }

  function setQueue(events: AnalyticsEvent[]): void {
    queuedEvents = events.slice(-MAX_QUEUE_LENGTH);
    storeQueue();
  }

  /** Events get one attempt: they are dropped when the phone is offline or the sink fails. */
  async function drainQueue(): Promise<void> {
    if (analyticsSink === null || queuedEvents.length === 0) {
      return;
    }
    const isConnected = await withTimeout(connectivity.isConnected(), NETWORK_TIMEOUT_MS).catch(
      () => false,
    );
    const events = queuedEvents;
    if (isConnected && events.length > 0) {
      await ignoreFailure(() => withTimeout(analyticsSink.sendEvents(events), NETWORK_TIMEOUT_MS));
    }
    setQueue(queuedEvents.filter(event => !events.includes(event)));
  }

  function scheduleDrain(): void {
    void ignoreFailure(() => enqueueDrain(drainQueue));
  }

  return {
    trackEvent(event) {
      setQueue([...queuedEvents, event]);
      scheduleDrain();
    },

    loadQueue() {
      void ignoreFailure(async () => {
        const text = await storage.getItem(ANALYTICS_QUEUE_KEY);
        if (text !== null && !wasCleared) {
          const storedEvents = parseJson(storedQueueSchema, text)?.events ?? [];
          setQueue([...storedEvents, ...queuedEvents]);
          scheduleDrain();
        }
      });
    },

    clearQueue() {
      wasCleared = true;
      setQueue([]);
    },
  };
}
