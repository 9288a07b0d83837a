import type { DayScore, SitWindow } from '../../types/score';

/** Returns the morning and the evening window, without those that are null. */
export function listSitWindows(dayScore: DayScore): SitWindow[] {
  return [dayScore.morningWindow, dayScore.eveningWindow].filter(
    window => window !== null,
  );
}

/** Returns the windows that have not ended at `now`, the next one first. */
export function listRemainingWindows(
  dayScore: DayScore,
  now: number,
): SitWindow[] {
  return listSitWindows(dayScore).filter(window => window.end > now);
}
