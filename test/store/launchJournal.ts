import { restoreJournal } from '../../src/store/journal/journalTaskThunks';
import type { FakeServices } from '../fakes/fakeServices';
import { createBackupText, createPickedFile, sortById } from '../fixtures/backups';
import { buildStoredValues, listStoredEntries, type StoredData } from '../fixtures/storedValues';
import { advanceTime, launchStore } from './launchStore';

/** Runs the store on `storedData` without any screen. Lists of entries are sorted by id. */
export async function launchJournal(
  storedData: StoredData = {},
  configureServices?: (services: FakeServices) => void,
) {
  const pickedFile = createPickedFile('');
  const app = await launchStore(services => {
    for (const [key, value] of Object.entries(buildStoredValues(storedData))) {
      services.storage.values.set(key, value);
    }
    services.backupFile.pickFile.mockResolvedValue(pickedFile);
    configureServices?.(services);
  });
  await advanceTime(0);

  function restoreText(text: string) {
    pickedFile.readText.mockResolvedValue(text);
    return app.dispatch(restoreJournal());
  }

  return {
    ...app,
    pickedFile,
    restoreText,
    restoreEntries: (entries: unknown[]) => restoreText(createBackupText(entries)),
    listStoredEntries: () => sortById(listStoredEntries(app.services)),
    listLoadedEntries: () => sortById(Object.values(app.getState().journal.entities)),

    /** Dispatches a thunk that may reject. The returned `status` follows its promise. */
    async startThunk(thunk) {
      const outcome = { status: 'pending' };
      await app.dispatch(dispatch =>
        dispatch(thunk).then(
          () => (outcome.status = 'fulfilled'),
          () => (outcome.status = 'rejected'),
        ),
      );
      return outcome;
    },
  };
}
