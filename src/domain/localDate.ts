import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

const LOCAL_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

/** The calendar date of `time` in the device's time zone, as YYYY-MM-DD. */
export function toLocalDate(time: Date | number): string {
  return formatISO(time, { representation: 'date' });
}

/** The start of `localDate` in the device's time zone. `new Date(localDate)` would use UTC. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

export function isLocalDate(text: string): boolean {
  const match = LOCAL_DATE_PATTERN.exec(text);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}
