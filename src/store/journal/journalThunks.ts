import type { BrewEntry } from '../../domain/brewEntry';
import { STORAGE_TIMEOUT_MS, withTimeout } from '../../services/asyncCalls';
import { readJournal, removeEntry, writeEntry } from '../../services/journal/journalRepository';
import type { AppThunk } from '../types';
import { runBulkRead, runWrite } from './journalAccess';
import {
  addNewestEntries,
  beginLoad,
  completeLoad,
  failLoad,
  setEntry,
  unsetEntry,
} from './journalSlice';

/** A failure is reported through the journal's `status`. */
export function loadJournal(): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runBulkRead(async storage => {
        dispatch(beginLoad());
        try {
          const journal = await readJournal(storage, batch => dispatch(addNewestEntries(batch)));
          dispatch(completeLoad(journal));
        } catch {
          dispatch(failLoad());
        }
      }),
    );
}

/** Adds or replaces `entry`. Rejects if the write fails; a write that succeeds late still shows. */
export function saveEntry(entry: BrewEntry): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runWrite(async storage => {
        const write = writeEntry(storage, entry).then(() => dispatch(setEntry(entry)));
        await withTimeout(write, STORAGE_TIMEOUT_MS);
      }),
    );
}

/** Rejects if the removal fails. */
export function deleteEntry(entryId: string): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      runWrite(async storage => {
        const removal = removeEntry(storage, entryId).then(() => dispatch(unsetEntry(entryId)));
        await withTimeout(removal, STORAGE_TIMEOUT_MS);
      }),
    );
}
