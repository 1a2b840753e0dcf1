import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { getHeading, openRecipe } from '../brewActions';
import { createBrewAt } from '../fixtures/brews';
import { createEntry } from '../fixtures/entries';
import { normalizeSpaces } from '../fixtures/localization';
import { listStoredEntries } from '../fixtures/storedValues';
import { advanceTime, press, renderApp } from '../renderApp';
import { renderSettings } from '../settingsActions';

async function chooseImperialUnits() {
  await press('Ounces', 'radio');
  await press('Fahrenheit', 'radio');
}

async function chooseOption(rowName: RegExp, optionName: string) {
  await press(rowName);
  await press(optionName, 'radio');
}

function getStatusBarStyle() {
  return screen.UNSAFE_getByType(StatusBar).props.barStyle;
}

describe('check 8: switching to oz and °F', () => {
  const entry = createEntry({ doseG: 15, tempC: 93 });

  it('shows a recipe of 15 g at 93 °C as 0.5 oz and 199 °F', async () => {
    await renderSettings({ entries: [entry] });

    await chooseImperialUnits();
    await press('Back');
    await press(/^Brew again/);

    expect(screen.getByHintText('oz')).toHaveDisplayValue('0.5');
    expect(screen.getByLabelText('Temp, 199 °F')).toBeOnTheScreen();
  });

  it('leaves stored entries unchanged', async () => {
    const { services } = await renderSettings({ entries: [entry] });

    await chooseImperialUnits();

    expect(listStoredEntries(services)).toEqual([entry]);
  });
});

describe('a changed setting applies at once', () => {
  it('applies the theme to the status bar and to what the system draws', async () => {
    const { services } = await renderSettings();

    await press('Dark', 'radio');

    expect(getStatusBarStyle()).toBe('light-content');
    expect(services.systemAppearance.applyTheme).toHaveBeenLastCalledWith('dark');
  });

  it('translates the open screen', async () => {
    await renderSettings();

    await chooseOption(/^Language/, 'Deutsch');

    expect(getHeading('Einstellungen')).toBeOnTheScreen();
  });

  describe('during a brew', () => {
    let services;

    beforeEach(async () => {
      ({ services } = await renderApp({ brew: createBrewAt(9) }));
      await press('Hide the timer');
      await press('Settings');
    });

    it('converts the weights on the Lock Screen', async () => {
      await press('Ounces', 'radio');

      const [timeline] = services.liveActivity.syncActivity.mock.lastCall;
      expect(normalizeSpaces(timeline.steps[0].title)).toContain('1.8 oz');
    });

    it('speaks the next step', async () => {
      await chooseOption(/^Step sounds/, 'Voice');
      await advanceTime(1000);

      expect(services.stepFeedback.speakText).toHaveBeenCalledWith(
        expect.stringContaining('Swirl'),
        'en-US',
      );
    });
  });
});

describe('after a relaunch', () => {
  it('applies the chosen theme and no other', async () => {
    const { services, relaunchApp } = await renderSettings();
    await press('Dark', 'radio');
    services.systemAppearance.applyTheme.mockClear();

    await relaunchApp();

    expect(getStatusBarStyle()).toBe('light-content');
    expect(services.systemAppearance.applyTheme.mock.calls).toEqual([['dark']]);
  });

  it('keeps the units', async () => {
    const { relaunchApp } = await renderSettings();
    await chooseImperialUnits();

    await relaunchApp();
    await openRecipe();

    expect(screen.getByLabelText('Water, 8.8 oz')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Temp, \d+ °F$/)).toBeOnTheScreen();
  });

  it('keeps the language', async () => {
    const { relaunchApp } = await renderSettings();
    await chooseOption(/^Language/, 'Deutsch');

    await relaunchApp();

    expect(getHeading('Guten Morgen')).toBeOnTheScreen();
  });

  it('keeps the step sound', async () => {
    const { relaunchApp } = await renderSettings();
    await chooseOption(/^Step sounds/, 'Off');

    await relaunchApp();
    await press('Settings');

    expect(screen.getByRole('button', { name: 'Step sounds, Off' })).toBeOnTheScreen();
  });

  it('keeps usage data off', async () => {
    const { relaunchApp } = await renderSettings();
    await press('Anonymous usage data', 'switch');

    await relaunchApp();
    await press('Settings');

    expect(screen.getByRole('switch', { name: 'Anonymous usage data' })).not.toBeChecked();
  });
});
