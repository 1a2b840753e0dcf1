import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { getHeading } from '../../brewActions';
import { createFinishedBrew } from '../../fixtures/brews';
import { createEntry } from '../../fixtures/entries';
import { listStoredEntries } from '../../fixtures/storedValues';
import { getField, openBackfillForm, openEditForm, openTimedForm } from '../../logBrewActions';
import { press, typeText } from '../../renderApp';

describe('leaving a backfill', () => {
  it('does not ask when nothing was entered', async () => {
    await openBackfillForm({ entries: [createEntry()] });

    await press('Close');

    expect(getHeading('Journal')).toBeOnTheScreen();
  });

  it('does not ask when the input was undone', async () => {
    await openBackfillForm();
    await typeText('Dose', '12');
    await typeText('Dose', '');

    await press('Close');

    expect(getHeading('Journal')).toBeOnTheScreen();
  });

  it('asks when only a custom tag is typed', async () => {
    await openBackfillForm();
    await press(/^More flavors/);
    await typeText('Your own tag', 'Jasmine');

    await press('Close');

    expect(getHeading('Discard this brew?')).toBeOnTheScreen();
  });

  it('asks on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openBackfillForm();
    await typeText('Dose', '12');
    const [, handleBackPress] = addListener.mock.lastCall;
    addListener.mockRestore();

    await act(async () => handleBackPress());

    expect(getHeading('Discard this brew?')).toBeOnTheScreen();
  });

  it('keeps the input on "Keep editing"', async () => {
    await openBackfillForm();
    await typeText('Dose', '12');
    await press('Close');

    await press('Keep editing');

    expect(getField('Dose')).toHaveDisplayValue('12');
  });

  it('does not discard an unlogged timed brew', async () => {
    await openBackfillForm({ brew: createFinishedBrew() });
    await typeText('Dose', '12');
    await press('Close');

    await press('Discard brew');
    await press('Brew', 'tab');

    expect(screen.getByText('Log it?')).toBeOnTheScreen();
  });
});

describe('leaving an edit', () => {
  it('keeps the stored entry on "Discard changes"', async () => {
    const entry = createEntry();
    const { services } = await openEditForm(entry);
    await press('1 star', 'radio');
    await press('Close');

    await press('Discard changes');

    expect(screen.getByRole('button', { name: 'Brew again' })).toBeOnTheScreen();
    expect(listStoredEntries(services)).toEqual([entry]);
  });
});

describe('leaving a timed brew', () => {
  it('asks even when nothing was entered', async () => {
    await openTimedForm();

    await press('Close');

    expect(getHeading('Leave without saving?')).toBeOnTheScreen();
  });

  it('warns that input is not kept for later', async () => {
    await openTimedForm();
    await typeText('Tasting notes', 'Peach');

    await press('Close');

    expect(screen.getByText(/what you entered here won’t be kept/)).toBeOnTheScreen();
  });

  it('shows "Log it?" on Home after "Keep for later"', async () => {
    await openTimedForm();
    await press('Close');

    await press('Keep for later');

    expect(screen.getByText('Log it?')).toBeOnTheScreen();
  });

  it('drops the brew on "Discard brew"', async () => {
    await openTimedForm();
    await press('Close');

    await press('Discard brew');

    expect(screen.getByText('A good first cup')).toBeOnTheScreen();
  });
});
