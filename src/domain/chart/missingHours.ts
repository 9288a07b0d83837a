import type { TimeRange } from '../../types/time';
import { MS_PER_HOUR } from '../../utils/calendar';

/** Returns the parts of `dateRange` that no entry of the ascending `hours` covers. */
export function listMissingRanges(
  hours: readonly { time: number }[],
  dateRange: TimeRange,
): TimeRange[] {
  const hourEnds = hours.map(hour => hour.time + MS_PER_HOUR);
  return [dateRange.start, ...hourEnds]
    .map((start, index) => ({
      start,
      end: hours[index]?.time ?? dateRange.end,
    }))
    .filter(({ start, end }) => start < end);
}
