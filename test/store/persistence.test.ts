import { screen } from '@testing-library/react-native';

import { STORAGE_TIMEOUT_MS } from '../../src/services/asyncCalls';
import { ACTIVE_BREW_KEY, SETTINGS_KEY } from '../../src/services/storageFormat';
import { getHeading } from '../brewActions';
import { injectFault } from '../fakes/faults';
import { createBrewAt } from '../fixtures/brews';
import { LAUNCH_TIME_MS } from '../fixtures/clock';
import { createEntry } from '../fixtures/entries';
import { buildStoredValues } from '../fixtures/storedValues';
import { advanceTime, press, renderApp } from '../renderApp';

const storedData = {
  settings: { weightUnit: 'oz' },
  brew: createBrewAt(20),
  entries: [createEntry()],
};
const storedValues = buildStoredValues(storedData);

function parseValues(values: Iterable<[string, string]>) {
  return Object.fromEntries([...values].map(([key, text]) => [key, JSON.parse(text)]));
}

describe.each([
  ['the settings', 0],
  ['the active brew', 1],
  ['the entry of the active brew', 2],
])('the launch read of %s', (_name, callIndex) => {
  describe.each(['rejects', 'hangs'])('%s', faultName => {
    let services;

    beforeEach(async () => {
      ({ services } = await renderApp({
        ...storedData,
        configureServices: ({ storage }) =>
          injectFault([storage.getItem], faultName, { callIndex }),
      }));
      await advanceTime(STORAGE_TIMEOUT_MS);
    });

    it('shows an error and overwrites nothing', () => {
      expect(getHeading('Couldn’t open your data')).toBeOnTheScreen();
      expect(parseValues(services.storage.values)).toEqual(
        parseValues(Object.entries(storedValues)),
      );
    });

    it('opens the stored brew with the stored settings on retry', async () => {
      await press('Try again');

      expect(screen.getByText(/Pour to 3\.5 oz/)).toBeOnTheScreen();
    });
  });
});

describe.each([
  ['settings that are not JSON', SETTINGS_KEY, '{"theme":'],
  ['settings with an unknown unit', SETTINGS_KEY, storedValues[SETTINGS_KEY].replace('oz', 'lb')],
  [
    'settings of a newer format',
    SETTINGS_KEY,
    storedValues[SETTINGS_KEY].replace('"version":1', '"version":2'),
  ],
  ['a brew that is not JSON', ACTIVE_BREW_KEY, '{"brew":'],
  [
    'a brew of an unknown recipe',
    ACTIVE_BREW_KEY,
    storedValues[ACTIVE_BREW_KEY].replace('cone-', 'siphon-'),
  ],
])('%s', (_name, key, text) => {
  it('opens Home after the value is copied to another key', async () => {
    const { services } = await renderApp({
      configureServices: ({ storage }) => storage.values.set(key, text),
    });

    expect(screen.getByText('Choose your brewer')).toBeOnTheScreen();
    expect(services.storage.values.get(`${key}:unreadable:${LAUNCH_TIME_MS}`)).toBe(text);
  });

  it('keeps the value if the copy fails', async () => {
    const { services } = await renderApp({
      configureServices({ storage }) {
        storage.values.set(key, text);
        injectFault([storage.setItem], 'rejects');
      },
    });
    await advanceTime(STORAGE_TIMEOUT_MS);

    expect(services.storage.values.get(key)).toBe(text);
  });
});
