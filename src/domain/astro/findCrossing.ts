import type { TimeRange } from '../../types/time';

/** An altitude is linear to within 1 s over this duration, except where it only grazes the threshold. */
const MAX_INTERPOLATED_MS = 30_000;

/**
 * Returns the time at which `getValue` crosses `threshold`, or null when it does not: bisection, then
 * one linear interpolation. `getValue` must be monotonic in `range`.
 */
export function findCrossing(
  getValue: (timestamp: number) => number,
  threshold: number,
  range: TimeRange,
): number | null {
  let { start, end } = range;
  let startValue = getValue(start);
  let endValue = getValue(end);
  const startsAbove = startValue > threshold;
  const endsAbove = endValue > threshold;
  if (startsAbove === endsAbove) {
    return null;
  }
  while (end - start > MAX_INTERPOLATED_MS) {
    const middle = (start + end) / 2;
    const middleValue = getValue(middle);
    const isAbove = middleValue > threshold;
    if (isAbove === startsAbove) {
      start = middle;
      startValue = middleValue;
    } else {
      end = middle;
      endValue = middleValue;
    }
  }
  const fraction = (threshold - startValue) / (endValue - startValue);
  return Math.round(start + fraction * (end - start));
}
