import { getDayRank, getShareOfDays } from '../dayRank';

test.each([
  [90, 'best'],
  [89, 'aboveAverage'],
  [87, 'aboveAverage'],
  [86, 'typical'],
  [82, 'typical'],
  [81, 'belowAverage'],
])('a day score of %i ranks as %s', (score, expectedRank) => {
  expect(getDayRank(score)).toBe(expectedRank);
});

test.each([
  [50, 1],
  [65, 0.99],
  [70, 0.97],
  [75, 0.93],
  [80, 0.82],
  [82, 0.74],
  [85, 0.53],
  [87, 0.33],
  [90, 0.1],
  [92, 0.03],
  [95, 0.001],
])('the share of days that reach %i is %d', (threshold, expectedShare) => {
  expect(getShareOfDays(threshold)).toBe(expectedShare);
});

test('the share is linear between two measured thresholds', () => {
  expect(getShareOfDays(86)).toBeCloseTo(0.43);
});
