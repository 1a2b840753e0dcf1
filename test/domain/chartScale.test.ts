import { getAxisFraction } from '../../src/domain/chartScale';

it.each([
  [80, 0],
  [85, 0.25],
  [100, 1],
])('positions %d at %d of an axis from 80 to 100', (value, expectedFraction) => {
  expect(getAxisFraction(value, { min: 80, max: 100 })).toBe(expectedFraction);
});
