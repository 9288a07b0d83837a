import type { DayScore, SitWindow } from '../../types/score';
import { isWindowSafe } from './hazards';

/** Returns the safe window with the highest score that has not ended at `now`; the morning's on a tie. */
export function findRecommendedWindow(
  { morningWindow, eveningWindow }: DayScore,
  now: number,
): SitWindow | null {
  const candidates = [morningWindow, eveningWindow]
    .filter(window => window !== null)
    .filter(window => window.end > now && isWindowSafe(window))
    .sort(
      (first, second) =>
        second.score - first.score || first.start - second.start,
    );
  return candidates[0] ?? null;
}
