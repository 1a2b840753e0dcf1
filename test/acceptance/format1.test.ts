import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { getHeading } from '../brewActions';
import { sortById } from '../fixtures/backups';
import storedValues from '../fixtures/format1/storage.json';
import { listStoredEntries } from '../fixtures/storedValues';
import { press, renderApp } from '../renderApp';
import { exportBackup, importBackup, renderSettings } from '../settingsActions';

const backupText = readFileSync(require.resolve('../fixtures/format1/backup.json.txt'), 'utf8');
const { exportedAt, entries: expectedEntries } = JSON.parse(backupText);

describe('storage in format version 1', () => {
  let services;

  async function openSettings() {
    await press('Hide the timer');
    await press('Settings');
  }

  beforeEach(async () => {
    ({ services } = await renderApp({
      nowMs: Date.parse(exportedAt),
      configureServices: ({ storage }) => storage.setMany(storedValues),
    }));
  });

  it('resumes the active brew with its dose, its pause and its skip', () => {
    expect(getHeading('Pour to 7.1 oz')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveAccessibleName(/^0:12 /);
  });

  it('opens with every setting', async () => {
    await openSettings();

    const chosenRadios = { name: /^(Dark|Ounces|Fahrenheit)$/, checked: true };
    expect(screen.getAllByRole('radio', chosenRadios)).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Language, English' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Step sounds, Voice' })).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('opens with every field of every entry', async () => {
    await openSettings();

    expect(JSON.parse(await exportBackup(services)).entries).toMatchObject(expectedEntries);
  });
});

it('restores every field of a backup in format version 1', async () => {
  const { services } = await renderSettings();

  await importBackup(services, backupText);

  expect(sortById(listStoredEntries(services))).toMatchObject(sortById(expectedEntries));
});
