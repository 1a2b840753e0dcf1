import * as v from 'valibot';

import { findRecipe } from '../../content/recipes';
import { brewEntrySchema } from '../../domain/brewEntry';

const recipeIdSchema = v.pipe(
  v.string(),
  v.check(recipeId => findRecipe(recipeId) !== null),
);

function createEventSchema<Name extends string, Properties extends v.ObjectEntries>(
  name: Name,
  properties: Properties,
) {
  return v.object({ name: v.literal(name), properties: v.object(properties) });
}

/** Properties are ids of bundled content, enums and numbers, never text that the user typed. */
export const analyticsEventSchema = v.variant('name', [
  createEventSchema('brewStarted', { recipeId: recipeIdSchema }),
  createEventSchema('brewEnded', {
    recipeId: recipeIdSchema,
    outcome: v.picklist(['finished', 'stopped']),
  }),
  createEventSchema('entryAdded', v.pick(brewEntrySchema, ['brewerId', 'source']).entries),
  createEventSchema('backupShared', { entryCount: v.number() }),
  createEventSchema('backupRestored', {
    addedCount: v.number(),
    updatedCount: v.number(),
    skippedCount: v.number(),
  }),
]);

export type AnalyticsEvent = v.InferOutput<typeof analyticsEventSchema>;

export interface AnalyticsSink {
  sendEvents(events: AnalyticsEvent[]): Promise<void>;
}
