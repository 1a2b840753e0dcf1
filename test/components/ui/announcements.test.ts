import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../fakes/fakeServices';
import { renderJournal } from '../../journalActions';
import { openBackfillForm, typeRequiredFigures } from '../../logBrewActions';
import { advanceTime, press, renderApp, typeText } from '../../renderApp';
import { importBackup, renderSettings } from '../../settingsActions';

const DOSE_MESSAGE = 'Enter a dose from 5 to 40\u00a0g';
const WATER_MESSAGE = 'Enter water from 50 to 1000\u00a0g';

function listAnnouncements({ stepFeedback }: FakeServices) {
  return stepFeedback.announceText.mock.calls.flat();
}

it('announces a field error once while the user keeps typing', async () => {
  const { services } = await renderApp();
  await press(/^A good first cup/);

  await typeText('Dose', '55');
  await typeText('Dose', '555');

  expect(listAnnouncements(services)).toEqual([DOSE_MESSAGE]);
});

it('joins the errors of one submit into one announcement', async () => {
  const { services } = await openBackfillForm();

  await press('Save');

  expect(listAnnouncements(services)).toEqual([`${DOSE_MESSAGE}\n${WATER_MESSAGE}`]);
});

it('repeats the remaining error on the next submit', async () => {
  const { services } = await openBackfillForm();
  await press('Save');
  services.stepFeedback.announceText.mockClear();

  await typeText('Dose', '15');
  await press('Save');

  expect(listAnnouncements(services)).toEqual([WATER_MESSAGE]);
});

it('announces a failed save', async () => {
  const { services } = await openBackfillForm();
  await typeRequiredFigures();
  services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await press('Save');

  expect(listAnnouncements(services)).toEqual([expect.stringMatching(/^Couldn’t save this brew/)]);
});

it('announces a failed journal read', async () => {
  const { services } = await renderJournal({
    configureServices: ({ storage }) =>
      storage.getAllKeys.mockRejectedValue(new Error('Read failed')),
  });

  expect(listAnnouncements(services)).toEqual(['Couldn’t open your journal']);
});

it('announces the title of a sheet once it is shown', async () => {
  const { services } = await renderSettings();
  await importBackup(services, 'Shopping list');

  fireEvent(screen.getByRole('heading', { name: 'Can’t restore this file' }), 'show');
  await advanceTime(0);

  expect(listAnnouncements(services)).toEqual(['Can’t restore this file']);
});

it('announces a month only when it changes', async () => {
  const { services } = await renderJournal();

  await press('Previous month');

  expect(listAnnouncements(services)).toEqual(['December 2026']);
});
