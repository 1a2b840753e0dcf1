import type { BrewerId } from '../../domain/recipe';

/** Properties are ids, enums and numbers, never text that the user typed. */
export type AnalyticsEvent = { name: 'brewStarted'; properties: { brewerId: BrewerId } };

export interface AnalyticsSink {
  sendEvents(events: AnalyticsEvent[]): Promise<void>;
}
