import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useDoubleTapGuard';
import { beginBrew, createBrewAt, getHeading, openRecipe } from '../brewActions';
import { advanceTime, press, renderApp } from '../renderApp';

describe('count-in', () => {
  beforeEach(async () => {
    await renderApp();
    await press(/^Cone dripper,/);
    await press(/^One-cup five pours,/);
    await press('Start brew');
  });

  it('is running after three taps from launch', async () => {
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('3 until you start');
  });

  it('starts the first step on Skip', async () => {
    await press('Skip');

    expect(screen.getByRole('timer')).toHaveAccessibleName('0:10 to reach 50 g');
  });

  it('discards the brew on Stop without asking', async () => {
    await press('Stop');
    await press('Start brew');

    expect(getHeading('Get ready')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('holds the count-in of the first brew until the prompt is answered', async () => {
    let answerPrompt;
    const { services } = await renderApp();
    services.stepAlerts.requestPermission.mockReturnValue(
      new Promise(resolve => (answerPrompt = resolve)),
    );
    await beginBrew();

    answerPrompt('granted');
    await advanceTime(0);
    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('4 until you start');
  });

  it('can be resumed when the prompt never answers', async () => {
    const { services } = await renderApp();
    services.stepAlerts.requestPermission.mockReturnValue(new Promise(() => {}));
    await press('Start One-cup five pours');

    await press('Resume');

    expect(getHeading('Get ready')).toBeOnTheScreen();
  });

  it('starts when the prompt rejects', async () => {
    const { services } = await renderApp();
    services.stepAlerts.requestPermission.mockRejectedValue(new Error('Service unavailable'));

    await press('Start One-cup five pours');

    expect(getHeading('Get ready')).toBeOnTheScreen();
  });

  it('is requested for the first brew only', async () => {
    const { services } = await renderApp();
    await press('Start One-cup five pours');
    await press('Stop');

    await press('Start One-cup five pours');

    expect(services.stepAlerts.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each(['denied', 'exactAlarmDenied'] as const)(
    'opens the system settings from the hint when %s',
    async status => {
      const { services } = await renderApp({
        brew: createBrewAt(5),
        configureServices: ({ stepAlerts }) => (stepAlerts.permissionStatus = status),
      });

      await press(/Turn on$/);

      expect(services.stepAlerts.openPermissionSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('shows no hint when granted', async () => {
    await renderApp({ brew: createBrewAt(5) });

    expect(screen.queryByText(/^Alerts are off/)).not.toBeOnTheScreen();
  });
});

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

describe('Stop', () => {
  beforeEach(async () => {
    await renderApp({ brew: createBrewAt(83) });
    await press('Stop');
  });

  it('asks "Discard or log?" with the time and the water', () => {
    expect(screen.getByText('You stopped at 1:23 with 150 g poured.')).toBeOnTheScreen();
  });

  it('loses no time on "Keep brewing"', async () => {
    await advanceTime(2000);

    await press('Keep brewing');

    expect(screen.getByText('1:25 / 3:00')).toBeOnTheScreen();
  });

  it('returns to Home without a brew on "Discard"', async () => {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await press('Discard');

    expect(screen.getByText('A good first cup')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap, which lands on "Discard"', async () => {
    await advanceTime(300);

    await press('Discard');

    expect(getHeading('Discard or log?')).toBeOnTheScreen();
  });

  it('stays stopped when the question is unanswered past the total time', async () => {
    await advanceTime(300_000);

    expect(screen.getByText('You stopped at 1:23 with 150 g poured.')).toBeOnTheScreen();
  });

  it('logs the time of the tap on Stop', async () => {
    await advanceTime(2000);

    await press('Log this brew');

    expect(screen.getByDisplayValue('1:23')).toBeOnTheScreen();
  });
});

it('asks before discarding a brew after the clock was set back', async () => {
  const { suspendApp } = await renderApp({ brew: createBrewAt(83) });
  await suspendApp(-3_600_000);

  await press('Stop');

  expect(getHeading('Discard or log?')).toBeOnTheScreen();
});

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
