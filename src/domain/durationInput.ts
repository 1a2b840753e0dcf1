/** `3:12`, `3.12`, `3,12`, `3'12` or `3 12`. Either side of the separator may be empty. */
const SEPARATED_PATTERN = /^(\d*) ?[:.,'’ ] ?(\d{0,2})$/;
/** `312` or `1205`, whose last two digits are the seconds. */
const COMPACT_PATTERN = /^(\d+)(\d{2})$/;
const SECONDS_PATTERN = /^\d{1,2}$/;
const NONZERO_DIGIT_PATTERN = /^[1-9]$/;

/**
 * - `ambiguousUnit`: `3` may be minutes or seconds.
 * - `ambiguousSeconds`: `3.5` may be 3:05, 3:30 or 3:50.
 * - `secondsOverflow`: the seconds of `3:75` or `180` exceed 59.
 */
type DurationError = 'malformed' | 'ambiguousUnit' | 'ambiguousSeconds' | 'secondsOverflow';

type DurationResult = { totalSec: number; error: null } | { totalSec: null; error: DurationError };

/** Reads minutes and seconds as typed on a keypad with no colon key. It checks no range. */
export function parseDuration(text: string): DurationResult {
  const input = text.trim().replace(/\s+/g, ' ');
  if (NONZERO_DIGIT_PATTERN.test(input)) {
    return { totalSec: null, error: 'ambiguousUnit' };
  }
  if (SECONDS_PATTERN.test(input)) {
    return { totalSec: Number(input), error: null };
  }
  const [, minutes = '', seconds = ''] =
    SEPARATED_PATTERN.exec(input) ?? COMPACT_PATTERN.exec(input) ?? [];
  if (minutes === '' && seconds === '') {
    return { totalSec: null, error: 'malformed' };
  }
  if (NONZERO_DIGIT_PATTERN.test(seconds)) {
    return { totalSec: null, error: 'ambiguousSeconds' };
  }
  if (Number(seconds) >= 60) {
    return { totalSec: null, error: 'secondsOverflow' };
  }
  return { totalSec: Number(minutes) * 60 + Number(seconds), error: null };
}
