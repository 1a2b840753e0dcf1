import { screen } from '@testing-library/react-native';

import { getHeading } from '../../brewActions';
import { createEntry } from '../../fixtures/entries';
import { listStoredEntries } from '../../fixtures/storedValues';
import {
  getDayCell,
  getShadeLevel,
  listBrewRowLabels,
  logManualBrew,
  openBrewRow,
  renderJournal,
  selectDay,
} from '../../journalActions';
import { press, typeText } from '../../renderApp';

describe('month figures', () => {
  const entries = [
    createEntry({ doseG: 15, rating: 4 }),
    createEntry({ doseG: 18, rating: 5, date: '2027-01-01' }),
    createEntry({ doseG: 20, rating: null }),
    createEntry({ doseG: 30, rating: 1, date: '2026-12-31' }),
  ];

  it.each(['Brews, 3', 'Average rating, 4.5', 'Coffee used, 53 g'])('shows "%s"', async label => {
    await renderJournal({ entries });

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('uses the weight unit of the settings', async () => {
    await renderJournal({ entries, settings: { weightUnit: 'oz' } });

    expect(screen.getByLabelText('Coffee used, 1.9 oz')).toBeOnTheScreen();
  });
});

describe('the selected day', () => {
  it('describes a timed brew with its time of day', async () => {
    await renderJournal({ entries: [createEntry()] });

    expect(listBrewRowLabels()).toEqual([
      'One-cup five pours, 7:00 AM · Huila washed, 15 g · 250 g · 3:00 · 22 clicks, Rated 4 out of 5',
    ]);
  });

  it('describes a manual brew with only the fields that it has', async () => {
    const emptyFields = {
      recipeId: null,
      beanName: '',
      grindSetting: '',
      totalSec: null,
      rating: null,
    };
    await renderJournal({ entries: [createEntry({ source: 'manual', ...emptyFields })] });

    expect(listBrewRowLabels()).toEqual(['Cone dripper, 15 g · 250 g']);
  });

  it('lists only the brews of the tapped day', async () => {
    await renderJournal({
      entries: [createEntry(), createEntry({ date: '2027-01-05', beanName: 'Guji' })],
    });

    await selectDay('January 5');

    expect(listBrewRowLabels()).toEqual([expect.stringContaining('Guji')]);
  });

  it.each([
    ['January 22', 'Yesterday'],
    ['January 21', 'Thursday, January 21'],
  ])('titles %s as "%s"', async (monthDay, expectedTitle) => {
    await renderJournal({ entries: [createEntry()] });

    await selectDay(monthDay);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('shows the "+" hint when it has no brews', async () => {
    await renderJournal({ entries: [createEntry({ date: '2027-01-05' })] });

    expect(screen.getByText('Tap + to log one.')).toBeOnTheScreen();
  });

  it('renders only the first rows of several hundred', async () => {
    await renderJournal({ entries: Array.from({ length: 300 }, () => createEntry()) });

    expect(getDayCell('January 23')).toHaveAccessibleName(/300 brews$/);
    expect(listBrewRowLabels().length).toBeLessThan(20);
  });

  it('stays selected after a visit to another tab', async () => {
    await renderJournal();
    await selectDay('January 5');
    await logManualBrew();

    await press('Brew', 'tab');
    await press('Journal', 'tab');

    expect(getDayCell('January 5')).toBeSelected();
  });

  it('is the date of a brew logged from an empty month', async () => {
    await renderJournal();
    await press('Previous month');

    await press('Log a brew');

    expect(screen.getByRole('button', { name: 'Date: Dec 31, 2026' })).toBeOnTheScreen();
  });
});

describe('after Save in Log Brew', () => {
  async function pickDate(date: string) {
    await press(/^Date: /);
    await typeText('Date picker', date);
  }

  it('returns to the saved day when it is the same as last time', async () => {
    await renderJournal();
    await selectDay('January 20');
    await logManualBrew();
    await press('Previous month');

    await press('Log a brew');
    await pickDate('2027-01-20');
    await typeText('Dose', '15');
    await typeText('Water', '250');
    await press('Save');

    expect(getHeading('January 2027')).toBeOnTheScreen();
    expect(getDayCell('January 20')).toBeSelected();
  });

  describe('with an entry moved from March 1 to February 28', () => {
    const entry = createEntry({ date: '2027-03-01' });

    async function moveEntry() {
      const app = await renderJournal({
        entries: [entry],
        nowMs: new Date(2027, 2, 1, 9).getTime(),
      });
      await openBrewRow();
      await press('Edit brew');
      await pickDate('2027-02-28');
      await press('Save');
      return app;
    }

    it('shades February 28', async () => {
      await moveEntry();

      expect(getShadeLevel('February 28')).toBe(1);
    });

    it('clears March 1', async () => {
      await moveEntry();

      await press('Next month');

      expect(getShadeLevel('March 1')).toBe(0);
    });

    it('keeps createdAt', async () => {
      const { services } = await moveEntry();

      expect(listStoredEntries(services)).toMatchObject([
        { date: '2027-02-28', createdAt: entry.createdAt },
      ]);
    });
  });
});
