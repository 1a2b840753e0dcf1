/** @jest-environment ./test/timeZoneEnvironment.js */
import { isLocalDate, parseLocalDate, toLocalDate } from '../../src/domain/localDate';
import {
  DST_DATES,
  EAST_TIME_ZONE,
  MIDNIGHT_DST_TIME_ZONE,
  TIME_ZONES,
  WEST_TIME_ZONE,
} from '../fixtures/timeZones';

it.each([
  [WEST_TIME_ZONE, '2027-01-01T03:00Z', '2026-12-31'],
  [EAST_TIME_ZONE, '2026-12-31T12:00Z', '2027-01-01'],
])('in %s, dates %s as %s', (timeZone, timestamp, expectedDate) => {
  setTimeZone(timeZone);

  expect(toLocalDate(Date.parse(timestamp))).toBe(expectedDate);
});

it.each([
  [WEST_TIME_ZONE, '2027-03-14', '2027-03-14T08:00Z'],
  [WEST_TIME_ZONE, '2027-03-15', '2027-03-15T07:00Z'],
  [EAST_TIME_ZONE, '2027-01-23', '2027-01-22T11:00Z'],
  [MIDNIGHT_DST_TIME_ZONE, '2027-09-05', '2027-09-05T04:00Z'],
])('in %s, starts %s at %s', (timeZone, localDate, expectedTimestamp) => {
  setTimeZone(timeZone);

  expect(parseLocalDate(localDate)).toEqual(new Date(expectedTimestamp));
});

it.each(TIME_ZONES)('round-trips the dates of daylight-saving changes in %s', timeZone => {
  setTimeZone(timeZone);

  expect(DST_DATES.map(date => toLocalDate(parseLocalDate(date)))).toEqual(DST_DATES);
});

it.each(TIME_ZONES)('accepts the dates of daylight-saving changes in %s', timeZone => {
  setTimeZone(timeZone);

  expect(DST_DATES.filter(isLocalDate)).toEqual(DST_DATES);
});

it('accepts February 29 of a leap year', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
});

it.each(['2027-02-29', '2027-13-01', '2027-1-5', '2027-01-23T07:00', ''])('rejects "%s"', text => {
  expect(isLocalDate(text)).toBe(false);
});
