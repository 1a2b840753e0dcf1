import type { BrewEntry } from '../../domain/brewEntry';
import { type MergeCounts, mergeEntries } from '../../domain/entryMerge';
import { ignoreFailure, withTimeout } from '../../services/asyncCalls';
import {
  getBackupFileName,
  readBackup,
  serializeBackup,
} from '../../services/journal/backupFormat';
import {
  readJournal,
  removeAllEntries,
  writeEntries,
} from '../../services/journal/journalRepository';
import type { AppThunk } from '../types';
import { runBulkRead, runBulkWrite } from './journalAccess';
import { setActiveTask, setTaskResult, unsetAllEntries } from './journalSlice';
import type { JournalTask, JournalTaskResult } from './journalTask';

/** The time within which the share sheet or the document picker covers the screen. */
export const DIALOG_OPEN_TIMEOUT_MS = 3000;

/** Does nothing while another task is active. `getResult` resolves to null if the user cancels. */
function runTask(
  task: JournalTask,
  failureResult: JournalTaskResult,
  getResult: AppThunk<Promise<JournalTaskResult | null>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().journal.activeTask !== null) {
      return;
    }
    dispatch(setActiveTask(task));
    dispatch(setTaskResult(await dispatch(getResult).catch(() => failureResult)));
    dispatch(setActiveTask(null));
  };
}

/**
 * A system dialog stays open for as long as the user likes, so it has no timeout. `task` is inactive
 * in the meantime, so that a dialog that never answers does not leave Settings disabled.
 */
function waitForDialog<Result>(
  task: JournalTask,
  dialog: Promise<Result>,
): AppThunk<Promise<Result>> {
  return async dispatch => {
    await ignoreFailure(() => withTimeout(dialog, DIALOG_OPEN_TIMEOUT_MS));
    dispatch(setActiveTask(null));
    const result = await dialog;
    dispatch(setActiveTask(task));
    return result;
  };
}

export function backUpJournal(): AppThunk<Promise<void>> {
  return runTask('backup', { kind: 'backupFailed' }, async (dispatch, _getState, services) => {
    const { entries, unreadableCount } = await dispatch(runBulkRead(readJournal));
    if (entries.length === 0) {
      return unreadableCount > 0
        ? { kind: 'backupUnreadable', unreadableCount }
        : { kind: 'backupEmpty' };
    }
    const nowMs = Date.now();
    const text = serializeBackup(entries, nowMs);
    const dialog = services.backupFile.shareFile(getBackupFileName(nowMs), text);
    const outcome = await dispatch(waitForDialog('backup', dialog));
    // Android can report a completed share as canceled, so this warning ignores `outcome`.
    if (unreadableCount > 0) {
      return { kind: 'backupIncomplete', unreadableCount };
    }
    return outcome === 'shared' ? { kind: 'backupShared', entryCount: entries.length } : null;
  });
}

function mergeIntoJournal(incomingEntries: BrewEntry[]): AppThunk<Promise<MergeCounts>> {
  return runBulkWrite(async storage => {
    const journal = await readJournal(storage);
    const { mergedEntries, counts } = mergeEntries(journal.entries, incomingEntries);
    // Skipped entries are written too, so that a removal that has timed out cannot delete them.
    await writeEntries(storage, mergedEntries);
    return counts;
  });
}

export function restoreJournal(): AppThunk<Promise<void>> {
  return runTask('restore', { kind: 'fileUnreadable' }, async (dispatch, _getState, services) => {
    const file = await dispatch(waitForDialog('restore', services.backupFile.pickFile()));
    if (file === null) {
      return null;
    }
    const backup = await readBackup(file);
    if ('cause' in backup) {
      return { kind: 'restoreRefused', refusal: backup };
    }
    try {
      return { kind: 'restored', counts: await dispatch(mergeIntoJournal(backup.entries)) };
    } catch {
      return { kind: 'restoreFailed' };
    }
  });
}

export function deleteAllEntries(): AppThunk<Promise<void>> {
  return runTask('deleteAll', { kind: 'deleteFailed' }, async dispatch => {
    await dispatch(
      runBulkWrite(async storage => {
        await removeAllEntries(storage);
        // Deleted entries must not stay visible if the reload that follows fails.
        dispatch(unsetAllEntries());
      }),
    );
    return { kind: 'deleted' };
  });
}
