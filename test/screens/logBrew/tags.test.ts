import { screen } from '@testing-library/react-native';

import { FLAVOR_TAGS } from '../../../src/domain/tags';
import { createEntry } from '../../fixtures/entries';
import { getField, openEditForm, openTimedForm, saveForm } from '../../logBrewActions';
import { press, typeText } from '../../renderApp';

async function typeCustomTag(text: string) {
  await press(/^More flavors/);
  await typeText('Your own tag', text);
}

function getTag(name: string) {
  return screen.getByRole('checkbox', { name });
}

describe('tags', () => {
  it('stores preset tags as ids', async () => {
    const { services } = await openTimedForm();

    await press('Fruity', 'checkbox');
    await press('Sour', 'checkbox');

    expect(await saveForm(services)).toMatchObject([{ tags: ['fruity', 'sour'] }]);
  });

  it('keeps a deselected custom tag of the entry listed', async () => {
    await openEditForm(createEntry({ tags: ['Jasmine'] }));

    await press('Jasmine', 'checkbox');

    expect(getTag('Jasmine')).not.toBeChecked();
  });

  it('moves an added tag from the field to the list', async () => {
    await openTimedForm();
    await typeCustomTag('Jasmine');

    await press('Add tag');

    expect(getTag('Jasmine')).toBeChecked();
    expect(getField('Your own tag')).toHaveDisplayValue('');
  });

  it('stores a tag that is typed but not added', async () => {
    const { services } = await openTimedForm();

    await typeCustomTag('Jasmine');

    expect(await saveForm(services)).toMatchObject([{ tags: ['Jasmine'] }]);
  });

  it('selects the preset tag that a typed tag equals', async () => {
    await openTimedForm();
    await typeCustomTag(' SOUR ');

    await press('Add tag');

    expect(getTag('Sour')).toBeChecked();
  });

  it('selects the tag of another entry that a typed tag equals', async () => {
    await openTimedForm({ entries: [createEntry({ tags: ['Crème brûlée'] })] });
    await typeCustomTag('cremebrulee');

    await press('Add tag');

    expect(getTag('Crème brûlée')).toBeChecked();
  });

  it('stores a selected tag once when it is typed again', async () => {
    const { services } = await openEditForm(createEntry({ tags: ['Jasmine'] }));

    await typeCustomTag('jasmine');

    expect(await saveForm(services)).toMatchObject([{ tags: ['Jasmine'] }]);
  });

  it('blocks Save with a message for an eleventh tag', async () => {
    const entry = createEntry({ tags: [...FLAVOR_TAGS] });
    const { services } = await openEditForm(entry);

    await typeCustomTag('Jasmine');

    expect(await saveForm(services)).toEqual([entry]);
    expect(screen.getByRole('alert')).toHaveTextContent('Choose at most 10 tags');
  });

  it('blocks Save with a message for a typed tag that is too long', async () => {
    const { services } = await openTimedForm();

    await typeCustomTag('a'.repeat(25));

    expect(await saveForm(services)).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 24 characters');
  });
});
