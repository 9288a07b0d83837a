import type { AstroDay } from '../../types/astro';
import { MS_PER_DAY } from '../../utils/calendar';

export type DayNotice =
  | 'polarDay'
  | 'polarDayStarts'
  | 'polarDayEnds'
  | 'polarNight'
  | 'twilightAllNight'
  | 'clocksForward'
  | 'clocksBack';

function findLightNotice({
  sunrise,
  sunset,
  nauticalDusk,
  missingSunEventReasons,
}: AstroDay): DayNotice | null {
  if (missingSunEventReasons.horizon === 'staysBelow') {
    return 'polarNight';
  }
  if (sunset === null) {
    return sunrise === null ? 'polarDay' : 'polarDayStarts';
  }
  if (sunrise === null) {
    return 'polarDayEnds';
  }
  return nauticalDusk === null ? 'twilightAllNight' : null;
}

function findClockNotice({ range }: AstroDay): DayNotice | null {
  const durationMs = range.end - range.start;
  if (durationMs === MS_PER_DAY) {
    return null;
  }
  return durationMs < MS_PER_DAY ? 'clocksForward' : 'clocksBack';
}

/** Returns what distinguishes `day` from a 24-hour date that has every sun event. */
export function listDayNotices(day: AstroDay): DayNotice[] {
  return [findLightNotice(day), findClockNotice(day)].filter(
    notice => notice !== null,
  );
}
