import type { TimeRange } from '../../types/time';
import { doRangesOverlap } from '../../utils/timeRange';

/** Returns the parts of `outerRange` that the ascending, disjoint `ranges` do not cover. */
export function listTimeGaps(
  ranges: readonly TimeRange[],
  outerRange: TimeRange,
): TimeRange[] {
  const innerRanges = ranges.filter(range =>
    doRangesOverlap(range, outerRange),
  );
  return [outerRange.start, ...innerRanges.map(range => range.end)]
    .map((start, index) => ({
      start,
      end: innerRanges[index]?.start ?? outerRange.end,
    }))
    .filter(({ start, end }) => start < end);
}
