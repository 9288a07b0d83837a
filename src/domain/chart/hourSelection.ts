import type { ScoreHour } from '../../types/score';

/** Returns the index of the entry of `values` nearest to `target`. Gestures call it on the UI thread. */
export function findNearestIndex(
  values: readonly number[],
  target: number,
): number {
  'worklet';
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the best upcoming hour outside legal night, or else the best of `hours`; the earliest of equals. */
export function findInitialHour(
  hours: readonly ScoreHour[],
  now: number,
): ScoreHour {
  const upcomingHours = hours.filter(hour => hour.time >= now && !hour.night);
  const candidates = upcomingHours.length > 0 ? upcomingHours : hours;
  return candidates.reduce((best, hour) =>
    hour.unclampedScore > best.unclampedScore ? hour : best,
  );
}
