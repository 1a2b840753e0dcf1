import { screen } from '@testing-library/react-native';

import { DONE_VIEW_DURATION_MS } from '../../src/screens/BrewTimerScreen';
import { beginBrew, getHeading } from '../brewActions';
import { createBrewAt } from '../fixtures/brews';
import { LAUNCH_TIME_MS } from '../fixtures/clock';
import { createEntry } from '../fixtures/entries';
import { IMPERIAL_UNITS } from '../fixtures/localization';
import { getShadeLevel } from '../journalActions';
import {
  getField,
  openBackfillForm,
  openEditForm,
  openTimedForm,
  pickDate,
  saveForm,
  typeRequiredFigures,
} from '../logBrewActions';
import { advanceTime, press, renderApp, typeText } from '../renderApp';

describe('check 5: a brew finishes', () => {
  async function finishBrew() {
    const app = await renderApp();
    await beginBrew();
    await app.suspendApp(179_000);
    await advanceTime(1000);
    await advanceTime(DONE_VIEW_DURATION_MS);
    return app;
  }

  it('opens Log Brew with the recipe, dose, water and date', async () => {
    await finishBrew();

    expect(getHeading('Log brew')).toBeOnTheScreen();
    expect(screen.getByText('One-cup five pours')).toBeOnTheScreen();
    expect(getField('Dose')).toHaveDisplayValue('15');
    expect(getField('Water')).toHaveDisplayValue('250');
    expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
  });

  it('shades today at level 1 after Save', async () => {
    await finishBrew();

    await press('Save');

    expect(getShadeLevel('January 23')).toBe(1);
  });

  it('stores a rating after two taps', async () => {
    const { services } = await finishBrew();

    await press('4 stars', 'radio');

    expect(await saveForm(services)).toMatchObject([{ source: 'timer', rating: 4 }]);
  });
});

describe('check 7: picking tomorrow', () => {
  it('blocks Save with a date message', async () => {
    const { services } = await openTimedForm();

    await pickDate('2027-01-24');

    expect(await saveForm(services)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date');
  });

  it('saves once the date is corrected', async () => {
    const { services } = await openTimedForm();
    await pickDate('2027-01-24');
    await press('Save');

    await pickDate('2027-01-22');

    expect(await saveForm(services)).toMatchObject([{ date: '2027-01-22' }]);
  });
});

describe('logging a brew', () => {
  it('shows 2:42 after a tap on Done at 162 s', async () => {
    await renderApp({ brew: createBrewAt(162) });

    await press('Done');
    await advanceTime(DONE_VIEW_DURATION_MS);

    expect(getField('Total time')).toHaveDisplayValue('2:42');
  });

  it('shows 100 g and 0:50 an hour after a stop at 50 s', async () => {
    const { relaunchApp } = await renderApp({ brew: createBrewAt(50) });
    await press('Stop');
    await press('Log this brew');

    await relaunchApp(60 * 60_000);
    await press('Log this brew');

    expect(getField('Water')).toHaveDisplayValue('100');
    expect(getField('Total time')).toHaveDisplayValue('0:50');
  });

  it('blocks Save with a message for a total time of -5', async () => {
    const { services } = await openTimedForm();

    await typeText('Total time', '-5');

    expect(await saveForm(services)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter minutes and seconds/);
  });

  it('shows a ratio of 1:20.8 after a relaunch for 12 g, 250 g and no recipe', async () => {
    const { relaunchApp } = await openBackfillForm();
    await typeRequiredFigures();
    await press('Save');

    await relaunchApp();
    await press('Journal', 'tab');
    await press(/^Cone dripper,/);

    expect(screen.getByText('1:20.8')).toBeOnTheScreen();
  });

  it('shows an error and keeps the input when the write fails', async () => {
    const { services } = await openTimedForm();
    await typeText('Tasting notes', 'Peach');
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save this brew/);
    expect(getField('Tasting notes')).toHaveDisplayValue('Peach');
  });

  it('changes only notes and updatedAt when the notes are edited in oz and °F', async () => {
    const entry = createEntry({ doseG: 15, waterG: 1000, tempC: 93 });
    const { services } = await openEditForm(entry, { settings: IMPERIAL_UNITS });

    await typeText('Tasting notes', 'Peach');

    expect(await saveForm(services)).toEqual([
      { ...entry, notes: 'Peach', updatedAt: new Date(LAUNCH_TIME_MS).toISOString() },
    ]);
  });
});
