import fc from 'fast-check';

import { STORAGE_TIMEOUT_MS } from '../../../src/services/asyncCalls';
import { deleteAllEntries, restoreJournal } from '../../../src/store/journal/journalTaskThunks';
import { deleteEntry, loadJournal, saveEntry } from '../../../src/store/journal/journalThunks';
import { FAULTS, injectFault, LATE_DELAY_MS } from '../../fakes/faults';
import { createBackupText, createNumberedEntries, editNotes } from '../../fixtures/backups';
import { launchJournal } from '../launchJournal';
import { advanceTime } from '../launchStore';

const entries = createNumberedEntries(3);
const [entry] = entries;
const editedEntry = editNotes(entry, 'Edited');

describe('a write that takes effect after its timeout', () => {
  it.each([
    ['does not replace a newer save', saveEntry(entry), saveEntry(editedEntry), [editedEntry]],
    ['does not remove a newer save', deleteEntry(entry.id), saveEntry(editedEntry), [editedEntry]],
    ['does not undo a deletion', saveEntry(editedEntry), deleteEntry(entry.id), []],
    ['does not survive "Delete all"', saveEntry(entries[1]), deleteAllEntries(), []],
    ['shows if nothing has replaced it', saveEntry(entries[1]), saveEntry(entries[2]), entries],
  ])('%s', async (_title, lateThunk, newerThunk, expectedEntries) => {
    const app = await launchJournal({ entries: [entry] });
    const { setItem, removeItem } = app.services.storage;
    injectFault([setItem, removeItem], 'takes effect late');
    await app.startThunk(lateThunk);
    await advanceTime(STORAGE_TIMEOUT_MS);

    await app.dispatch(newerThunk);
    await advanceTime(LATE_DELAY_MS);

    expect(app.listStoredEntries()).toEqual(expectedEntries);
    expect(app.listLoadedEntries()).toEqual(expectedEntries);
  });

  it('does not remove an entry that a later restore skipped as already present', async () => {
    const app = await launchJournal({ entries });
    injectFault([app.services.storage.removeMany], 'takes effect late');
    await app.dispatch(deleteAllEntries());
    await advanceTime(STORAGE_TIMEOUT_MS);

    await app.restoreEntries([entry]);
    await advanceTime(LATE_DELAY_MS);

    expect(app.listStoredEntries()).toEqual([entry]);
  });
});

const stepArbitrary = fc.record({
  operationName: fc.constantFrom('save', 'delete', 'restore', 'deleteAll'),
  target: fc.constantFrom(...entries),
  faultName: fc.constantFrom(...Object.keys(FAULTS)),
  callIndex: fc.nat(4),
});

/** Returns the entries that the step sets, by id, and whether the app reported its success. */
async function runStep(app, { operationName, target, faultName, callIndex }) {
  const newVersion = { ...target, updatedAt: new Date().toISOString() };
  const { thunk, changes, successKind } = {
    save: { thunk: saveEntry(newVersion), changes: [[target.id, newVersion]] },
    delete: { thunk: deleteEntry(target.id), changes: [[target.id, null]] },
    restore: {
      thunk: restoreJournal(),
      changes: [[target.id, newVersion]],
      successKind: 'restored',
    },
    deleteAll: {
      thunk: deleteAllEntries(),
      changes: entries.map(({ id }) => [id, null]),
      successKind: 'deleted',
    },
  }[operationName];
  app.pickedFile.readText.mockResolvedValue(createBackupText([newVersion]));
  const methods = Object.values(app.services.storage).filter(jest.isMockFunction);
  const { removeFault } = injectFault(methods, faultName, { callIndex });
  const outcome = await app.startThunk(thunk);
  removeFault();
  await advanceTime(2 * STORAGE_TIMEOUT_MS);

  expect(outcome.status).not.toBe('pending');
  const hasSucceeded = successKind
    ? app.getState().journal.taskResult.kind === successKind
    : outcome.status === 'fulfilled';
  return { changes, hasSucceeded };
}

it('never reverts a change that was reported as done, in any sequence of faults', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 2 }), async steps => {
    const app = await launchJournal({ entries: [entry] });
    // The last change that succeeded, and each later attempt, which may have taken effect.
    const allowedVersions = new Map(
      entries.map(({ id }) => [id, [id === entry.id ? entry : null]]),
    );

    for (const step of steps) {
      const { changes, hasSucceeded } = await runStep(app, step);
      for (const [id, version] of changes) {
        allowedVersions.set(id, hasSucceeded ? [version] : [...allowedVersions.get(id), version]);
      }
    }
    await advanceTime(LATE_DELAY_MS);
    if (app.getState().journal.status === 'failed') {
      await app.dispatch(loadJournal());
    }

    const storedEntries = app.listStoredEntries();
    for (const [id, versions] of allowedVersions) {
      expect(versions).toContainEqual(storedEntries.find(stored => stored.id === id) ?? null);
    }
    expect(app.listLoadedEntries()).toEqual(storedEntries);
  });

  await fc.assert(property, { seed: 2027, numRuns: 200 });
});
