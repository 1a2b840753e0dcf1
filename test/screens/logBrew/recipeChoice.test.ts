import { screen } from '@testing-library/react-native';

import { createEntry } from '../../fixtures/entries';
import {
  getField,
  openBackfillForm,
  openEditForm,
  pickRecipe,
  saveForm,
} from '../../logBrewActions';
import { press, typeText } from '../../renderApp';

describe('choosing a recipe', () => {
  it('fills the empty figures', async () => {
    const { services } = await openBackfillForm();

    await pickRecipe('Glass carafe', 'Japanese-style iced');

    expect(await saveForm(services)).toMatchObject([
      { brewerId: 'carafe', doseG: 30, waterG: 335, iceG: 165, tempC: 93, totalSec: 210 },
    ]);
  });

  it('scales the water to a typed dose', async () => {
    await openBackfillForm();
    await typeText('Dose', '17');

    await pickRecipe('Cone dripper', 'One-cup five pours');

    expect(getField('Water')).toHaveDisplayValue('283');
  });

  it('scales its water to a dose that is typed afterwards', async () => {
    await openBackfillForm();
    await pickRecipe('Cone dripper', 'One-cup five pours');

    await typeText('Dose', '17');

    expect(getField('Water')).toHaveDisplayValue('283');
  });

  it('scales the dose to typed water', async () => {
    await openBackfillForm();
    await typeText('Water', '500');

    await pickRecipe('Cone dripper', 'One-cup five pours');

    expect(getField('Dose')).toHaveDisplayValue('30');
  });

  it('removes its ice on "No recipe"', async () => {
    const { services } = await openBackfillForm();
    await pickRecipe('Glass carafe', 'Japanese-style iced');

    await pickRecipe('Cone dripper', 'No recipe');

    expect(await saveForm(services)).toMatchObject([{ iceG: null }]);
  });

  it('keeps a typed figure', async () => {
    await openBackfillForm();
    await typeText('Water', '240');

    await pickRecipe('Cone dripper', 'One-cup five pours');

    expect(getField('Water')).toHaveDisplayValue('240');
  });

  it('keeps the stored figures of an entry', async () => {
    const { services } = await openEditForm(createEntry({ doseG: 15, waterG: 240 }));

    await pickRecipe('Cone dripper', 'Two-pour classic');

    expect(await saveForm(services)).toMatchObject([{ doseG: 15, waterG: 240 }]);
  });

  it('replaces the figures that an earlier choice filled', async () => {
    const { services } = await openBackfillForm();
    await pickRecipe('Glass carafe', 'Japanese-style iced');

    await pickRecipe('Cone dripper', 'One-cup five pours');

    expect(await saveForm(services)).toMatchObject([{ doseG: 15, waterG: 250, iceG: null }]);
  });

  it('marks a time that it fills as unmeasured', async () => {
    const { services } = await openEditForm(createEntry({ totalSec: 200, isTimeMeasured: true }));
    await typeText('Total time', '');

    await pickRecipe('Cone dripper', 'One-cup five pours');

    expect(await saveForm(services)).toMatchObject([{ totalSec: 180, isTimeMeasured: false }]);
  });

  it('removes the messages of the figures that it fills', async () => {
    await openBackfillForm();
    await press('Save');

    await pickRecipe('Cone dripper', 'One-cup five pours');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('choosing a brewer', () => {
  beforeEach(async () => {
    await openEditForm(createEntry());
    await press(/^Brewer and recipe:/);
  });

  it('clears the recipe of another brewer', async () => {
    await press('Wave dripper', 'radio');

    expect(screen.getByRole('radio', { name: 'No recipe' })).toBeChecked();
  });

  it('restores the recipe on a return to its brewer', async () => {
    await press('Wave dripper', 'radio');

    await press('Cone dripper', 'radio');

    expect(screen.getByRole('radio', { name: 'One-cup five pours' })).toBeChecked();
  });

  it('keeps the recipe of the same brewer', async () => {
    await press('Cone dripper', 'radio');

    expect(screen.getByRole('radio', { name: 'One-cup five pours' })).toBeChecked();
  });
});

describe('the ice field', () => {
  it('is absent where neither the entry nor its recipe has ice', async () => {
    await openEditForm(createEntry());

    expect(screen.queryByLabelText('Ice')).not.toBeOnTheScreen();
  });

  it('stays when the ice of an entry is cleared', async () => {
    await openEditForm(createEntry({ iceG: 100 }));

    await typeText('Ice', '');

    expect(getField('Ice')).toHaveDisplayValue('');
  });
});
