import type { AdjacentAstroDays } from '../../types/astro';
import type { SitKind } from '../../types/score';
import type { TimeRange } from '../../types/time';
import { MS_PER_HOUR } from '../../utils/calendar';
import { getMidpoint } from '../../utils/timeRange';
import { getSunIntervals } from './sunIntervals';

const DAYLIGHT_PART_MS = 3 * MS_PER_HOUR;

/**
 * Returns the range in which each kind of window is searched, or null without a sunrise or a sunset.
 * When twilight lasts all night, the middle of the night replaces nautical dusk and dawn.
 */
export function getSitRanges(
  days: AdjacentAstroDays,
): Record<SitKind, TimeRange> | null {
  const intervals = getSunIntervals(days);
  if (!intervals) {
    return null;
  }
  const { previousNight, day, night } = intervals;
  const dawn = days.current.nauticalDawn ?? getMidpoint(previousNight);
  const dusk = days.current.nauticalDusk ?? getMidpoint(night);
  const nextDawn = days.next.nauticalDawn ?? getMidpoint(night);
  return {
    morning: { start: dawn, end: day.start + DAYLIGHT_PART_MS },
    evening: { start: day.end - DAYLIGHT_PART_MS, end: dusk },
    night: { start: dusk, end: nextDawn },
  };
}
