import { ENTRY_KEY_PREFIX } from '../../../src/services/storageFormat';
import { backUpJournal, deleteAllEntries } from '../../../src/store/journal/journalTaskThunks';
import { deleteEntry, saveEntry } from '../../../src/store/journal/journalThunks';
import { injectFault } from '../../fakes/faults';
import { createNumberedEntries, editNotes, UNREADABLE_ENTRY_KEY } from '../../fixtures/backups';
import { createBrewAt } from '../../fixtures/brews';
import { launchJournal } from '../launchJournal';
import { advanceTime } from '../launchStore';

const SLOW_READ_MS = 2000;
const [entryA, entryB] = createNumberedEntries(2);
const newerEntryA = editNotes(entryA, 'Newer');

/** The next batch is read at once, but its values arrive after `SLOW_READ_MS`. */
function delayNextBatch({ storage }) {
  injectFault([storage.getMany], 'answers late', { delayMs: SLOW_READ_MS });
}

describe('restore', () => {
  it('gives A and B, with no duplicate, after exporting A and adding B', async () => {
    const app = await launchJournal({ entries: [entryA] });
    await app.dispatch(backUpJournal());
    await app.dispatch(saveEntry(entryB));

    await app.restoreText(app.services.backupFile.shareFile.mock.lastCall[1]);

    expect(app.getState().journal.taskResult.kind).toBe('restored');
    expect(app.listStoredEntries()).toEqual([entryA, entryB]);
  });

  it('replaces an unreadable value with the entry of the same id', async () => {
    const app = await launchJournal({}, ({ storage }) =>
      storage.values.set(ENTRY_KEY_PREFIX + entryA.id, '{'),
    );

    await app.restoreEntries([entryA]);

    expect(app.getState().journal).toMatchObject({ ids: [entryA.id], unreadableCount: 0 });
  });

  it('keeps a newer stored entry that failed to load', async () => {
    const app = await launchJournal({ entries: [newerEntryA] }, ({ storage }) =>
      storage.getMany.mockRejectedValueOnce(new Error('Read failed')),
    );

    await app.restoreEntries([entryA, entryB]);

    expect(app.listLoadedEntries()).toEqual([newerEntryA, entryB]);
  });

  it('keeps an edit that is saved while it runs', async () => {
    const app = await launchJournal({ entries: [entryA] });
    const newestEntryA = editNotes(newerEntryA, 'Newest');
    delayNextBatch(app.services);
    await app.restoreEntries([newerEntryA]);

    await app.dispatch(saveEntry(newestEntryA));
    await advanceTime(SLOW_READ_MS);

    expect(app.listStoredEntries()).toEqual([newestEntryA]);
  });

  it('lets no other task start while it runs', async () => {
    const app = await launchJournal({ entries: [entryA] });
    delayNextBatch(app.services);
    await app.restoreEntries([entryB]);

    await app.dispatch(deleteAllEntries());
    await advanceTime(SLOW_READ_MS);

    expect(app.listStoredEntries()).toEqual([entryA, entryB]);
  });
});

it('deletes readable and unreadable entries, and no other value', async () => {
  const app = await launchJournal({ entries: [entryA], settings: {}, brew: createBrewAt(20) });
  const { values } = app.services.storage;
  values.set('stillpour:settings:unreadable:1', '{');
  const expectedValues = new Map([...values].filter(([key]) => !key.endsWith(entryA.id)));
  values.set(UNREADABLE_ENTRY_KEY, '{');

  await app.dispatch(deleteAllEntries());

  expect(values).toEqual(expectedValues);
});

describe('while the journal is still loading', () => {
  let app;

  async function expectEntriesAfterLoad(expectedEntries) {
    expect(app.getState().journal.status).toBe('loading');
    await advanceTime(SLOW_READ_MS);
    expect(app.listStoredEntries()).toEqual(expectedEntries);
    expect(app.listLoadedEntries()).toEqual(expectedEntries);
  }

  beforeEach(async () => {
    app = await launchJournal({ entries: [newerEntryA] }, delayNextBatch);
  });

  it('a restore overwrites no newer entry', async () => {
    await app.restoreEntries([entryA, entryB]);

    await expectEntriesAfterLoad([newerEntryA, entryB]);
  });

  it('no entry survives "Delete all"', async () => {
    await app.dispatch(deleteAllEntries());

    await expectEntriesAfterLoad([]);
  });

  it('a deleted entry does not return', async () => {
    await app.dispatch(deleteEntry(entryA.id));

    await expectEntriesAfterLoad([]);
  });

  it('an edit is kept', async () => {
    const editedEntry = editNotes(newerEntryA, 'Edited');

    await app.dispatch(saveEntry(editedEntry));

    await expectEntriesAfterLoad([editedEntry]);
  });

  it('a save does not wait', async () => {
    await app.dispatch(saveEntry(entryB));

    expect(app.listLoadedEntries()).toEqual([entryB]);
  });

  it('a backup holds every entry', async () => {
    await app.dispatch(backUpJournal());
    await advanceTime(SLOW_READ_MS);

    const [, text] = app.services.backupFile.shareFile.mock.lastCall;
    expect(JSON.parse(text).entries).toEqual([newerEntryA]);
  });
});

describe('with 10,000 entries', () => {
  const entries = createNumberedEntries(10_000);
  const expectedBatchSizes = Array(20).fill(500);

  function listBatchSizes(method: jest.Mock) {
    return method.mock.calls.map(([batch]) => Object.keys(batch).length);
  }

  it('a backup reads each entry once, in batches of 500', async () => {
    const { services, dispatch } = await launchJournal({ entries });
    services.storage.getMany.mockClear();

    await dispatch(backUpJournal());

    expect(listBatchSizes(services.storage.getMany)).toEqual(expectedBatchSizes);
  });

  it('a restore writes each entry once, in batches of 500', async () => {
    const { services, restoreEntries } = await launchJournal();

    await restoreEntries(entries);

    expect(listBatchSizes(services.storage.setMany)).toEqual(expectedBatchSizes);
  });

  it('"Delete all" removes them in batches of 500', async () => {
    const { services, dispatch } = await launchJournal({ entries });

    await dispatch(deleteAllEntries());

    expect(listBatchSizes(services.storage.removeMany)).toEqual(expectedBatchSizes);
  });
});
