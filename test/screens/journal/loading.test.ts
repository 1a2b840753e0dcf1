import { screen } from '@testing-library/react-native';

import { generateJournal } from '../../../dev/sampleJournal';
import { ENTRY_KEY_PREFIX } from '../../../src/services/storageFormat';
import { getHeading } from '../../brewActions';
import type { FakeServices } from '../../fakes/fakeServices';
import { injectFault } from '../../fakes/faults';
import { TODAY } from '../../fixtures/clock';
import { createEntry } from '../../fixtures/entries';
import { listStoredEntries } from '../../fixtures/storedValues';
import { listBrewRowLabels, logManualBrew, renderJournal } from '../../journalActions';
import { advanceTime, press } from '../../renderApp';

describe('while the journal is loading', () => {
  const READ_DELAY_MS = 1000;

  function delayRead({ storage }: FakeServices) {
    injectFault([storage.getAllKeys], 'takes effect late', { delayMs: READ_DELAY_MS });
  }

  beforeEach(async () => {
    await renderJournal({ entries: [createEntry()], configureServices: delayRead });
  });

  it('shows progress instead of an empty month', () => {
    expect(screen.getByText('Loading your journal')).toBeOnTheScreen();
    expect(screen.queryByText('No brews this month')).toBeNull();
  });

  it('shows progress in search', async () => {
    await press('Search journal');

    expect(screen.getByText('Loading your journal')).toBeOnTheScreen();
  });

  it('lists the brews once they are read', async () => {
    await advanceTime(READ_DELAY_MS);

    expect(listBrewRowLabels()).toHaveLength(1);
  });
});

describe('when the read rejects at launch', () => {
  const entries = [createEntry()];

  function renderFailedJournal() {
    return renderJournal({
      entries,
      configureServices: ({ storage }) =>
        storage.getAllKeys.mockRejectedValueOnce(new Error('Read failed')),
    });
  }

  it('shows an error', async () => {
    await renderFailedJournal();

    expect(getHeading('Couldn’t open your journal')).toBeOnTheScreen();
  });

  it('overwrites no entry', async () => {
    const { services } = await renderFailedJournal();

    expect(listStoredEntries(services)).toEqual(entries);
  });

  it('lists the brews after a retry', async () => {
    await renderFailedJournal();

    await press('Try again');

    expect(listBrewRowLabels()).toHaveLength(1);
  });

  it('offers the retry in search too', async () => {
    await renderFailedJournal();
    await press('Search journal');

    await press('Try again');

    expect(listBrewRowLabels()).toHaveLength(1);
  });
});

describe('with three valid entries and one corrupt value', () => {
  const CORRUPT_KEY = `${ENTRY_KEY_PREFIX}corrupt`;
  const CORRUPT_VALUE = '{"version":1,"entry":{"id":';

  function renderCorruptJournal() {
    return renderJournal({
      entries: [createEntry(), createEntry(), createEntry()],
      configureServices: ({ storage }) => storage.values.set(CORRUPT_KEY, CORRUPT_VALUE),
    });
  }

  it('lists the valid entries', async () => {
    await renderCorruptJournal();

    expect(listBrewRowLabels()).toHaveLength(3);
  });

  it('reports the unreadable entry', async () => {
    await renderCorruptJournal();

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 brew couldn’t be read/);
  });

  it('keeps the corrupt value after a save', async () => {
    const { services } = await renderCorruptJournal();

    await logManualBrew();

    expect(services.storage.values.get(CORRUPT_KEY)).toBe(CORRUPT_VALUE);
  });
});

describe('with 10,000 entries', () => {
  const entries = generateJournal(10_000, TODAY);

  async function renderLargeJournal() {
    // The analytics queue would read and write its own key.
    const { services } = await renderJournal({ entries, settings: { analyticsEnabled: false } });
    await advanceTime(1000);
    jest.clearAllMocks();
    return services.storage;
  }

  it('pages a month without reading storage', async () => {
    const { getItem, getMany, getAllKeys } = await renderLargeJournal();

    await press('Previous month');

    expect(listBrewRowLabels()).not.toEqual([]);
    expect([getItem, getMany, getAllKeys].flatMap(method => method.mock.calls)).toEqual([]);
  });

  it('writes one key to save an entry', async () => {
    const { setItem, setMany } = await renderLargeJournal();

    await logManualBrew();

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(setMany).not.toHaveBeenCalled();
  });
});
