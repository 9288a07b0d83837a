import type { DayScore, SitWindow } from '../../types/score';
import { compareDayScores } from '../scoring/compareDayScores';
import { findRecommendedWindow } from '../scoring/recommendedWindow';

export interface BestOfWeek {
  dayScore: DayScore;
  window: SitWindow;
}

/** Returns the highest of `dayScores` that has a safe window that has not ended at `now`. */
export function findBestOfWeek(
  dayScores: readonly DayScore[],
  now: number,
): BestOfWeek | null {
  for (const dayScore of [...dayScores].sort(compareDayScores)) {
    const window = findRecommendedWindow(dayScore, now);
    if (window) {
      return { dayScore, window };
    }
  }
  return null;
}
