import type { AdjacentAstroDays, SolunarKind } from '../../types/astro';
import type { TimeRange } from '../../types/time';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { doRangesOverlap } from '../../utils/timeRange';

const HALF_DURATIONS_MS: Record<SolunarKind, number> = {
  major: 60 * MS_PER_MINUTE,
  minor: 30 * MS_PER_MINUTE,
};

/** `eventTime` is a lunar transit for a major period, and a moonrise or moonset for a minor one. */
export function createSolunarRange(
  kind: SolunarKind,
  eventTime: number,
): TimeRange {
  const halfDuration = HALF_DURATIONS_MS[kind];
  return { start: eventTime - halfDuration, end: eventTime + halfDuration };
}

/** Returns the whole periods that overlap `range`, including those of the adjacent dates. */
export function listSolunarRanges(
  { previous, current, next }: AdjacentAstroDays,
  range = current.range,
): Record<SolunarKind, TimeRange[]> {
  const days = [previous, current, next];
  const isOverlapping = (period: TimeRange): boolean =>
    doRangesOverlap(period, range);
  return {
    major: days.flatMap(day => day.solunarMajor).filter(isOverlapping),
    minor: days.flatMap(day => day.solunarMinor).filter(isOverlapping),
  };
}
