import {
  backUpJournal,
  deleteAllEntries,
  restoreJournal,
} from '../../../src/store/journal/journalTaskThunks';
import { deleteEntry, loadJournal, saveEntry } from '../../../src/store/journal/journalThunks';
import { FAULTS, injectFault, LATE_DELAY_MS } from '../../fakes/faults';
import { createBackupText, createNumberedEntries, editNotes } from '../../fixtures/backups';
import { createBrewAt } from '../../fixtures/brews';
import { LAUNCH_TIME_MS } from '../../fixtures/clock';
import { launchJournal } from '../launchJournal';
import { advanceTime } from '../launchStore';

const [newEntry, ...twoBatchEntries] = createNumberedEntries(503);
const [firstEntry, secondEntry, ...otherEntries] = twoBatchEntries;
const editedEntry = editNotes(firstEntry, 'Edited');
const backupEntries = [
  newEntry,
  editedEntry,
  secondEntry,
  ...otherEntries.map(entry => editNotes(entry, 'Restored')),
];
const backupText = createBackupText(backupEntries);
const unloggedBrew = createBrewAt(180, {
  id: newEntry.id,
  state: 'finished',
  endedAt: LAUNCH_TIME_MS,
});

const twoEntries = [firstEntry, secondEntry];

/** The name, the thunk, and the stored entries before and after it. */
const OPERATIONS = [
  ['save', saveEntry(newEntry), twoEntries, [newEntry, ...twoEntries]],
  ['edit', saveEntry(editedEntry), twoEntries, [editedEntry, secondEntry]],
  ['delete', deleteEntry(firstEntry.id), twoEntries, [secondEntry]],
  ['delete all', deleteAllEntries(), twoBatchEntries, []],
  ['backup', backUpJournal(), twoEntries, twoEntries],
  ['restore', restoreJournal(), twoBatchEntries, backupEntries],
];

/** Starts `thunk` once for each storage and backup-file call that it makes, with that call faulty. */
async function forEachFaultyCall(thunk, initialEntries, faultName, checkRun) {
  for (let callIndex = 0; ; callIndex += 1) {
    const app = await launchJournal({ entries: initialEntries, brew: unloggedBrew });
    const { storage, backupFile } = app.services;
    app.pickedFile.readText.mockResolvedValue(backupText);
    const methods = Object.values({ ...storage, ...backupFile, ...app.pickedFile });
    const fault = injectFault(methods.filter(jest.isMockFunction), faultName, { callIndex });
    const outcome = await app.startThunk(thunk);
    if (!fault.wasTriggered()) {
      expect(callIndex).toBeGreaterThan(0);
      return;
    }
    await checkRun(app, outcome);
  }
}

/** The ids whose stored state is neither the one before the operation nor the one after it. */
function listDamagedIds(storedEntries, initialEntries, finalEntries) {
  const [stored, initial, final] = [storedEntries, initialEntries, finalEntries].map(
    entries => new Map(entries.map(entry => [entry.id, JSON.stringify(entry)])),
  );
  return [...initial.keys(), ...stored.keys()].filter(
    id => stored.get(id) !== initial.get(id) && stored.get(id) !== final.get(id),
  );
}

/** A failed load shows an error with a retry, which the user then taps. */
async function retryFailedLoad(app) {
  if (app.getState().journal.status === 'failed') {
    await app.dispatch(loadJournal());
  }
}

// redux-persist logs a failed write of the brew in development builds.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation());

describe.each(OPERATIONS)('%s', (_name, thunk, initialEntries, finalEntries) => {
  async function expectRecovery(app) {
    await retryFailedLoad(app);
    const storedEntries = app.listStoredEntries();
    expect(listDamagedIds(storedEntries, initialEntries, finalEntries)).toEqual([]);
    expect(app.listLoadedEntries()).toEqual(storedEntries);
    expect(app.getState().journal).toMatchObject({ status: 'loaded', activeTask: null });

    await app.dispatch(thunk);
    expect(app.listStoredEntries()).toEqual(finalEntries);
  }

  it.each(Object.keys(FAULTS))('recovers when any one call %s', faultName =>
    forEachFaultyCall(thunk, initialEntries, faultName, async app => {
      await advanceTime(LATE_DELAY_MS);
      await expectRecovery(app);
    }),
  );

  it.each([
    ['before', 'hangs'],
    ['after', 'takes effect, then hangs'],
  ])('recovers from a relaunch just %s any one call takes effect', (_moment, faultName) =>
    forEachFaultyCall(thunk, initialEntries, faultName, async app => {
      await app.relaunchApp();
      await expectRecovery(app);
    }),
  );
});

describe.each(Object.keys(FAULTS))('saving a timed brew when any one call %s', faultName => {
  const hasNewEntry = app => app.listStoredEntries().some(entry => entry.id === newEntry.id);

  it('reports a failure unless the entry is stored', () =>
    forEachFaultyCall(saveEntry(newEntry), [], faultName, async (app, outcome) => {
      await advanceTime(LATE_DELAY_MS);

      expect(outcome.status).toMatch(hasNewEntry(app) ? /fulfilled|rejected/ : 'rejected');
    }));

  it('leaves either the entry or the unlogged brew after a relaunch', () =>
    forEachFaultyCall(saveEntry(newEntry), [], faultName, async app => {
      await app.relaunchApp();

      expect(app.getState().timer.brew).toEqual(hasNewEntry(app) ? null : unloggedBrew);
    }));
});
