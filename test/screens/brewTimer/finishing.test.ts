import { screen } from '@testing-library/react-native';

import { DONE_VIEW_DURATION_MS } from '../../../src/screens/BrewTimerScreen';
import { getHeading } from '../../brewActions';
import { createBrewAt } from '../../fixtures/brews';
import { getField } from '../../logBrewActions';
import { advanceTime, press, renderApp, typeText } from '../../renderApp';

describe('finish', () => {
  it('shows Done when the control is tapped on the last step', async () => {
    await renderApp({ brew: createBrewAt(162) });

    await press('Done');

    expect(screen.getByLabelText('Time, 2:42')).toBeOnTheScreen();
  });

  it('shows Done when the time runs out', async () => {
    await renderApp({ brew: createBrewAt(179) });

    await advanceTime(1000);

    expect(getHeading('Done')).toBeOnTheScreen();
  });

  it('opens Log Brew 2 s after Done', async () => {
    await renderApp({ brew: createBrewAt(162) });
    await press('Done');

    await advanceTime(2000);

    expect(getHeading('Log brew')).toBeOnTheScreen();
  });
});

describe('a finish while a backfill is open', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({ brew: createBrewAt(170) });
    await press('Hide the timer');
    await press('Journal', 'tab');
    await press('Log a brew for the selected day');
    await typeText('Dose', '12');
  });

  async function finishBrew() {
    await app.suspendApp(20_000);
    await advanceTime(DONE_VIEW_DURATION_MS);
  }

  it('returns to the input of the backfill after Save', async () => {
    await finishBrew();

    await press('Save');

    expect(getField('Dose')).toHaveDisplayValue('12');
  });

  it('returns to the input of the backfill after "Keep for later"', async () => {
    await finishBrew();
    await press('Close');

    await press('Keep for later');

    expect(getField('Dose')).toHaveDisplayValue('12');
  });

  it('closes an open sheet', async () => {
    await press('Close');
    const sheetTitle = getHeading('Discard this brew?');

    await finishBrew();

    expect(sheetTitle).not.toBeOnTheScreen();
  });

  it('closes an open date picker', async () => {
    await press(/^Date:/);
    const datePicker = getField('Date picker');

    await finishBrew();

    expect(datePicker).not.toBeOnTheScreen();
  });
});
