import type { AdjacentAstroDays, AstroDay } from '../../types/astro';
import type { Location } from '../../types/location';
import type { LegalNightBoundary, LegalNights } from '../../types/score';
import type { TimeRange } from '../../types/time';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { doRangesOverlap, isInRange } from '../../utils/timeRange';
import { computeAdjacentAstroDays } from '../astro/computeAstroDay';

function getNightBetween(
  { sunset }: AstroDay,
  { sunrise }: AstroDay,
  nightOffsetMin: number,
): TimeRange | null {
  if (sunset === null || sunrise === null) {
    return null;
  }
  const start = sunset + nightOffsetMin * MS_PER_MINUTE;
  const end = sunrise - nightOffsetMin * MS_PER_MINUTE;
  return start < end ? { start, end } : null;
}

export function getLegalNights(
  { previous, current, next }: AdjacentAstroDays,
  nightOffsetMin: number,
): LegalNights {
  return {
    morning: getNightBetween(previous, current, nightOffsetMin),
    evening: getNightBetween(current, next, nightOffsetMin),
  };
}

export function computeLegalNights(
  location: Location,
  date: string,
  nightOffsetMin: number,
): LegalNights {
  return getLegalNights(
    computeAdjacentAstroDays(location, date),
    nightOffsetMin,
  );
}

export function listLegalNights({
  morning,
  evening,
}: LegalNights): TimeRange[] {
  return [morning, evening].filter(night => night !== null);
}

/** Returns the first start or end of one of `nights` that lies in `range`. */
export function findBoundaryInRange(
  nights: readonly TimeRange[],
  range: TimeRange,
): LegalNightBoundary | null {
  for (const { start, end } of nights) {
    if (isInRange(start, range)) {
      return { kind: 'starts', time: start };
    }
    if (isInRange(end, range)) {
      return { kind: 'ends', time: end };
    }
  }
  return null;
}

/** Returns the start of the evening's night or the end of the morning's, if `range` overlaps that night. */
export function findOverlappedBoundary(
  { morning, evening }: LegalNights,
  range: TimeRange,
): LegalNightBoundary | null {
  if (evening && doRangesOverlap(evening, range)) {
    return { kind: 'starts', time: evening.start };
  }
  if (morning && doRangesOverlap(morning, range)) {
    return { kind: 'ends', time: morning.end };
  }
  return null;
}
