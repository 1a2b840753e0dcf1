import { STORAGE_TIMEOUT_MS, withTimeout } from '../asyncCalls';
import type { KeyValueStorage } from '../types';

/** New values by storage key. Null stands for a removal. */
type Changes = Record<string, string | null>;

/**
 * A write that has timed out cannot be canceled, so it may still overwrite a newer one. When such a
 * write of the returned storage settles, `onLateWrite` receives a function that writes the newer
 * values again.
 */
export function watchLateWrites(
  storage: KeyValueStorage,
  onLateWrite: (reapplyNewerChanges: () => Promise<void>) => void,
): KeyValueStorage {
  /** For each write that has timed out, the changes that have succeeded since. */
  const newerChangeSets = new Set<Changes>();

  async function reapplyChanges(newerChanges: Changes, lateChanges: Changes): Promise<void> {
    newerChangeSets.delete(newerChanges);
    for (const [key, value] of Object.entries(newerChanges)) {
      if (key in lateChanges && lateChanges[key] !== value) {
        const write = value === null ? storage.removeItem(key) : storage.setItem(key, value);
        await withTimeout(watchWrite({ [key]: value }, write), STORAGE_TIMEOUT_MS);
      }
    }
  }

  function watchWrite(changes: Changes, write: Promise<void>): Promise<void> {
    const appliedChanges = write.then(
      () => changes,
      () => ({}),
    );
    void withTimeout(appliedChanges, STORAGE_TIMEOUT_MS).then(
      applied => newerChangeSets.forEach(newerChanges => Object.assign(newerChanges, applied)),
      async () => {
        const newerChanges: Changes = {};
        newerChangeSets.add(newerChanges);
        await appliedChanges;
        onLateWrite(() => reapplyChanges(newerChanges, changes));
      },
    );
    return write;
  }

  return {
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setItem: (key, value) => watchWrite({ [key]: value }, storage.setItem(key, value)),
    setMany: values => watchWrite(values, storage.setMany(values)),
    removeItem: key => watchWrite({ [key]: null }, storage.removeItem(key)),
    removeMany: keys =>
      watchWrite(Object.fromEntries(keys.map(key => [key, null])), storage.removeMany(keys)),
  };
}
