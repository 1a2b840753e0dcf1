import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useDoubleTapGuard';
import { createBrewAt, getHeading, openRecipe } from '../brewActions';
import { createEntry } from '../fixtures/entries';
import { listStoredEntries } from '../fixtures/storedValues';
import { advanceTime, press, renderApp, typeText } from '../renderApp';

async function renderRecipe(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openRecipe();
  return app;
}

describe('dose', () => {
  it.each(['15.5', '15,5', ' 15,5'])('accepts %j', async text => {
    await renderRecipe();

    await typeText('Dose', text);

    expect(screen.getByLabelText('Water, 258 g')).toBeOnTheScreen();
  });

  it.each(['4.9', '41', '', '1..5'])('blocks Start with a message for %j', async text => {
    await renderRecipe();

    await typeText('Dose', text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a dose from 5 to 40 g');
    expect(screen.getByRole('button', { name: 'Start brew' })).toBeDisabled();
  });

  it('returns to the original targets after 17, 23 and 15 g', async () => {
    await renderRecipe();
    const listTargets = () => screen.getAllByText(/^Pour to/).map(text => text.props.children);
    const expectedTargets = listTargets();

    await typeText('Dose', '17');
    await typeText('Dose', '23');
    await typeText('Dose', '15');

    expect(listTargets()).toEqual(expectedTargets);
  });

  it('steps by one gram', async () => {
    await renderRecipe();

    await press('Increase: Dose');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('16');
  });

  it('steps by 0.1 oz in ounces', async () => {
    await renderRecipe({ settings: { weightUnit: 'oz' } });

    await press('Decrease: Dose');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('0.4');
  });

  it("returns to the recipe's exact dose in ounces", async () => {
    await renderRecipe({ settings: { weightUnit: 'oz' } });

    await press('Decrease: Dose');
    await press('Increase: Dose');

    expect(screen.getByLabelText('Water, 8.8 oz')).toBeOnTheScreen();
  });

  it('is refused where it leaves less hot water than an entry can record', async () => {
    const entry = createEntry({
      brewerId: 'carafe',
      recipeId: 'carafe-counter-culture-iced',
      doseG: 30,
      waterG: 241,
      iceG: 119,
    });
    await renderApp({ entries: [entry] });
    await press(/^Brew again,/);

    await typeText('Dose', '5');

    expect(screen.getByRole('alert')).toHaveTextContent(/at least 50 g of hot water/);
  });

  it('names the range in ounces', async () => {
    await renderRecipe({ settings: { weightUnit: 'oz' } });

    await typeText('Dose', '2');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a dose from 0.2 to 1.4 oz');
  });

  it('warns of an overflow without blocking Start', async () => {
    await renderRecipe();

    await typeText('Dose', '35');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Size 02 cone: this much may overflow/);
    expect(screen.getByRole('button', { name: 'Start brew' })).toBeEnabled();
  });
});

describe('"Before you start"', () => {
  it.each([
    ['Glass carafe', 'Japanese-style iced', /^Put 165 g of ice/],
    ['Switch dripper', 'Steep and release', /^Close the switch\.$/],
    ['Switch dripper', 'Hot drip, cool steep', /set aside 64 g of room-temperature water/],
  ])('prepares %s for "%s"', async (brewerName, recipeName, expectedTask) => {
    await renderApp();

    await openRecipe(brewerName, recipeName);

    expect(screen.getByText(expectedTask)).toBeOnTheScreen();
  });
});

describe('"Fine-tune"', () => {
  it('recalculates the water for a changed ratio', async () => {
    await renderRecipe();
    await press(/^Fine-tune/);

    await press('Increase: Ratio');

    expect(screen.getByLabelText('Water, 255 g')).toBeOnTheScreen();
  });

  it("resets to the recipe's own values", async () => {
    await renderRecipe();
    await press(/^Fine-tune/);
    await press('Increase: Ratio');
    await press('Decrease: Temperature');

    await press('Reset to the recipe');

    expect(screen.getByLabelText('Water, 250 g')).toBeOnTheScreen();
    expect(screen.getByLabelText('Temp, 100 °C')).toBeOnTheScreen();
  });

  it('blocks Start for a grind setting over 60 characters', async () => {
    await renderRecipe();
    await press(/^Fine-tune/);

    await typeText('Grind setting', 'x'.repeat(61));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 60 characters');
    expect(screen.getByRole('button', { name: 'Start brew' })).toBeDisabled();
  });

  it('carries its values through the timer into the entry', async () => {
    const { services, suspendApp } = await renderRecipe();
    await press(/^Fine-tune/);
    await press('Increase: Ratio');
    await press('Decrease: Temperature');
    await typeText('Grind setting', '20 clicks');

    await press('Start brew');
    await suspendApp(185_000);
    await advanceTime(2000);
    await press('Save');

    expect(listStoredEntries(services)).toMatchObject([
      { waterG: 255, tempC: 99, grindSetting: '20 clicks' },
    ]);
  });
});

describe('the last brew of the recipe', () => {
  it('prefills the grind setting', async () => {
    await renderRecipe({ entries: [createEntry()] });

    await press(/^Fine-tune/);

    expect(screen.getByLabelText('Grind setting')).toHaveDisplayValue('22 clicks');
  });

  it('gives only a placeholder after advice to change the grind', async () => {
    await renderRecipe({ entries: [createEntry({ tags: ['sour'] })] });

    await press(/^Fine-tune/);

    expect(screen.getByPlaceholderText('22 clicks')).toHaveDisplayValue('');
  });

  it('names the last recorded grind setting after a brew without one', async () => {
    await renderRecipe({
      entries: [createEntry({ date: '2027-01-22' }), createEntry({ grindSetting: '' })],
    });

    expect(screen.getByText(/22 clicks$/)).toBeOnTheScreen();
  });

  it('presets its dose and ratio after advice, so that only one thing changes', async () => {
    await renderRecipe({ entries: [createEntry({ doseG: 16, waterG: 256, tags: ['sour'] })] });

    expect(screen.getByLabelText('Water, 256 g')).toBeOnTheScreen();
  });

  it('offers the advised ratio with one tap', async () => {
    await renderRecipe({ entries: [createEntry({ tags: ['weak'] })] });

    await press('Use 1:16');

    expect(screen.getByLabelText('Water, 240 g')).toBeOnTheScreen();
  });

  it('offers the advised temperature with one tap', async () => {
    await renderRecipe({
      entries: [createEntry({ tags: ['bitter'], totalSec: 130, isTimeMeasured: true })],
    });

    await press('Use 89 °C');

    expect(screen.getByLabelText('Temp, 89 °C')).toBeOnTheScreen();
  });
});

describe('starting while another brew is running', () => {
  beforeEach(async () => {
    await renderApp({ brew: createBrewAt(51, { recipeId: 'cone-rao-spin' }) });
    await press('Hide the timer');
    await openRecipe();
    await press('Start brew');
  });

  it('asks to stop the current brew', () => {
    expect(getHeading('Stop the current brew?')).toBeOnTheScreen();
  });

  it('starts the new brew on "Discard it and start"', async () => {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await press('Discard it and start');

    expect(getHeading('Get ready')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap on Start', async () => {
    await press('Discard it and start');

    expect(getHeading('Stop the current brew?')).toBeOnTheScreen();
  });

  it('opens Log Brew for the current brew on "Stop and log it"', async () => {
    await press('Stop and log it');

    expect(screen.getByDisplayValue('0:51')).toBeOnTheScreen();
  });
});

it('asks "Discard or log?" before replacing a finished brew that is not logged', async () => {
  const brew = createBrewAt(600);
  await renderRecipe({ brew: { ...brew, state: 'finished', endedAt: brew.startedAt + 180_000 } });

  await press('Start brew');

  expect(getHeading('Discard or log?')).toBeOnTheScreen();
});

it('replaces a brew that is still counting in without asking', async () => {
  await renderApp({ brew: createBrewAt(-3, { recipeId: 'cone-rao-spin' }) });
  await press('Hide the timer');
  await openRecipe();

  await press('Start brew');

  expect(screen.getByRole('timer')).toHaveAccessibleName('5 until you start');
});
