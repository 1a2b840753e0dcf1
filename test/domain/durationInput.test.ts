import fc from 'fast-check';

import { parseDuration } from '../../src/domain/durationInput';
import { TOTAL_TIME_RANGE_SEC } from '../../src/domain/limits';
import { formatDuration } from '../../src/i18n/formatters';

const PROPERTY_OPTIONS = { seed: 312, numRuns: 1000 };
const totalSecArbitrary = fc.integer(TOTAL_TIME_RANGE_SEC);
const separatorArbitrary = fc.constantFrom(':', '.', ',', ' ', "'", '’', ' : ', '');
const keypadTextArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789:., '), maxLength: 6 });

describe('parseDuration', () => {
  it.each([
    ['3:12', 192],
    ['312', 192],
    ['3.12', 192],
    ['3,12', 192],
    ['03:12', 192],
    ['1205', 725],
    ['45', 45],
    ['90', 90],
    [':45', 45],
    ['3:', 180],
    ['3.0', 180],
  ])('reads %j as %i s', (text, expectedSec) => {
    expect(parseDuration(text).totalSec).toBe(expectedSec);
  });

  it.each([
    ['3', 'ambiguousUnit'],
    ['3.5', 'ambiguousSeconds'],
    ['3:5', 'ambiguousSeconds'],
    ['180', 'secondsOverflow'],
    ['3:60', 'secondsOverflow'],
    ['-5', 'malformed'],
    ['1:03:12', 'malformed'],
    ['3.123', 'malformed'],
    ['1e3', 'malformed'],
    [':', 'malformed'],
    ['', 'malformed'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseDuration(text)).toEqual({ totalSec: null, error: expectedError });
  });

  it('inverts formatDuration with any separator or none', () => {
    fc.assert(
      fc.property(totalSecArbitrary, separatorArbitrary, (totalSec, separator) => {
        const text = formatDuration(totalSec).replace(':', separator);

        expect(parseDuration(text).totalSec).toBe(totalSec);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores surrounding whitespace', () => {
    const paddingArbitrary = fc.string({ unit: fc.constantFrom(' ', '\u00a0', '\t', '\n') });
    fc.assert(
      fc.property(keypadTextArbitrary, paddingArbitrary, (text, padding) => {
        expect(parseDuration(padding + text + padding)).toEqual(parseDuration(text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects seconds above 59 after any minutes', () => {
    const minutesArbitrary = fc.integer({ min: 0, max: 59 });
    const secondsArbitrary = fc.integer({ min: 60, max: 99 });
    fc.assert(
      fc.property(fc.tuple(minutesArbitrary, separatorArbitrary, secondsArbitrary), parts => {
        expect(parseDuration(parts.join('')).error).toBe('secondsOverflow');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects any text with a minus sign', () => {
    fc.assert(
      fc.property(keypadTextArbitrary, keypadTextArbitrary, (prefix, suffix) => {
        expect(parseDuration(`${prefix}-${suffix}`).error).toBe('malformed');
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns either whole seconds or an error for any text', () => {
    fc.assert(
      fc.property(fc.oneof(keypadTextArbitrary, fc.string({ unit: 'grapheme' })), text => {
        const { totalSec, error } = parseDuration(text);

        expect(Number.isInteger(totalSec)).toBe(error === null);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
