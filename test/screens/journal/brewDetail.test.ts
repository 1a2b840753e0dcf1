import { screen } from '@testing-library/react-native';

import { DONE_VIEW_DURATION_MS } from '../../../src/screens/BrewTimerScreen';
import { STORAGE_TIMEOUT_MS } from '../../../src/services/asyncCalls';
import { getHeading } from '../../brewActions';
import { hangForever } from '../../fakes/faults';
import { createEntry } from '../../fixtures/entries';
import { listStoredEntries } from '../../fixtures/storedValues';
import { listBrewRowLabels, openBrewRow, renderEntry, renderJournal } from '../../journalActions';
import { advanceTime, press } from '../../renderApp';

describe('fields', () => {
  it('shows every parameter', async () => {
    await renderEntry({ waterG: 150, iceG: 100, totalSec: 192 });

    for (const label of [
      'Dose, 15 g',
      'Water, 150 g',
      'Ice, 100 g',
      'Ratio, 1:16.7',
      'Temperature, 93 °C',
      'Time · plan 3:00, 3:12',
      'Grind setting, 22 clicks',
      'Beans, Huila washed, 1 brew',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows how the cup tasted', async () => {
    await renderEntry({ notes: 'Peach as it cools', tags: ['fruity', 'Jammy'] });

    expect(screen.getByRole('img', { name: 'Rated 4 out of 5' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Peach as it cools|Fruity|Jammy)$/)).toHaveLength(3);
  });

  it('uses the units of the settings', async () => {
    await renderEntry({}, { settings: { weightUnit: 'oz', tempUnit: 'F' } });

    expect(screen.getByLabelText('Dose, 0.5 oz')).toBeOnTheScreen();
    expect(screen.getByLabelText('Temperature, 199 °F')).toBeOnTheScreen();
  });

  it('omits the fields that were left empty', async () => {
    await renderEntry({ tempC: null, totalSec: null, grindSetting: '', beanName: '' });

    expect(screen.queryByLabelText(/^(Ice|Temperature|Time|Grind setting|Beans)/)).toBeNull();
  });

  it.each([
    ['timer', 'Timed at 7:00 AM'],
    ['manual', 'Logged manually'],
  ] as const)('describes the source "%s" as "%s"', async (source, expectedText) => {
    await renderEntry({ source });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the year of a brew from another year', async () => {
    await renderJournal({ entries: [createEntry({ date: '2026-12-24' })] });
    await press('Previous month');

    await openBrewRow();

    expect(getHeading('Dec 24, 2026')).toBeOnTheScreen();
  });

  it('offers to add the tasting notes that a brew lacks', async () => {
    await renderEntry();

    await press('Add tasting notes');

    expect(getHeading('Edit brew')).toBeOnTheScreen();
  });
});

describe('advice', () => {
  it('names one change for a tagged fault', async () => {
    await renderEntry({ tags: ['sour'] });

    expect(screen.getByText('Grind a little finer')).toBeOnTheScreen();
  });

  it('is absent when no fault is tagged', async () => {
    await renderEntry({ tags: ['sweet'] });

    expect(screen.queryByText('Next time')).toBeNull();
  });
});

describe('Brew again', () => {
  const fiveStarBrew = {
    doseG: 18,
    waterG: 300,
    totalSec: 200,
    rating: 5,
    notes: 'Peach',
    tags: ['sweet'],
  };

  it("opens the recipe with the entry's dose", async () => {
    await renderEntry(fiveStarBrew);

    await press('Brew again');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('18');
  });

  it('logs a new entry without the old rating, notes or tags', async () => {
    const { services, suspendApp } = await renderEntry(fiveStarBrew);
    await press('Brew again');
    await press('Start brew');
    await suspendApp(200_000);
    await advanceTime(DONE_VIEW_DURATION_MS);

    await press('Save');

    expect(listStoredEntries(services)).toMatchObject([
      fiveStarBrew,
      { doseG: 18, rating: null, notes: '', tags: [] },
    ]);
  });

  it.each([null, 'removed-recipe'])(
    "opens the brewer's recipes for recipeId %s",
    async recipeId => {
      await renderEntry({ recipeId });

      await press('Brew again');

      expect(screen.getByRole('button', { name: /^4:6 method,/ })).toBeOnTheScreen();
    },
  );
});

describe('deletion', () => {
  async function failDeletion() {
    const { services } = await renderEntry();
    await press('Delete brew');
    services.storage.removeItem.mockRejectedValueOnce(new Error('Removal failed'));
    await press('Delete');
  }

  it('keeps the entry when it is canceled', async () => {
    const { services } = await renderEntry();
    await press('Delete brew');

    await press('Cancel');

    expect(listStoredEntries(services)).toHaveLength(1);
  });

  it('shows an error when storage rejects', async () => {
    await failDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t delete this brew/);
  });

  it('keeps the entry in the Journal after a failure', async () => {
    await failDeletion();

    await press('Cancel');
    await press('Back');

    expect(listBrewRowLabels()).toHaveLength(1);
  });

  it('succeeds on a second attempt', async () => {
    await failDeletion();

    await press('Delete');

    expect(getHeading('No brews this month')).toBeOnTheScreen();
  });

  it('shows an error when storage hangs', async () => {
    const { services } = await renderEntry();
    await press('Delete brew');
    services.storage.removeItem.mockImplementationOnce(hangForever);

    await press('Delete');
    await advanceTime(STORAGE_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t delete this brew/);
  });
});
