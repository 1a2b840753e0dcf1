import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useDoubleTapGuard';
import { getHeading } from '../../brewActions';
import { createBrewAt } from '../../fixtures/brews';
import { advanceTime, press, renderApp } from '../../renderApp';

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
