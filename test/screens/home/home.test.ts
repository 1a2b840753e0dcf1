import { screen } from '@testing-library/react-native';

import { getHeading } from '../../brewActions';
import { hangForever } from '../../fakes/faults';
import { createBrewAt, createFinishedBrew } from '../../fixtures/brews';
import { createEntry } from '../../fixtures/entries';
import { advanceTime, press, renderApp } from '../../renderApp';

it.each([
  { hour: 7, greeting: 'Good morning' },
  { hour: 12, greeting: 'Good afternoon' },
  { hour: 18, greeting: 'Good evening' },
])('shows $greeting at hour $hour', async ({ hour, greeting }) => {
  await renderApp({ nowMs: new Date(2027, 0, 23, hour).getTime() });

  expect(getHeading(greeting)).toBeOnTheScreen();
});

it('shows the five brewers with their recipe counts', async () => {
  await renderApp();

  expect(
    screen
      .getAllByRole('button', { name: /, \d recipes$/ })
      .map(card => card.props.accessibilityLabel),
  ).toEqual([
    'Cone dripper, 5 recipes',
    'Wave dripper, 5 recipes',
    'Glass carafe, 4 recipes',
    'Folding dripper, 5 recipes',
    'Switch dripper, 5 recipes',
  ]);
});

it("lists a brewer's recipes with their style, author and figures", async () => {
  await renderApp();

  await press(/^Glass carafe,/);

  const expectedLabel =
    'Japanese-style iced, Modern, Counter Culture Coffee · Cold and aromatic, Ratio 1:16.7, Time 3:30, Dose 30 g';
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('is usable while the journal is loading', async () => {
  await renderApp({
    configureServices: ({ storage }) => storage.getAllKeys.mockImplementation(hangForever),
  });

  await press(/^Wave dripper,/);

  expect(getHeading('Wave dripper')).toBeOnTheScreen();
});

describe('"Brew again"', () => {
  it('starts the last brew as it was brewed with one tap', async () => {
    await renderApp({ entries: [createEntry({ doseG: 20, waterG: 300 })] });

    await press('Start One-cup five pours');

    expect(screen.getByLabelText('Next: Bloom: pour to 60 g')).toBeOnTheScreen();
  });

  it("opens Recipe Detail with the entry's ratio from the card", async () => {
    await renderApp({ entries: [createEntry({ doseG: 20, waterG: 300 })] });

    await press(/^Brew again,/);

    expect(screen.getByLabelText('Ratio, 1:15')).toBeOnTheScreen();
  });

  it('offers the whole recipe after a brew that was stopped early', async () => {
    await renderApp({ brew: createBrewAt(96) });
    await press('Stop');
    await press('Log this brew');
    await press('Save');

    await press('Brew', 'tab');

    expect(screen.getByText('15 g · 250 g · 100 °C')).toBeOnTheScreen();
  });

  it('ignores a backfill of an earlier day', async () => {
    const backfill = createEntry({
      date: '2027-01-20',
      recipeId: 'cone-rao-spin',
      createdAt: '2027-01-24T00:00:00.000Z',
    });
    await renderApp({ entries: [createEntry(), backfill] });

    expect(screen.getByRole('button', { name: 'Start One-cup five pours' })).toBeOnTheScreen();
  });

  it('shows the advice from last time', async () => {
    await renderApp({ entries: [createEntry({ tags: ['sour'] })] });

    expect(screen.getByText('Sour last time. Grind a little finer.')).toBeOnTheScreen();
  });

  it('names the ice of an iced recipe', async () => {
    const entry = createEntry({
      brewerId: 'carafe',
      recipeId: 'carafe-counter-culture-iced',
      doseG: 30,
      waterG: 335,
      iceG: 165,
    });
    await renderApp({ entries: [entry] });

    expect(screen.getByText('Needs 165 g of ice')).toBeOnTheScreen();
  });

  it('names the cool water of a recipe with a temperature change', async () => {
    const entry = createEntry({
      brewerId: 'switch',
      recipeId: 'switch-kasuya-hybrid',
      doseG: 20,
      waterG: 280,
      tempC: 90,
    });
    await renderApp({ entries: [entry] });

    expect(screen.getByText('Needs 64 g of cool water')).toBeOnTheScreen();
  });
});

describe('"How was it?"', () => {
  it("opens today's unrated entry for editing", async () => {
    await renderApp({ entries: [createEntry({ rating: null, notes: 'Still too hot' })] });

    await press('How was it?');

    expect(screen.getByDisplayValue('Still too hot')).toBeOnTheScreen();
  });

  it('is offered for an entry without a recipe', async () => {
    await renderApp({ entries: [createEntry({ rating: null, recipeId: null })] });

    expect(screen.getByText('How was it?')).toBeOnTheScreen();
  });

  it.each([{ rating: 4 }, { rating: null, date: '2027-01-22' }])(
    'is not offered for %j',
    async overrides => {
      await renderApp({ entries: [createEntry(overrides)] });

      expect(screen.queryByText('How was it?')).not.toBeOnTheScreen();
    },
  );
});

describe('a brew in progress', () => {
  it('keeps counting on Home', async () => {
    await renderApp({ brew: createBrewAt(51) });
    await press('Hide the timer');

    await advanceTime(2000);

    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  it('reopens from its card', async () => {
    await renderApp({ brew: createBrewAt(51) });
    await press('Hide the timer');

    await press(/^Brewing now/);

    expect(getHeading('Pour to 100 g')).toBeOnTheScreen();
  });

  it('shows Done when its time runs out', async () => {
    await renderApp({ brew: createBrewAt(179) });
    await press('Hide the timer');

    await advanceTime(1000);

    expect(getHeading('Done')).toBeOnTheScreen();
  });
});

it('offers "Log it?" for a finished brew that is not logged', async () => {
  await renderApp({ brew: createFinishedBrew() });

  expect(screen.getByRole('button', { name: /^Log it\?.*Finished in 3:00$/ })).toBeOnTheScreen();
});
