import { getFirstWeekday } from '../../src/domain/firstWeekday';

it.each([
  ['US', 0],
  ['BR', 0],
  ['MM', 0],
  ['DE', 1],
  ['GB', 1],
  ['MV', 5],
  ['EG', 6],
])('starts the week in %s on day %i', (regionCode, expectedWeekday) => {
  expect(getFirstWeekday(regionCode)).toBe(expectedWeekday);
});

it('starts the week on Monday where the region is unknown', () => {
  expect(getFirstWeekday('')).toBe(1);
});
