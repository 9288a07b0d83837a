import type { SkyState } from '../../types/astro';
import type { Coordinates } from '../../types/location';
import { RADIANS_PER_DEGREE } from '../../utils/math';
import {
  convertToEquatorial,
  createAltitudeFunction,
  type EclipticPosition,
} from './coordinates';
import { computeMoonPosition } from './moonPosition';
import { NAUTICAL_ALTITUDE_DEG } from './sunEvents';
import { computeSunPosition } from './sunPosition';

/** The sky keeps its twilight colours while the sun is just above the horizon. */
const DAY_SKY_ALTITUDE_DEG = 3;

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
