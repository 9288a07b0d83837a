import type { DayScore, SitWindow } from '../../types/score';

/** Returns the morning and the evening window, without those that are null. */
export function listSitWindows(dayScore: DayScore): SitWindow[] {
  return [dayScore.morningWindow, dayScore.eveningWindow].filter(
    window => window !== null,
  );
}
