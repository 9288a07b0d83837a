import type { Coordinates } from '../../types/location';
import type { TimeRange } from '../../types/time';
import {
  clampValue,
  createParabola,
  RADIANS_PER_DEGREE,
} from '../../utils/math';
import { getMidpoint } from '../../utils/timeRange';
import {
  convertToEquatorial,
  createAltitudeFunction,
  normalizeAngle,
  type EclipticPosition,
} from './coordinates';

const HORIZON_REFRACTION = (34 / 60) * RADIANS_PER_DEGREE;

/** A body's positions at the start, the middle and the end of a range. */
export interface PositionSamples {
  range: TimeRange;
  first: EclipticPosition;
  middle: EclipticPosition;
  last: EclipticPosition;
}

/**
 * A body's path across an observer's sky. Angles are in radians. Transit `index` is the instant at
 * which the hour angle is `index` × π: an even one is an upper transit, an odd one a lower transit,
 * and 0 is the upper transit nearest to the middle of the range.
 */
export interface Trajectory {
  /** Returns the altitude of the body's centre, without refraction. */
  getAltitude: (timestamp: number) => number;
  /** Returns the apparent altitude of the upper limb near the horizon, which is 0 at rise and set. */
  getLimbAltitude: (timestamp: number) => number;
  getTransitTime: (index: number) => number;
  /** Returns the time of the altitude's maximum or minimum next to transit `index`. */
  getExtremumTime: (index: number) => number;
}

export function samplePositions(
  computePosition: (timestamp: number) => EclipticPosition,
  range: TimeRange,
): PositionSamples {
  return {
    range,
    first: computePosition(range.start),
    middle: computePosition(getMidpoint(range)),
    last: computePosition(range.end),
  };
}

/** Interpolates between `samples`, so that a search for events evaluates no position series. */
export function createTrajectory(
  samples: PositionSamples,
  bodyRadiusKm: number,
  { lat, lon }: Coordinates,
): Trajectory {
  const { range } = samples;
  const midpoint = getMidpoint(range);
  const halfDuration = midpoint - range.start;
  const first = convertToEquatorial(samples.first, range.start, lon);
  const middle = convertToEquatorial(samples.middle, midpoint, lon);
  const last = convertToEquatorial(samples.last, range.end, lon);

  const middleHourAngle = normalizeAngle(middle.hourAngle + Math.PI) - Math.PI;
  const getHourAngle = createParabola(
    middleHourAngle - normalizeAngle(middle.hourAngle - first.hourAngle),
    middleHourAngle,
    middleHourAngle + normalizeAngle(last.hourAngle - middle.hourAngle),
  );
  const getDeclination = createParabola(
    first.declination,
    middle.declination,
    last.declination,
  );
  const getDistanceKm = createParabola(
    first.distanceKm,
    middle.distanceKm,
    last.distanceKm,
  );
  const hourAngleRate = (getHourAngle(1) - getHourAngle(-1)) / 2;
  const declinationRate = (last.declination - first.declination) / 2;
  const computeAltitude = createAltitudeFunction(lat);

  function getAltitude(timestamp: number): number {
    const position = (timestamp - midpoint) / halfDuration;
    return computeAltitude(
      getHourAngle(position),
      getDeclination(position),
      getDistanceKm(position),
    );
  }

  function getLimbAltitude(timestamp: number): number {
    const semidiameter =
      bodyRadiusKm / getDistanceKm((timestamp - midpoint) / halfDuration);
    return getAltitude(timestamp) + semidiameter + HORIZON_REFRACTION;
  }

  // The hour angle is almost linear, so one Newton step follows the linear estimate.
  function getTimeOfHourAngle(hourAngle: number): number {
    const estimate = (hourAngle - middleHourAngle) / hourAngleRate;
    const correction = (hourAngle - getHourAngle(estimate)) / hourAngleRate;
    return Math.round(midpoint + (estimate + correction) * halfDuration);
  }

  // A changing declination moves an extremum off the meridian: this is the root of the derivative of 13.6.
  function getExtremumTime(index: number): number {
    const direction = index % 2 === 0 ? 1 : -1;
    const sinOffset =
      (declinationRate / hourAngleRate) *
      (direction * Math.tan(lat * RADIANS_PER_DEGREE) -
        Math.tan(middle.declination));
    return getTimeOfHourAngle(
      index * Math.PI + Math.asin(clampValue(sinOffset, -1, 1)),
    );
  }

  return {
    getAltitude,
    getLimbAltitude,
    getTransitTime: index => getTimeOfHourAngle(index * Math.PI),
    getExtremumTime,
  };
}
