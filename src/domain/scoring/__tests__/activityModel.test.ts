import { getActivityModel, interpolateActivity } from '../activityModel';

const CURVE = Array.from({ length: 24 }, (_, index) => index);

test('curve entry k applies at sun time k + 0.5', () => {
  expect(interpolateActivity(CURVE, 6.5)).toBe(6);
});

test('activity is linear between two entries', () => {
  expect(interpolateActivity(CURVE, 6.75)).toBe(6.25);
});

test('the curve wraps from its last entry to its first', () => {
  expect(interpolateActivity(CURVE, 0)).toBe(11.5);
});

test('the general curve is the mean of the eight species curves', () => {
  const expectedMean = (1 + 0.75 + 0.64 + 1 + 0.95 + 1 + 0.51 + 0.51) / 8;

  expect(
    getActivityModel('general', '2027-10-09', 50).activityCurve[18],
  ).toBeCloseTo(expectedMean);
});
