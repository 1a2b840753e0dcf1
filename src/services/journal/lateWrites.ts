import { STORAGE_TIMEOUT_MS, withTimeout } from '../asyncCalls';
import type { KeyValueStorage } from '../types';

/** New values by storage key. Null stands for a removal. */
type Changes = Record<string, string | null>;

interface LateWrite {
  changes: Changes;
  /** The changes that have succeeded since the write timed out. */
  newerChanges: Changes;
}

interface LateWriteHandlers {
  /** The write may or may not have taken effect. */
  onTimeout(): void;
  /** `reapplyNewerChanges` restores what the write has overwritten. */
  onSettle(reapplyNewerChanges: () => Promise<void>): void;
}

/**
 * Returns `storage` with its writes observed. A write that has timed out cannot be canceled, so it
 * may still take effect and overwrite a newer one.
 */
export function watchLateWrites(
  storage: KeyValueStorage,
  { onTimeout, onSettle }: LateWriteHandlers,
): KeyValueStorage {
  const lateWrites = new Set<LateWrite>();

  async function reapplyNewerChanges(lateWrite: LateWrite): Promise<void> {
    lateWrites.delete(lateWrite);
    for (const [key, value] of Object.entries(lateWrite.newerChanges)) {
      if (key in lateWrite.changes && lateWrite.changes[key] !== value) {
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
      applied => lateWrites.forEach(({ newerChanges }) => Object.assign(newerChanges, applied)),
      async () => {
        const lateWrite = { changes, newerChanges: {} };
        lateWrites.add(lateWrite);
        onTimeout();
        await appliedChanges;
        onSettle(() => reapplyNewerChanges(lateWrite));
      },
    );
    return write;
  }

  /** Includes the keys that a late write may still create, so that "Delete all" covers them. */
  async function getAllKeys(): Promise<string[]> {
    const pendingKeys = [...lateWrites].flatMap(({ changes }) => Object.keys(changes));
    return [...new Set([...(await storage.getAllKeys()), ...pendingKeys])];
  }

  return {
    getAllKeys,
    getItem: key => storage.getItem(key),
    getMany: keys => storage.getMany(keys),
    setItem: (key, value) => watchWrite({ [key]: value }, storage.setItem(key, value)),
    setMany: values => watchWrite(values, storage.setMany(values)),
    removeItem: key => watchWrite({ [key]: null }, storage.removeItem(key)),
    removeMany: keys =>
      watchWrite(Object.fromEntries(keys.map(key => [key, null])), storage.removeMany(keys)),
  };
}
