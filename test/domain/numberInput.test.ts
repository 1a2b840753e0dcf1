import fc from 'fast-check';

import { DOSE_RANGE_G } from '../../src/domain/limits';
import { parseDecimal, stepValue } from '../../src/domain/numberInput';
import { LANGUAGES } from '../../src/domain/settings';
import { createLocalization } from '../fixtures/localization';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

describe('parseDecimal', () => {
  it.each([
    ['15.5', 15.5],
    ['15,5', 15.5],
    [' 15 ', 15],
    ['15,', 15],
    [',5', 0.5],
    ['015', 15],
    ['1 000', 1000],
  ])('reads %j as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['', '.', '-5', '1e1', '0x10', '1.2.3', '1 5', 'Infinity', '1,000', '1.000'])(
    'rejects %j',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it.each(LANGUAGES)('reads back every number that the app formats in %s', language => {
    const { formatNumber } = createLocalization(language).formatters;

    fc.assert(
      fc.property(fc.nat(20_000), tenths => {
        expect(parseDecimal(formatNumber(tenths / 10))).toBe(tenths / 10);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null or a non-negative number for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,- e+') }), text => {
        expect(parseDecimal(text) ?? 0).toBeGreaterThanOrEqual(0);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('stepValue', () => {
  it.each([
    { value: 15, direction: 1, expectedValue: 16 },
    { value: 15.5, direction: 1, expectedValue: 16 },
    { value: 15.5, direction: -1, expectedValue: 15 },
    { value: 40, direction: 1, expectedValue: 40 },
  ] as const)(
    'steps $value in direction $direction to $expectedValue',
    ({ value, direction, expectedValue }) => {
      expect(stepValue(value, direction, 1, DOSE_RANGE_G)).toBe(expectedValue);
    },
  );

  it('steps by tenths without floating-point error', () => {
    expect(stepValue(0.7, 1, 0.1, { min: 0.2, max: 1.4 })).toBe(0.8);
  });
});
