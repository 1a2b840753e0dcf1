import { screen } from '@testing-library/react-native';

import { getHeading, openRecipe } from '../../brewActions';
import { createBrewAt } from '../../fixtures/brews';
import { advanceTime, press, renderApp } from '../../renderApp';

describe('steps', () => {
  it('shows the steady-pace weight during a pour', async () => {
    await renderApp({ brew: createBrewAt(51) });

    expect(screen.getByText('70 g')).toBeOnTheScreen();
  });

  it('shows the next step', async () => {
    await renderApp({ brew: createBrewAt(51) });

    expect(screen.getByLabelText('Next: Wait 10 s')).toBeOnTheScreen();
  });

  it('changes the step exactly at its boundary', async () => {
    await renderApp({ brew: createBrewAt(44.3) });

    await advanceTime(699);
    expect(getHeading('Wait')).toBeOnTheScreen();
    await advanceTime(1);
    expect(getHeading('Pour to 100 g')).toBeOnTheScreen();
  });

  it('skips one step on a double tap', async () => {
    await renderApp({ brew: createBrewAt(5) });

    await press('Skip');
    await advanceTime(300);
    await press('Skip');

    expect(screen.getByText('Step 2 of 12')).toBeOnTheScreen();
  });

  it('keeps the instruction visible while paused', async () => {
    await renderApp({ brew: createBrewAt(51) });

    await press('Pause');

    expect(getHeading('Paused')).toBeOnTheScreen();
    expect(screen.getByText('Pour to 100 g')).toBeOnTheScreen();
  });

  it.each([
    { elapsedSec: 30, position: 'Open' },
    { elapsedSec: 80, position: 'Closed' },
  ])('labels the switch $position at $elapsedSec s', async ({ elapsedSec, position }) => {
    await renderApp({ brew: createBrewAt(elapsedSec, { recipeId: 'switch-kasuya-hybrid' }) });

    expect(screen.getByLabelText(`Switch: ${position}`)).toBeOnTheScreen();
  });

  it('commits at most twice a second', async () => {
    const { onCommit } = await renderApp({ brew: createBrewAt(40) });
    onCommit.mockClear();

    for (let elapsedMs = 0; elapsedMs < 10_000; elapsedMs += 100) {
      await advanceTime(100);
    }

    expect(onCommit.mock.calls.length).toBeGreaterThanOrEqual(10);
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(20);
  });
});

describe('header', () => {
  it('changes the step sound', async () => {
    await renderApp({ brew: createBrewAt(5) });

    await press('Step sounds: Chime');
    await press('Voice', 'radio');

    expect(screen.getByRole('button', { name: 'Step sounds: Voice' })).toBeOnTheScreen();
  });

  it('shows the running brew on Home when the timer is hidden', async () => {
    await renderApp();
    await openRecipe();
    await press('Start brew');

    await press('Hide the timer');

    expect(screen.getByRole('button', { name: /^Brewing now/ })).toBeOnTheScreen();
  });
});

describe('wake lock', () => {
  it('is held while the timer is open', async () => {
    const { services } = await renderApp({ brew: createBrewAt(5) });

    expect(services.wakeLock.acquireLock).toHaveBeenCalledTimes(1);
    expect(services.wakeLock.releaseLock).not.toHaveBeenCalled();
  });

  it('is released when the timer is hidden', async () => {
    const { services } = await renderApp({ brew: createBrewAt(5) });

    await press('Hide the timer');

    expect(services.wakeLock.releaseLock).toHaveBeenCalledTimes(1);
  });

  it('does not affect the brew when it is refused', async () => {
    await renderApp({
      brew: createBrewAt(9),
      configureServices: ({ wakeLock }) =>
        wakeLock.acquireLock.mockRejectedValue(new Error('Service unavailable')),
    });

    await advanceTime(1000);

    expect(getHeading('Swirl gently')).toBeOnTheScreen();
  });
});
