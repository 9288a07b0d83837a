import type { TimeRange } from '../../types/time';
import { MS_PER_MINUTE } from '../../utils/calendar';

export const MIN_WINDOW_MS = 60 * MS_PER_MINUTE;

export interface ScoredRange extends TimeRange {
  score: number;
}

/**
 * Returns the contiguous run of at least 60 min with the highest rounded mean score: the longest of
 * equals, then the earliest. `slots` are ascending and of equal duration, and may have gaps.
 */
export function findBestRun(slots: readonly ScoredRange[]): ScoredRange | null {
  let best: ScoredRange | null = null;

  for (const [firstIndex, { start }] of slots.entries()) {
    let end = start;
    let scoreSum = 0;
    for (let slotCount = 1; ; slotCount++) {
      const slot = slots[firstIndex + slotCount - 1];
      if (slot?.start !== end) {
        break;
      }
      end = slot.end;
      scoreSum += slot.score;
      if (end - start < MIN_WINDOW_MS) {
        continue;
      }
      const score = Math.round(scoreSum / slotCount);
      if (
        !best ||
        score > best.score ||
        (score === best.score && end - start > best.end - best.start)
      ) {
        best = { start, end, score };
      }
    }
  }
  return best;
}
