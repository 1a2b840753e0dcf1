/** @jest-environment ./test/timeZoneEnvironment.js */
import { createDateFormatters } from '../../src/i18n/dateFormatters';
import { EAST_TIME_ZONE, TIME_ZONES, WEST_TIME_ZONE } from '../fixtures/timeZones';

it.each(TIME_ZONES)('formats a local date as the same day in %s', timeZone => {
  setTimeZone(timeZone);
  const { formatDate } = createDateFormatters('en-US', false);

  expect(formatDate('2027-09-05', 'full')).toBe('Sunday, September 5, 2027');
});

it('capitalizes a date that starts with a lowercase name', () => {
  expect(createDateFormatters('fr', true).formatDate('2027-01-01', 'monthYear')).toBe(
    'Janvier 2027',
  );
});

it('separates AM with a space that the bundled fonts have', () => {
  setTimeZone(WEST_TIME_ZONE);
  const { formatTimeOfDay } = createDateFormatters('en-US', false);

  expect(formatTimeOfDay('2027-01-23T15:42:00Z')).toMatch(/^7:42[ \u00a0]AM$/);
});

it('formats the time of day in the new zone after travel', () => {
  setTimeZone(WEST_TIME_ZONE);
  const { formatTimeOfDay } = createDateFormatters('en-US', true);
  formatTimeOfDay('2027-01-23T02:42:00Z');

  setTimeZone(EAST_TIME_ZONE);

  expect(formatTimeOfDay('2027-01-23T02:42:00Z')).toBe('15:42');
});

it('applies the UTC offset of each side of a daylight-saving change', () => {
  setTimeZone(WEST_TIME_ZONE);
  const { formatTimeOfDay } = createDateFormatters('en-US', true);

  expect(['2027-03-13T20:00:00Z', '2027-03-14T20:00:00Z'].map(formatTimeOfDay)).toEqual([
    '12:00',
    '13:00',
  ]);
});
