import { act, screen } from '@testing-library/react-native';

import { getHeading, openRecipe } from '../../brewActions';
import { hangForever } from '../../fakes/faults';
import { createBrewAt } from '../../fixtures/brews';
import { HOUR_MS } from '../../fixtures/clock';
import { createEntry } from '../../fixtures/entries';
import { press, renderApp, typeText } from '../../renderApp';

it('returns to the right step and dose after a kill', async () => {
  const { relaunchApp } = await renderApp();
  await openRecipe();
  await typeText('Dose', '30');
  await press('Start brew');
  await press('Skip');

  await relaunchApp(95_000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('0:05 to reach 400 g');
});

it('is still paused after a kill', async () => {
  const { relaunchApp } = await renderApp({ brew: createBrewAt(51) });
  await press('Pause');

  await relaunchApp(300_000);

  expect(screen.getByRole('timer')).toHaveAccessibleName('0:09 to reach 100 g');
});

it('is still stopped after a kill with "Discard or log?" unanswered', async () => {
  const { relaunchApp } = await renderApp({ brew: createBrewAt(50) });
  await press('Stop');

  await relaunchApp(HOUR_MS);

  expect(screen.getByText('Stopped at 0:50')).toBeOnTheScreen();
});

it('shows Done for a brew that ended during the kill', async () => {
  await renderApp({ brew: createBrewAt(600) });

  expect(getHeading('Done')).toBeOnTheScreen();
});

it('offers "Log it?" after a relaunch more than 30 minutes past the end', async () => {
  const { relaunchApp } = await renderApp({ brew: createBrewAt(51) });

  await relaunchApp(HOUR_MS);

  expect(screen.getByText('Log it?')).toBeOnTheScreen();
});

it('offers "Log it?" after a suspension more than 30 minutes past the end', async () => {
  const { suspendApp } = await renderApp({ brew: createBrewAt(51) });

  await suspendApp(HOUR_MS);

  expect(screen.getByText('Log it?')).toBeOnTheScreen();
});

it('opens the brew on a tap on an alert', async () => {
  const { services } = await renderApp({ brew: createBrewAt(51) });
  await press('Hide the timer');

  await act(async () => services.stepAlerts.pressAlert());

  expect(getHeading('Pour to 100 g')).toBeOnTheScreen();
});

it('leaves a hidden timer hidden on a return to the foreground', async () => {
  const { suspendApp } = await renderApp({ brew: createBrewAt(51) });
  await press('Hide the timer');

  await suspendApp(1000);

  expect(getHeading('Good morning')).toBeOnTheScreen();
});

it('shows Done for a hidden brew that ended in the background', async () => {
  const { suspendApp } = await renderApp({ brew: createBrewAt(51) });
  await press('Hide the timer');

  await suspendApp(300_000);

  expect(getHeading('Done')).toBeOnTheScreen();
});

it('drops a snapshot whose entry is already stored', async () => {
  const brew = createBrewAt(600);

  await renderApp({ brew, entries: [createEntry({ id: brew.id })] });

  expect(screen.getByText('Brew again')).toBeOnTheScreen();
});

it('keeps the brew running when the snapshot write hangs', async () => {
  const { services } = await renderApp({ brew: createBrewAt(5) });
  services.storage.setItem.mockImplementation(hangForever);

  await press('Skip');

  expect(getHeading('Swirl gently')).toBeOnTheScreen();
});
