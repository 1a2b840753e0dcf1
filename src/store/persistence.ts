import type { PersistConfig, PersistedState } from 'redux-persist';
import * as v from 'valibot';

import { findRecipe } from '../content/recipes';
import { activeBrewSchema } from '../domain/activeBrew';
import { parseJson } from '../domain/schemas';
import { settingsSchema } from '../domain/settings';
import { STORAGE_TIMEOUT_MS, withTimeout } from '../services/asyncCalls';
import { ACTIVE_BREW_KEY, FORMAT_VERSION, SETTINGS_KEY } from '../services/storageFormat';
import type { KeyValueStorage } from '../services/types';

const persistMetadataSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  rehydrated: v.boolean(),
});
const storedSettingsSchema = v.object({
  ...settingsSchema.entries,
  _persist: persistMetadataSchema,
});
const storedActiveBrewSchema = v.object({
  brew: v.nullable(
    v.pipe(
      activeBrewSchema,
      v.check(brew => findRecipe(brew.recipeId) !== null),
    ),
  ),
  _persist: persistMetadataSchema,
});

interface StoredSlice {
  key: string;
  state: PersistedState;
}

export interface StoredSlices {
  settings: StoredSlice;
  activeBrew: StoredSlice;
}

/** An unreadable value is copied to another key, because redux-persist will overwrite it. */
async function readSlice(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, PersistedState>,
): Promise<StoredSlice> {
  const text = await storage.getItem(key);
  if (text === null) {
    return { key, state: undefined };
  }
  const state = parseJson(schema, text);
  if (state === null) {
    await storage.setItem(`${key}:unreadable:${Date.now()}`, text);
  }
  return { key, state: state ?? undefined };
}

/**
 * Reads the slices before the store exists. redux-persist treats a failed or slow read as an
 * empty one and then writes the defaults over the stored value; this function rejects instead.
 */
export async function readStoredSlices(storage: KeyValueStorage): Promise<StoredSlices> {
  const [settings, activeBrew] = await Promise.all([
    readSlice(storage, SETTINGS_KEY, storedSettingsSchema),
    readSlice(storage, ACTIVE_BREW_KEY, storedActiveBrewSchema),
  ]);
  return { settings, activeBrew };
}

export function createPersistConfig<State>(
  storage: KeyValueStorage,
  slice: StoredSlice,
  onWrite?: (hasFailed: boolean) => void,
): PersistConfig<State> {
  return {
    key: slice.key,
    keyPrefix: '',
    version: FORMAT_VERSION,
    timeout: 0,
    getStoredState: async () => slice.state,
    // The default serializer nests JSON strings inside JSON. This stores one plain document.
    serialize: false,
    storage: {
      getItem: key => storage.getItem(key),
      setItem: (key, state) =>
        withTimeout(storage.setItem(key, JSON.stringify(state)), STORAGE_TIMEOUT_MS).then(
          () => onWrite?.(false),
          () => onWrite?.(true),
        ),
      removeItem: key => storage.removeItem(key),
    },
  };
}
