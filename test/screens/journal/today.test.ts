/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { getHeading } from '../../brewActions';
import { HOUR_MS } from '../../fixtures/clock';
import { createEntry } from '../../fixtures/entries';
import { listStoredEntries } from '../../fixtures/storedValues';
import { EAST_TIME_ZONE, WEST_TIME_ZONE } from '../../fixtures/timeZones';
import {
  getDayCell,
  getShadeLevel,
  listBrewRowLabels,
  logManualBrew,
  renderJournal,
  selectDay,
} from '../../journalActions';
import { advanceTime, press } from '../../renderApp';

describe.each([WEST_TIME_ZONE, EAST_TIME_ZONE])('one second before midnight in %s', timeZone => {
  function renderBeforeMidnight(date: string) {
    setTimeZone(timeZone);
    return renderJournal({ nowMs: Date.parse(`${date}T23:59:59`) });
  }

  it('logs a brew on the local date', async () => {
    const { services } = await renderBeforeMidnight('2027-01-23');

    await logManualBrew();

    expect(listStoredEntries(services)).toMatchObject([{ date: '2027-01-23' }]);
  });

  it('follows today into the next month', async () => {
    await renderBeforeMidnight('2027-01-31');

    await advanceTime(1000);

    expect(getHeading('February 2027')).toBeOnTheScreen();
    expect(getDayCell('February 1')).toBeSelected();
  });

  it('follows today after a brew was saved on it', async () => {
    await renderBeforeMidnight('2027-01-23');
    await logManualBrew();

    await advanceTime(1000);

    expect(getDayCell('January 24')).toBeSelected();
  });

  it('keeps a chosen earlier day', async () => {
    await renderBeforeMidnight('2027-01-23');
    await selectDay('January 5');

    await advanceTime(1000);

    expect(getDayCell('January 5')).toBeSelected();
  });
});

describe('across a daylight-saving change', () => {
  it.each([
    ['2027-03-14', 23, 'March 15'],
    ['2027-11-07', 24, 'November 7'],
  ])('from the start of %s, %i hours later it is %s', async (date, hourCount, expectedDay) => {
    setTimeZone(WEST_TIME_ZONE);
    const { suspendApp } = await renderJournal({ nowMs: Date.parse(`${date}T00:00`) });

    await suspendApp(hourCount * HOUR_MS);

    expect(getDayCell(expectedDay)).toBeSelected();
  });
});

describe('after travel', () => {
  /** The journey starts on January 23 in the west and on January 24 in the east. */
  async function renderAfterTravel(origin: string, destination: string, brewDate: string) {
    setTimeZone(origin);
    const { suspendApp } = await renderJournal({
      nowMs: Date.parse('2027-01-23T20:00Z'),
      entries: [createEntry({ date: brewDate })],
    });
    setTimeZone(destination);
    await suspendApp(HOUR_MS);
  }

  it('moves today forward in the east', async () => {
    await renderAfterTravel(WEST_TIME_ZONE, EAST_TIME_ZONE, '2027-01-23');

    expect(getDayCell('January 24')).toBeSelected();
  });

  it('keeps a brew on the date that it was logged on', async () => {
    await renderAfterTravel(WEST_TIME_ZONE, EAST_TIME_ZONE, '2027-01-23');

    expect(getShadeLevel('January 23')).toBe(1);
  });

  it('moves today back in the west', async () => {
    await renderAfterTravel(EAST_TIME_ZONE, WEST_TIME_ZONE, '2027-01-24');

    expect(getDayCell('January 23')).toBeSelected();
  });

  it('still lists a brew whose date is now tomorrow', async () => {
    await renderAfterTravel(EAST_TIME_ZONE, WEST_TIME_ZONE, '2027-01-24');

    await selectDay('January 24');

    expect(listBrewRowLabels()).toHaveLength(1);
  });

  it('dates a new brew no later than today', async () => {
    await renderAfterTravel(EAST_TIME_ZONE, WEST_TIME_ZONE, '2027-01-24');
    await selectDay('January 24');

    await press('Log a brew for the selected day');

    expect(screen.getByRole('button', { name: 'Date: Today' })).toBeOnTheScreen();
  });
});
