import { ignoreFailure } from '../../services/asyncCalls';
import { readJournal } from '../../services/journal/journalRepository';
import { watchLateWrites } from '../../services/journal/lateWrites';
import { createTaskQueue, type EnqueueTask } from '../../services/taskQueue';
import type { KeyValueStorage } from '../../services/types';
import type { AppDispatch, AppThunk } from '../types';
import { completeLoad, failLoad } from './journalSlice';

/** Each storage call in an operation needs a timeout, because later operations wait for it. */
type Operation<Result> = (storage: KeyValueStorage) => Promise<Result>;

/** Reads and writes have separate queues, so that a save does not wait for the load. */
interface JournalAccess {
  storage: KeyValueStorage;
  enqueueRead: EnqueueTask;
  enqueueWrite: EnqueueTask;
}

/** A store is identified by its `dispatch`. */
const accessByStore = new WeakMap<AppDispatch, JournalAccess>();

function getAccess(): AppThunk<JournalAccess> {
  return (dispatch, _getState, { storage }) => {
    function syncStore(repairStorage = async () => {}): void {
      void ignoreFailure(() => dispatch(runBulkWrite(repairStorage)));
    }
    const access = accessByStore.get(dispatch) ?? {
      storage: watchLateWrites(storage, { onTimeout: syncStore, onSettle: syncStore }),
      enqueueRead: createTaskQueue(),
      enqueueWrite: createTaskQueue(),
    };
    accessByStore.set(dispatch, access);
    return access;
  };
}

/** Runs `operation` after every earlier bulk read and bulk write. */
export function runBulkRead<Result>(operation: Operation<Result>): AppThunk<Promise<Result>> {
  return dispatch => {
    const { storage, enqueueRead } = dispatch(getAccess());
    return enqueueRead(() => operation(storage));
  };
}

/** Runs `operation` after every write that has started. */
export function runWrite<Result>(operation: Operation<Result>): AppThunk<Promise<Result>> {
  return dispatch => {
    const { storage, enqueueWrite } = dispatch(getAccess());
    return enqueueWrite(() => operation(storage));
  };
}

/**
 * Runs `operation` while nothing else reads or writes entries. It may fail after any batch, so the
 * store's entries are then replaced with the stored ones.
 */
export function runBulkWrite<Result>(operation: Operation<Result>): AppThunk<Promise<Result>> {
  return dispatch => {
    async function writeAndReload(storage: KeyValueStorage): Promise<Result> {
      try {
        return await operation(storage);
      } finally {
        dispatch(await readJournal(storage).then(completeLoad, () => failLoad()));
      }
    }
    return dispatch(runBulkRead(() => dispatch(runWrite(writeAndReload))));
  };
}
