import { screen } from '@testing-library/react-native';

import { STORAGE_TIMEOUT_MS } from '../../../src/services/asyncCalls';
import { FILE_READ_TIMEOUT_MS } from '../../../src/services/journal/backupFormat';
import { DIALOG_OPEN_TIMEOUT_MS } from '../../../src/store/journal/journalTaskThunks';
import { getHeading } from '../../brewActions';
import { hangForever, injectFault } from '../../fakes/faults';
import {
  createBackupText,
  createNumberedEntries,
  editNotes,
  sortById,
  UNREADABLE_ENTRY_KEY,
} from '../../fixtures/backups';
import { createEntry } from '../../fixtures/entries';
import { listStoredEntries } from '../../fixtures/storedValues';
import { advanceTime, press } from '../../renderApp';
import {
  confirmDeleteAll,
  exportBackup,
  importBackup,
  renderSettings,
} from '../../settingsActions';

const [entryA, entryB, entryC] = createNumberedEntries(3);

describe('Back up journal', () => {
  it('shares one JSON file that is named after today', async () => {
    const { services } = await renderSettings({ entries: [entryA] });

    await press('Back up journal');

    expect(services.backupFile.shareFile.mock.calls).toEqual([
      ['stillpour-journal-2027-01-23.json', createBackupText([entryA])],
    ]);
  });

  it('reports the number of entries', async () => {
    await renderSettings({ entries: [entryA, entryB] });

    await press('Back up journal');

    expect(screen.getByText(/^The file holds 2 brews/)).toBeOnTheScreen();
  });

  it('shows a message instead of sharing an empty journal', async () => {
    const { services } = await renderSettings();

    await press('Back up journal');

    expect(getHeading('Nothing to back up yet')).toBeOnTheScreen();
    expect(services.backupFile.shareFile).not.toHaveBeenCalled();
  });

  it.each([
    ['was left out', [entryA], /^1 brew couldn’t be read and was left out/],
    ['is the only one', [], 'Your journal has 1 brew, and it couldn’t be read.'],
  ])('says that an unreadable entry %s', async (_title, entries, expectedText) => {
    const { services } = await renderSettings({ entries });
    services.storage.values.set(UNREADABLE_ENTRY_KEY, '{');

    await press('Back up journal');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a file that cannot be shared', async () => {
    const { services } = await renderSettings({ entries: [entryA] });
    injectFault([services.backupFile.shareFile], 'rejects');

    await press('Back up journal');

    expect(getHeading('Couldn’t back up')).toBeOnTheScreen();
  });
});

describe.each([
  ['Back up journal', 'shareFile', 'canceled'],
  ['Restore from backup', 'pickFile', null],
])('the system dialog of "%s"', (rowName, methodName, cancelResult) => {
  let openDialog;

  beforeEach(async () => {
    const { services } = await renderSettings({ entries: [entryA] });
    openDialog = services.backupFile[methodName];
  });

  it('can be canceled without a message', async () => {
    openDialog.mockResolvedValue(cancelResult);

    await press(rowName);

    expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  });

  it('opens once for a double tap', async () => {
    openDialog.mockImplementation(hangForever);

    await press(rowName);
    await press(rowName);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('can be opened again if it never answers', async () => {
    openDialog.mockImplementation(hangForever);
    await press(rowName);

    await advanceTime(DIALOG_OPEN_TIMEOUT_MS);
    await press(rowName);

    expect(openDialog).toHaveBeenCalledTimes(2);
  });
});

describe('Restore from backup', () => {
  const backupText = createBackupText([entryB, entryC]);

  it('keeps every field of an entry whose notes have a comma, a quote, a newline and an emoji', async () => {
    const entry = createEntry({ notes: 'Plum, "jammy"\n🍑', tags: ['sweet', 'café'], iceG: 80.5 });
    const { services } = await renderSettings({ entries: [entry] });
    const exportedText = await exportBackup(services);
    await confirmDeleteAll();
    await press('OK');

    await importBackup(services, exportedText);

    expect(listStoredEntries(services)).toEqual([entry]);
  });

  it('reports what it added, updated and skipped', async () => {
    const { services } = await renderSettings({ entries: [entryA, entryB, entryC] });
    const [, ...otherEntries] = createNumberedEntries(6);

    await importBackup(services, createBackupText([editNotes(entryA, 'Newer'), ...otherEntries]));

    expect(screen.getByLabelText('Added, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Updated, 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped, 2')).toBeOnTheScreen();
  });

  it('shows the restored entries without a relaunch', async () => {
    const { services } = await renderSettings();

    await importBackup(services, backupText);
    await press('OK');
    await press('Back');

    expect(screen.getByText('Brew again')).toBeOnTheScreen();
  });

  it.each([
    { file: 'a wrong file', text: '{"beans": []}', cause: /isn’t a Stillpour backup/ },
    { file: 'an empty file', text: '', cause: /The file is empty/ },
    { file: 'a truncated file', text: backupText.slice(0, -40), cause: /cut off or damaged/ },
    {
      file: 'a newer version',
      text: backupText.replace('"version": 1', '"version": 2'),
      cause: /newer version of Stillpour/,
    },
    { file: 'a file over 50 MB', text: backupText, sizeBytes: 50_000_001, cause: /than 50 MB/ },
    {
      file: 'an invalid entry',
      text: createBackupText([entryB, { ...entryC, doseG: 400 }]),
      cause: /^Entry 2 in the file .* “doseG”/,
    },
  ])('names the cause and changes nothing for $file', async ({ text, sizeBytes, cause }) => {
    const { services } = await renderSettings({ entries: [entryA] });
    const expectedValues = new Map(services.storage.values);

    await importBackup(services, text, sizeBytes);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(expectedValues);
  });

  it('reports a file whose read hangs', async () => {
    const { services } = await renderSettings();
    services.backupFile.pickFile.mockResolvedValue({ sizeBytes: 100, readText: hangForever });

    await press('Restore from backup');
    await advanceTime(FILE_READ_TIMEOUT_MS);

    expect(getHeading('Couldn’t open the file')).toBeOnTheScreen();
  });

  it('reports a failure that occurred while Settings was closed', async () => {
    const { services } = await renderSettings();
    injectFault([services.storage.setMany], 'hangs');
    await importBackup(services, backupText);
    await press('Back');

    await advanceTime(STORAGE_TIMEOUT_MS);
    await press('Settings');

    expect(getHeading('Restore didn’t finish')).toBeOnTheScreen();
  });

  it('adds the remaining entries when it is repeated after a failure', async () => {
    const { services } = await renderSettings();
    injectFault([services.storage.setMany], 'rejects halfway through a batch');
    await importBackup(services, backupText);
    await press('OK');

    await importBackup(services, backupText);

    expect(sortById(listStoredEntries(services))).toEqual([entryB, entryC]);
  });
});
