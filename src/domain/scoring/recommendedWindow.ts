import type { DayScore, SitWindow } from '../../types/score';
import { isWindowSafe } from './hazards';
import { listRemainingWindows } from './listSitWindows';

/** Returns the safe window with the highest score that has not ended at `now`; the morning's on a tie. */
export function findRecommendedWindow(
  dayScore: DayScore,
  now: number,
): SitWindow | null {
  const candidates = listRemainingWindows(dayScore, now)
    .filter(isWindowSafe)
    .sort(
      (first, second) =>
        second.score - first.score || first.start - second.start,
    );
  return candidates[0] ?? null;
}
