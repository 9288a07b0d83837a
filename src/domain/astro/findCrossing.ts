import type { TimeRange } from '../../types/time';
import { getMidpoint } from '../../utils/timeRange';

const TOLERANCE_MS = 1000;

/**
 * Returns the time at which `getValue` crosses `threshold`, by bisection, or null when it does not.
 * `getValue` must be monotonic in `range`.
 */
export function findCrossing(
  getValue: (timestamp: number) => number,
  threshold: number,
  range: TimeRange,
): number | null {
  let { start, end } = range;
  const startsAbove = getValue(start) > threshold;
  const endsAbove = getValue(end) > threshold;
  if (startsAbove === endsAbove) {
    return null;
  }
  while (end - start > TOLERANCE_MS) {
    const middle = (start + end) / 2;
    const isAbove = getValue(middle) > threshold;
    if (isAbove === startsAbove) {
      start = middle;
    } else {
      end = middle;
    }
  }
  return getMidpoint({ start, end });
}
