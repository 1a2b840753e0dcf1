import { screen } from '@testing-library/react-native';

import { STORAGE_TIMEOUT_MS } from '../../../src/services/asyncCalls';
import { getHeading } from '../../brewActions';
import { injectFault } from '../../fakes/faults';
import { createNumberedEntries, UNREADABLE_ENTRY_KEY } from '../../fixtures/backups';
import { listStoredEntries } from '../../fixtures/storedValues';
import { advanceTime, press } from '../../renderApp';
import { confirmDeleteAll, renderSettings } from '../../settingsActions';

const entries = createNumberedEntries(3);

it('deletes every entry after two confirmations', async () => {
  const { services } = await renderSettings({ entries });

  await confirmDeleteAll();

  expect(getHeading('Journal deleted')).toBeOnTheScreen();
  expect(listStoredEntries(services)).toEqual([]);
});

it('removes the last brew from Home', async () => {
  await renderSettings({ entries });

  await confirmDeleteAll();
  await press('OK');
  await press('Back');

  expect(screen.getByText('A good first cup')).toBeOnTheScreen();
});

it('deletes nothing for a double tap', async () => {
  const { services } = await renderSettings({ entries });
  await press('Delete all journal data');

  await press('Continue');
  await advanceTime(300);
  await press('Delete all brews');

  expect(listStoredEntries(services)).toEqual(entries);
});

it('starts from the first confirmation after the second was declined', async () => {
  await renderSettings({ entries });
  await press('Delete all journal data');
  await press('Continue');

  await press('Keep my journal');
  await press('Delete all journal data');

  expect(getHeading('Delete your journal?')).toBeOnTheScreen();
});

it('says that an empty journal has nothing to delete', async () => {
  await renderSettings();

  await press('Delete all journal data');

  expect(getHeading('Nothing to delete')).toBeOnTheScreen();
});

it('deletes a journal whose only entry is unreadable', async () => {
  const { services } = await renderSettings({
    configureServices: ({ storage }) => storage.values.set(UNREADABLE_ENTRY_KEY, '{'),
  });

  await confirmDeleteAll();

  expect(services.storage.values.has(UNREADABLE_ENTRY_KEY)).toBe(false);
});

it.each(['rejects', 'hangs'])('offers a retry when the removal %s', async faultName => {
  const { services } = await renderSettings({ entries });
  injectFault([services.storage.removeMany], faultName);
  await confirmDeleteAll();
  await advanceTime(STORAGE_TIMEOUT_MS);

  await press('Try again');

  expect(listStoredEntries(services)).toEqual([]);
});
