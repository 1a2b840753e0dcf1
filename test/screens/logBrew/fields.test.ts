import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { injectFault } from '../../fakes/faults';
import { createEntry } from '../../fixtures/entries';
import { IMPERIAL_UNITS } from '../../fixtures/localization';
import {
  getField,
  openBackfillForm,
  openEditForm,
  openTimedForm,
  pickRecipe,
  saveForm,
  typeRequiredFigures,
} from '../../logBrewActions';
import { advanceTime, press, typeText } from '../../renderApp';

describe('the rating', () => {
  it('is cleared by a tap on the chosen star', async () => {
    const { services } = await openEditForm(createEntry({ rating: 4 }));

    await press('4 stars', 'radio');

    expect(await saveForm(services)).toMatchObject([{ rating: null }]);
  });
});

describe('the figures', () => {
  it('show their ratio', async () => {
    await openBackfillForm();

    await typeRequiredFigures();

    expect(screen.getByText('Ratio 1:20.8')).toBeOnTheScreen();
  });

  it('keep the stored value when the displayed text is typed again', async () => {
    const entry = createEntry({ waterG: 1000 });
    const { services } = await openEditForm(entry, { settings: IMPERIAL_UNITS });

    await typeText('Water', '35.');
    await typeText('Water', '35.3');

    expect(await saveForm(services)).toMatchObject([{ waterG: 1000 }]);
  });

  it('show no message for an incomplete number', async () => {
    await openBackfillForm();

    await typeText('Water', '2');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('show a message in the display unit on blur', async () => {
    await openBackfillForm({ settings: IMPERIAL_UNITS });
    await typeText('Temperature', '93');

    fireEvent(getField('Temperature'), 'blur');
    await advanceTime(0);

    expect(screen.getByText('Enter a temperature from 158 to 212 °F')).toBeOnTheScreen();
  });
});

describe('the total time', () => {
  it('is rewritten as minutes and seconds on blur', async () => {
    await openBackfillForm();
    await typeText('Total time', '312');

    fireEvent(getField('Total time'), 'blur');
    await advanceTime(0);

    expect(getField('Total time')).toHaveDisplayValue('3:12');
  });
});

describe('the notes', () => {
  it('keep text over the limit and show a message', async () => {
    const notes = 'a'.repeat(1001);
    await openBackfillForm();

    await userEvent.paste(getField('Tasting notes'), notes);

    expect(getField('Tasting notes')).toHaveDisplayValue(notes);
    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 1000 characters');
  });
});

describe('the beans', () => {
  const entries = [
    createEntry({ date: '2027-01-22', beanName: 'Huila washed' }),
    createEntry({ date: '2027-01-21', beanName: 'Tarrazú honey' }),
  ];

  function delayJournalRead({ storage }) {
    injectFault([storage.getAllKeys], 'takes effect late', { delayMs: 1000 });
  }

  it('have no suggestions before an edit', async () => {
    await openBackfillForm({ entries });

    expect(screen.queryByRole('button', { name: /^Use / })).not.toBeOnTheScreen();
  });

  it('are filled by a tap on a suggestion', async () => {
    await openBackfillForm({ entries });
    await userEvent.paste(getField('Beans'), 'tarrazu');

    await press('Use Tarrazú honey');

    expect(getField('Beans')).toHaveDisplayValue('Tarrazú honey');
  });

  it('are prefilled when the journal loads after the form opens', async () => {
    await openTimedForm({ entries, configureServices: delayJournalRead });
    expect(getField('Beans')).toHaveDisplayValue('');

    await advanceTime(1000);

    expect(getField('Beans')).toHaveDisplayValue('Huila washed');
  });

  it('keep typed text when the journal loads after the form opens', async () => {
    await openTimedForm({ entries, configureServices: delayJournalRead });
    await typeText('Beans', 'Nyeri');

    await advanceTime(1000);

    expect(getField('Beans')).toHaveDisplayValue('Nyeri');
  });

  it('stay empty in an edit of an entry without beans', async () => {
    const entry = createEntry({ beanName: '' });

    await openEditForm(entry, { entries: [entry, ...entries] });

    expect(getField('Beans')).toHaveDisplayValue('');
  });
});

describe('the grind setting', () => {
  it('has the last setting of the chosen recipe as its placeholder', async () => {
    await openBackfillForm({
      entries: [
        createEntry({ date: '2027-01-22', recipeId: 'cone-hoffmann-two-cup', grindSetting: '30' }),
        createEntry({ date: '2027-01-21', grindSetting: '' }),
        createEntry({ date: '2027-01-20', grindSetting: '22 clicks' }),
      ],
    });

    await pickRecipe('Cone dripper', 'One-cup five pours');

    expect(screen.getByPlaceholderText('Last: 22 clicks')).toHaveDisplayValue('');
  });
});
