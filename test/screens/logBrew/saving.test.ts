import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { version as getUuidVersion } from 'uuid';

import { STORAGE_TIMEOUT_MS } from '../../../src/services/asyncCalls';
import { ENTRY_KEY_PREFIX } from '../../../src/services/storageFormat';
import type { FakeServices } from '../../fakes/fakeServices';
import { hangForever } from '../../fakes/faults';
import {
  openBackfillForm,
  openTimedForm,
  pickDate,
  saveForm,
  typeRequiredFigures,
} from '../../logBrewActions';
import { advanceTime, press, typeText } from '../../renderApp';

function listWrittenEntryKeys({ storage }: FakeServices) {
  return storage.setItem.mock.calls
    .map(([key]) => key)
    .filter(key => key.startsWith(ENTRY_KEY_PREFIX));
}

describe('Save', () => {
  it('gives a backfill a version 7 id', async () => {
    const { services } = await openBackfillForm();
    await typeRequiredFigures();

    const [entry] = await saveForm(services);

    expect(getUuidVersion(entry.id)).toBe(7);
  });

  it('lands on the picked day, also in another month', async () => {
    await openBackfillForm();
    await typeRequiredFigures();
    await pickDate('2026-12-24');

    await press('Save');

    expect(screen.getByRole('button', { name: /December 24, 2026, 1 brew$/ })).toBeSelected();
  });

  it('writes once on a double tap', async () => {
    const { services } = await openTimedForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(0);

    expect(listWrittenEntryKeys(services)).toHaveLength(1);
  });

  it('is busy while the write is pending', async () => {
    const { services } = await openTimedForm();
    services.storage.setItem.mockImplementationOnce(hangForever);

    await press('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  });

  it('stores the entry on a retry after a failed write', async () => {
    const { services } = await openTimedForm();
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await press('Save');

    expect(await saveForm(services)).toHaveLength(1);
  });

  it('reuses the id on a retry after a timeout', async () => {
    const { services } = await openBackfillForm();
    await typeRequiredFigures();
    services.storage.setItem.mockImplementationOnce(hangForever);
    await press('Save');
    await advanceTime(STORAGE_TIMEOUT_MS);

    const [entry] = await saveForm(services);

    const expectedKey = ENTRY_KEY_PREFIX + entry.id;
    expect(listWrittenEntryKeys(services)).toEqual([expectedKey, expectedKey]);
  });
});

describe('Save with invalid fields', () => {
  beforeEach(async () => {
    await openTimedForm();
    await typeText('Total time', '3.5');
    await typeText('Dose', '55');
  });

  it('shows a message for each', async () => {
    await press('Save');

    expect(screen.getByText('Enter a dose from 5 to 40 g')).toBeOnTheScreen();
    expect(screen.getByText(/^Use two digits for the seconds/)).toBeOnTheScreen();
  });

  it('scrolls to the topmost one', async () => {
    const offsetsByLabel = { Dose: 600, 'Total time': 750 };
    jest.mocked(View.prototype.measureLayout).mockImplementationOnce(function (_parent, onSuccess) {
      onSuccess(0, offsetsByLabel[this.props.children.props.label]);
    });

    await press('Save');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600 });
  });

  it('removes a message as soon as its field is corrected', async () => {
    await press('Save');

    await typeText('Dose', '15,5');

    expect(screen.queryByText(/^Enter a dose/)).not.toBeOnTheScreen();
  });
});

describe('Save with a screen reader', () => {
  it('announces the topmost message first', async () => {
    const { services } = await openBackfillForm();

    await press('Save');

    expect(services.stepFeedback.announceText.mock.calls).toEqual([
      [expect.stringMatching(/^Enter a dose/)],
    ]);
  });
});
