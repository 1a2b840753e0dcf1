import { DOSE_RANGE_G, WATER_RANGE_G } from '../../src/domain/limits';
import { formatDuration } from '../../src/i18n/formatters';
import { createLocalization, normalizeSpaces } from '../fixtures/localization';

const metric = createLocalization('en').formatters;
const imperial = createLocalization('en', 'oz', 'F').formatters;

it('formats grams without a needless decimal', () => {
  expect(normalizeSpaces(metric.formatWeight(250))).toBe('250 g');
});

it('formats ounces with one decimal', () => {
  expect([50, 283].map(imperial.formatWeight).map(normalizeSpaces)).toEqual(['1.8 oz', '10.0 oz']);
});

it('formats Fahrenheit as a whole number', () => {
  expect(normalizeSpaces(imperial.formatTemp(93))).toBe('199 °F');
});

it('converts a temperature difference without the offset', () => {
  expect(normalizeSpaces(imperial.formatTempDifference(5))).toBe('9 °F');
});

it("uses the language's decimal separator", () => {
  expect(createLocalization('de').formatters.formatRatio(250 / 15)).toBe('1:16,7');
});

it.each([
  { rangeG: DOSE_RANGE_G, min: '0.2', max: '1.4\u00a0oz' },
  { rangeG: WATER_RANGE_G, min: '1.8', max: '35.2\u00a0oz' },
])('rounds the range $rangeG inward in ounces', ({ rangeG, min, max }) => {
  expect(imperial.formatWeightRange(rangeG)).toEqual({ min, max });
});

it('spells the unit out for speech', () => {
  expect(imperial.formatSpokenWeight(50)).toBe('1.8 ounces');
});

it('pads the seconds of a duration', () => {
  expect(formatDuration(185)).toBe('3:05');
});
