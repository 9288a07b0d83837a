import { doRangesOverlap, isInRange } from '../timeRange';

const RANGE = { start: 10, end: 20 };

test('a range contains its start and excludes its end', () => {
  expect([9, 10, 19, 20].filter(time => isInRange(time, RANGE))).toEqual([
    10, 19,
  ]);
});

test('ranges overlap only when they share an instant', () => {
  expect(doRangesOverlap(RANGE, { start: 19, end: 30 })).toBe(true);
  expect(doRangesOverlap(RANGE, { start: 20, end: 30 })).toBe(false);
});
