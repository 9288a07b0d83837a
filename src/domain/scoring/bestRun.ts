import type { TimeRange } from '../../types/time';
import { MS_PER_MINUTE } from '../../utils/calendar';

export const SLOT_MS = 10 * MS_PER_MINUTE;
export const MIN_WINDOW_MS = 60 * MS_PER_MINUTE;

const MIN_SLOT_COUNT = MIN_WINDOW_MS / SLOT_MS;

interface ScoredRange extends TimeRange {
  score: number;
}

/** Entry k of the result is the sum of the first k scores. */
function listPrefixSums(slots: readonly ScoredRange[]): number[] {
  const prefixSums = [0];
  let scoreSum = 0;
  for (const { score } of slots) {
    scoreSum += score;
    prefixSums.push(scoreSum);
  }
  return prefixSums;
}

/**
 * Returns the contiguous run of at least 60 min with the highest rounded mean score: the longest of
 * equals, then the earliest. `slots` are ascending, last `SLOT_MS` each and may have gaps.
 */
export function findBestRun(slots: readonly ScoredRange[]): ScoredRange | null {
  const prefixSums = listPrefixSums(slots);
  let bestRun: ScoredRange | null = null;
  let bestScore = -1;

  // The runs are visited longest first, then earliest first, so only a higher score replaces one.
  for (let slotCount = slots.length; slotCount >= MIN_SLOT_COUNT; slotCount--) {
    for (let index = 0; index + slotCount <= slots.length; index++) {
      const scoreSum =
        (prefixSums[index + slotCount] ?? 0) - (prefixSums[index] ?? 0);
      // The mean rounds to `bestScore` or less. Integers avoid a floating-point operation per run.
      if (2 * scoreSum < (2 * bestScore + 1) * slotCount) {
        continue;
      }
      const start = slots[index]?.start ?? NaN;
      const end = start + slotCount * SLOT_MS;
      const isContiguous = slots[index + slotCount - 1]?.end === end;
      if (isContiguous) {
        bestScore = Math.round(scoreSum / slotCount);
        bestRun = { start, end, score: bestScore };
      }
    }
  }
  return bestRun;
}
