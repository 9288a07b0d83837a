import { listTimeGaps } from '../timeGaps';

const OUTER_RANGE = { start: 0, end: 10 };

test('returns the outer range when nothing covers it', () => {
  expect(listTimeGaps([], OUTER_RANGE)).toEqual([OUTER_RANGE]);
});

test('returns no gap between adjacent ranges', () => {
  const ranges = [
    { start: -2, end: 4 },
    { start: 4, end: 12 },
  ];

  expect(listTimeGaps(ranges, OUTER_RANGE)).toEqual([]);
});

test('returns the gaps before, between and after the ranges', () => {
  const ranges = [
    { start: 1, end: 3 },
    { start: 6, end: 8 },
  ];

  expect(listTimeGaps(ranges, OUTER_RANGE)).toEqual([
    { start: 0, end: 1 },
    { start: 3, end: 6 },
    { start: 8, end: 10 },
  ]);
});

test('ignores a range after the outer range', () => {
  expect(listTimeGaps([{ start: 11, end: 14 }], OUTER_RANGE)).toEqual([
    OUTER_RANGE,
  ]);
});
