import type { ScoreHour } from '../../types/score';
import { MS_PER_HOUR } from '../../utils/calendar';

/** Returns the index of the entry of `values` nearest to `target`. Gestures call it on the UI thread. */
export function findNearestIndex(
  values: readonly number[],
  target: number,
): number {
  'worklet';
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

/** Whether a part of `hour` that its score applies to lies after `now`. */
function isHourUpcoming(hour: ScoreHour, now: number): boolean {
  const end = hour.legalNightBoundary?.time ?? hour.time + MS_PER_HOUR;
  return !hour.night && end > now;
}

/** Returns the best upcoming hour outside legal night, or else the best of `hours`; the earliest of equals. */
export function findInitialHour(
  hours: readonly ScoreHour[],
  now: number,
): ScoreHour {
  const upcomingHours = hours.filter(hour => isHourUpcoming(hour, now));
  const candidates = upcomingHours.length > 0 ? upcomingHours : hours;
  return candidates.reduce((best, hour) =>
    hour.unclampedScore > best.unclampedScore ? hour : best,
  );
}
