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
  let bestRun: ScoredRange | null = null;
  let bestScore = -1;
  let bestSlotCount = 0;

  for (const [firstIndex, { start }] of slots.entries()) {
    let end = start;
    let scoreSum = 0;
    let slotCount = 0;
    let slot = slots[firstIndex];

    while (slot?.start === end) {
      end = slot.end;
      scoreSum += slot.score;
      slotCount++;
      slot = slots[firstIndex + slotCount];

      // The integer comparison rejects most runs before any floating-point operation.
      if (
        scoreSum < (bestScore - 1) * slotCount ||
        end - start < MIN_WINDOW_MS
      ) {
        continue;
      }
      const score = Math.round(scoreSum / slotCount);
      if (
        score > bestScore ||
        (score === bestScore && slotCount > bestSlotCount)
      ) {
        bestRun = { start, end, score };
        bestScore = score;
        bestSlotCount = slotCount;
      }
    }
  }
  return bestRun;
}
