import type { AstroDay } from '../../types/astro';
import type { Coordinates } from '../../types/location';
import type { TimeRange } from '../../types/time';
import { isInRange } from '../../utils/timeRange';
import { findCrossing } from './findCrossing';
import { createSolunarRange } from './solunar';
import {
  createTrajectory,
  type PositionSamples,
  type Trajectory,
} from './trajectory';

export const MOON_RADIUS_KM = 1738;

/** Each transit that can lie in a date, or whose altitude extremum can. */
const TRANSIT_INDEXES = [-2, -1, 0, 1, 2];

type MoonEvents = Pick<
  AstroDay,
  'moonrise' | 'moonset' | 'moonUpRanges' | 'solunarMajor' | 'solunarMinor'
>;

/** Splits `range` at the altitude extrema, so that each segment has at most one rise or set. */
function findUpRanges(moon: Trajectory, range: TimeRange): TimeRange[] {
  const extremumTimes = TRANSIT_INDEXES.map(moon.getExtremumTime).filter(time =>
    isInRange(time, range),
  );
  const upRanges: TimeRange[] = [];
  let upSince = moon.getLimbAltitude(range.start) > 0 ? range.start : null;
  let start = range.start;

  for (const end of [...extremumTimes, range.end]) {
    const crossing = findCrossing(moon.getLimbAltitude, 0, { start, end });
    if (upSince === null) {
      upSince = crossing;
    } else if (crossing !== null) {
      upRanges.push({ start: upSince, end: crossing });
      upSince = null;
    }
    start = end;
  }
  if (upSince !== null) {
    upRanges.push({ start: upSince, end: range.end });
  }
  return upRanges;
}

/** Returns the events within `samples.range`. */
export function computeMoonEvents(
  samples: PositionSamples,
  observer: Coordinates,
): MoonEvents {
  const { range } = samples;
  const moon = createTrajectory(samples, MOON_RADIUS_KM, observer);
  const moonUpRanges = findUpRanges(moon, range);
  const riseTimes = moonUpRanges
    .map(({ start }) => start)
    .filter(time => time > range.start);
  const setTimes = moonUpRanges
    .map(({ end }) => end)
    .filter(time => time < range.end);
  const transitTimes = TRANSIT_INDEXES.map(moon.getTransitTime).filter(time =>
    isInRange(time, range),
  );

  return {
    moonrise: riseTimes[0] ?? null,
    moonset: setTimes[0] ?? null,
    moonUpRanges,
    solunarMajor: transitTimes.map(time => createSolunarRange('major', time)),
    solunarMinor: [...riseTimes, ...setTimes]
      .sort((first, second) => first - second)
      .map(time => createSolunarRange('minor', time)),
  };
}
