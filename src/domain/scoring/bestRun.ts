import type { TimeRange } from '../../types/time';
import { MS_PER_MINUTE } from '../../utils/calendar';

export const MIN_WINDOW_MS = 60 * MS_PER_MINUTE;

interface ScoredRange extends TimeRange {
  score: number;
}

/**
 * Returns the contiguous run of at least 60 min with the highest rounded mean score: the longest of
 * equals, then the earliest. `slots` are ascending, last 10 min each and may have gaps.
 */
export function findBestRun(slots: readonly ScoredRange[]): ScoredRange | null {
  let best = { start: 0, end: 0, score: -Infinity };

  slots.forEach((firstSlot, firstIndex) => {
    const { start } = firstSlot;
    let { end, score: scoreSum } = firstSlot;
    let slotCount = 1;
    let nextSlot = slots[firstIndex + slotCount];

    while (nextSlot?.start === end) {
      end = nextSlot.end;
      scoreSum += nextSlot.score;
      slotCount++;
      nextSlot = slots[firstIndex + slotCount];

      const score = Math.round(scoreSum / slotCount);
      const isBetter =
        score > best.score ||
        (score === best.score && end - start > best.end - best.start);
      if (isBetter && end - start >= MIN_WINDOW_MS) {
        best = { start, end, score };
      }
    }
  });
  return best.score === -Infinity ? null : best;
}
