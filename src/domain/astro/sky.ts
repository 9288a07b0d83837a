import type { SkyState } from '../../types/astro';
import type { Coordinates } from '../../types/location';
import type { TimeRange } from '../../types/time';
import { RADIANS_PER_DEGREE } from '../../utils/math';
import {
  convertToEquatorial,
  createAltitudeFunction,
  type EclipticPosition,
} from './coordinates';
import { MOON_RADIUS_KM } from './moonEvents';
import { computeMoonPosition } from './moonPosition';
import { NAUTICAL_ALTITUDE_DEG, SUN_RADIUS_KM } from './sunEvents';
import { computeSunPosition } from './sunPosition';
import { createTrajectory, samplePositions } from './trajectory';

/** The sky keeps its twilight colours while the sun is just above the horizon. */
const DAY_SKY_ALTITUDE_DEG = 3;

const BODIES = {
  sun: { computePosition: computeSunPosition, radiusKm: SUN_RADIUS_KM },
  moon: { computePosition: computeMoonPosition, radiusKm: MOON_RADIUS_KM },
};

export type CelestialBody = keyof typeof BODIES;

function computeAltitudeDeg(
  position: EclipticPosition,
  { lat, lon }: Coordinates,
  timestamp: number,
): number {
  const { hourAngle, declination, distanceKm } = convertToEquatorial(
    position,
    timestamp,
    lon,
  );
  const computeAltitude = createAltitudeFunction(lat);
  return (
    computeAltitude(hourAngle, declination, distanceKm) / RADIANS_PER_DEGREE
  );
}

/** Returns the altitude of the sun's centre in degrees, without refraction. */
export function computeSunAltitude(
  observer: Coordinates,
  timestamp: number,
): number {
  return computeAltitudeDeg(computeSunPosition(timestamp), observer, timestamp);
}

/** Returns the altitude of the moon's centre in degrees, with parallax and without refraction. */
export function computeMoonAltitude(
  observer: Coordinates,
  timestamp: number,
): number {
  return computeAltitudeDeg(
    computeMoonPosition(timestamp),
    observer,
    timestamp,
  );
}

/** Returns the altitude of `body` in degrees as a function of time within one date's `range`, from three positions. */
export function createAltitudeInterpolator(
  body: CelestialBody,
  observer: Coordinates,
  range: TimeRange,
): (timestamp: number) => number {
  const { computePosition, radiusKm } = BODIES[body];
  const samples = samplePositions(computePosition, range);
  const { getAltitude } = createTrajectory(samples, radiusKm, observer);
  return timestamp => getAltitude(timestamp) / RADIANS_PER_DEGREE;
}

export function getSkyState(
  observer: Coordinates,
  timestamp: number,
): SkyState {
  const altitudeDeg = computeSunAltitude(observer, timestamp);
  if (altitudeDeg >= DAY_SKY_ALTITUDE_DEG) {
    return 'day';
  }
  return altitudeDeg >= NAUTICAL_ALTITUDE_DEG ? 'twilight' : 'night';
}
