import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { parseLocalDate, toLocalDate } from './localDate';

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

/** The month of `localDate` as YYYY-MM, the form of every `month` parameter. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

/** A number that increases by one from each month to the next. */
export function getMonthIndex(month: string): number {
  const firstDay = parseLocalDate(month);
  return firstDay.getFullYear() * MONTHS_PER_YEAR + firstDay.getMonth();
}

export function shiftMonth(month: string, monthOffset: number): string {
  return getMonth(toLocalDate(addMonths(parseLocalDate(month), monthOffset)));
}

export function shiftDate(localDate: string, dayOffset: number): string {
  return toLocalDate(addDays(parseLocalDate(localDate), dayOffset));
}

export function getLastDate(month: string): string {
  return toLocalDate(endOfMonth(parseLocalDate(month)));
}

/** The seven dates of the week that contains `localDate`. */
export function listWeekDates(localDate: string, firstWeekday: Day): string[] {
  const firstDay = startOfWeek(parseLocalDate(localDate), { weekStartsOn: firstWeekday });
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => toLocalDate(addDays(firstDay, index)));
}

/** The full weeks that cover `month`. The first and last can hold dates of adjacent months. */
export function listMonthWeeks(month: string, firstWeekday: Day): string[][] {
  const start = parseLocalDate(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: firstWeekday }).map(
    weekStart => listWeekDates(toLocalDate(weekStart), firstWeekday),
  );
}
