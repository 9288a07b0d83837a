import type { TimeRange } from '../types/time';

export function isInRange(timestamp: number, range: TimeRange): boolean {
  return timestamp >= range.start && timestamp < range.end;
}

export function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function getMidpoint(range: TimeRange): number {
  return Math.floor((range.start + range.end) / 2);
}

/** Returns the first of `ranges` that contains `timestamp`. */
export function findRangeAt<Range extends TimeRange>(
  ranges: readonly Range[],
  timestamp: number,
): Range | undefined {
  return ranges.find(range => isInRange(timestamp, range));
}
