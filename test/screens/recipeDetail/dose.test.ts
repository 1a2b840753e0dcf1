import { screen } from '@testing-library/react-native';

import { renderRecipe } from '../../brewActions';
import { createEntry } from '../../fixtures/entries';
import { press, renderApp, typeText } from '../../renderApp';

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
