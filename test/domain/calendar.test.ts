/** @jest-environment ./test/timeZoneEnvironment.js */
import {
  getLastDate,
  getMonthIndex,
  listMonthWeeks,
  shiftDate,
  shiftMonth,
} from '../../src/domain/calendar';
import { DST_DATES, TIME_ZONES } from '../fixtures/timeZones';

const DAY_MS = 86_400_000;

/** The reference implementation works in UTC, where every day has 24 hours. */
function shiftInUtc(date: string, dayOffset: number) {
  return new Date(Date.parse(date) + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

describe.each(TIME_ZONES)('in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    { month: '2026-02', firstWeekday: 0, firstDate: '2026-02-01', weekCount: 4 },
    { month: '2026-02', firstWeekday: 1, firstDate: '2026-01-26', weekCount: 5 },
    { month: '2027-01', firstWeekday: 6, firstDate: '2026-12-26', weekCount: 6 },
    { month: '2027-03', firstWeekday: 0, firstDate: '2027-02-28', weekCount: 5 },
    { month: '2027-04', firstWeekday: 1, firstDate: '2027-03-29', weekCount: 5 },
    { month: '2027-09', firstWeekday: 0, firstDate: '2027-08-29', weekCount: 5 },
    { month: '2027-11', firstWeekday: 0, firstDate: '2027-10-31', weekCount: 5 },
  ] as const)(
    'covers $month with $weekCount weeks from $firstDate',
    ({ month, firstWeekday, firstDate, weekCount }) => {
      const expectedDates = Array.from({ length: weekCount * 7 }, (_, index) =>
        shiftInUtc(firstDate, index),
      );

      expect(listMonthWeeks(month, firstWeekday).flat()).toEqual(expectedDates);
    },
  );

  it.each([-1, 1])('shifts by %i day from a daylight-saving change', dayOffset => {
    expect(DST_DATES.map(date => shiftDate(date, dayOffset))).toEqual(
      DST_DATES.map(date => shiftInUtc(date, dayOffset)),
    );
  });

  it('shifts a month into the previous year', () => {
    expect(shiftMonth('2027-01', -1)).toBe('2026-12');
  });

  it('indexes December and January consecutively', () => {
    expect(getMonthIndex('2027-01') - getMonthIndex('2026-12')).toBe(1);
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getLastDate('2028-02')).toBe('2028-02-29');
  });
});
