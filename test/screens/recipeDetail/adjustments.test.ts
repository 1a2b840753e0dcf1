import { screen } from '@testing-library/react-native';

import { DONE_VIEW_DURATION_MS } from '../../../src/screens/BrewTimerScreen';
import { renderRecipe } from '../../brewActions';
import { createEntry } from '../../fixtures/entries';
import { listStoredEntries } from '../../fixtures/storedValues';
import { advanceTime, press, typeText } from '../../renderApp';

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
    await advanceTime(DONE_VIEW_DURATION_MS);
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
