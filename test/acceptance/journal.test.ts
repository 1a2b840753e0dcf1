import { screen } from '@testing-library/react-native';

import { getHeading } from '../brewActions';
import { listStoredEntries } from '../fixtures/storedValues';
import {
  getShadeLevel,
  listBrewRowLabels,
  logManualBrew,
  renderEntry,
  renderJournal,
  selectDay,
} from '../journalActions';
import { press } from '../renderApp';

describe('check 1: opening Journal after a fresh install', () => {
  it('shows an empty heatmap of the current month', async () => {
    await renderJournal();

    expect(screen.getAllByRole('button', { name: /January \d+, 2027, 0 brews$/ })).toHaveLength(31);
    expect(getShadeLevel('January 23')).toBe(0);
  });

  it('says that the month has no brews', async () => {
    await renderJournal();

    expect(getHeading('No brews this month')).toBeOnTheScreen();
  });
});

describe('check 6: backfilling a brew three days ago', () => {
  it("shades that day's cell and not today's", async () => {
    await renderJournal();
    await selectDay('January 20');

    await logManualBrew();

    expect(getShadeLevel('January 20')).toBe(1);
    expect(getShadeLevel('January 23')).toBe(0);
  });

  it('stores a manual entry', async () => {
    const { services } = await renderJournal();
    await selectDay('January 20');

    await logManualBrew();

    expect(listStoredEntries(services)).toMatchObject([{ date: '2027-01-20', source: 'manual' }]);
  });
});

describe('check 9: deleting an entry with confirmation', () => {
  async function deleteOnlyEntry() {
    const app = await renderEntry();
    await press('Delete brew');
    await press('Delete');
    return app;
  }

  it('removes it from the Journal', async () => {
    await deleteOnlyEntry();

    expect(getHeading('No brews this month')).toBeOnTheScreen();
    expect(listBrewRowLabels()).toEqual([]);
  });

  it('clears its heatmap cell', async () => {
    await deleteOnlyEntry();

    expect(getShadeLevel('January 23')).toBe(0);
  });

  it('removes it from storage', async () => {
    const { services } = await deleteOnlyEntry();

    expect(listStoredEntries(services)).toEqual([]);
  });
});
