import type { AstroDay } from '../../types/astro';
import { MS_PER_DAY } from '../../utils/calendar';

export type DayNoticeKind =
  | 'polarDay'
  | 'polarDayStarts'
  | 'polarDayEnds'
  | 'polarNight'
  | 'twilightAllNight'
  | 'clocksForward'
  | 'clocksBack';

/** Returns null for a date that has both a sunrise and a sunset. */
export function findPolarNotice({
  sunrise,
  sunset,
  missingSunEventReasons,
}: AstroDay): DayNoticeKind | null {
  if (missingSunEventReasons.horizon === 'staysBelow') {
    return 'polarNight';
  }
  if (sunset === null) {
    return sunrise === null ? 'polarDay' : 'polarDayStarts';
  }
  return sunrise === null ? 'polarDayEnds' : null;
}

/** Returns null for a date that has 24 hours. */
export function findClockNotice({ range }: AstroDay): DayNoticeKind | null {
  const durationMs = range.end - range.start;
  if (durationMs === MS_PER_DAY) {
    return null;
  }
  return durationMs < MS_PER_DAY ? 'clocksForward' : 'clocksBack';
}

/** Returns what distinguishes `day` from a 24-hour date that has every sun event. */
export function listDayNotices(day: AstroDay): DayNoticeKind[] {
  const twilightNotice = day.nauticalDusk === null ? 'twilightAllNight' : null;
  return [findPolarNotice(day) ?? twilightNotice, findClockNotice(day)].filter(
    notice => notice !== null,
  );
}
