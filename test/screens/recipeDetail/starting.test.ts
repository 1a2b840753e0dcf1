import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useDoubleTapGuard';
import { getHeading, openRecipe, renderRecipe } from '../../brewActions';
import { createBrewAt } from '../../fixtures/brews';
import { advanceTime, press, renderApp } from '../../renderApp';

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
