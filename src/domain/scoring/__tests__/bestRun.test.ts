import { MS_PER_MINUTE } from '../../../utils/calendar';
import { findBestRun } from '../bestRun';

const SLOT_MS = 10 * MS_PER_MINUTE;

/** Returns the best run of consecutive slot scores, in which null is a missing slot. */
function findBestSlots(
  scores: (number | null)[],
): { firstIndex: number; slotCount: number; score: number } | null {
  const run = findBestRun(
    scores.flatMap((score, index) =>
      score === null
        ? []
        : [{ start: index * SLOT_MS, end: (index + 1) * SLOT_MS, score }],
    ),
  );
  return (
    run && {
      firstIndex: run.start / SLOT_MS,
      slotCount: (run.end - run.start) / SLOT_MS,
      score: run.score,
    }
  );
}

test('returns the run with the highest mean', () => {
  expect(findBestSlots([10, 80, 80, 90, 90, 80, 80, 10])).toEqual({
    firstIndex: 1,
    slotCount: 6,
    score: 83,
  });
});

test('extends a shorter peak to 60 min', () => {
  expect(findBestSlots([10, 40, 100, 100, 100, 100, 100, 10])).toEqual({
    firstIndex: 1,
    slotCount: 6,
    score: 90,
  });
});

test('prefers the longest run with the same rounded mean', () => {
  expect(findBestSlots([78, 80, 80, 80, 80, 80, 80, 79, 60])).toEqual({
    firstIndex: 0,
    slotCount: 8,
    score: 80,
  });
});

test('prefers the earliest of equal runs', () => {
  const scores = [70, 70, 70, 70, 70, 70];

  expect(findBestSlots([...scores, 0, ...scores])?.firstIndex).toBe(0);
});

test('a run does not span a missing slot', () => {
  expect(findBestSlots([90, 90, 90, null, 90, 90, 90, 30, 30, 30])).toEqual({
    firstIndex: 4,
    slotCount: 6,
    score: 60,
  });
});

test('returns null for 50 min of slots', () => {
  expect(findBestSlots([90, 90, 90, 90, 90])).toBeNull();
});
