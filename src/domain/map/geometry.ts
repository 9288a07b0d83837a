import type { Coordinates } from '../../types/location';
import type { Point } from '../../types/map';
import {
  clampValue,
  computeModulo,
  RADIANS_PER_DEGREE,
} from '../../utils/math';

export const KM_PER_LAT_DEGREE = 111.195;

/** The latitude at which Web Mercator is square. */
const MAX_MERCATOR_LAT = 85.051;

export function computeKmPerLonDegree(lat: number): number {
  return KM_PER_LAT_DEGREE * Math.cos(clampLatitude(lat) * RADIANS_PER_DEGREE);
}

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(lon: number): number {
  return computeModulo(lon + 180, 360) - 180;
}

/** Uses the equirectangular approximation, which is for distances of up to some 100 km. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.hypot(computeEastKm(from, to), computeNorthKm(from, to));
}

/** Returns degrees clockwise from north, in [0, 360). */
export function computeBearingDeg(from: Coordinates, to: Coordinates): number {
  const radians = Math.atan2(computeEastKm(from, to), computeNorthKm(from, to));
  return computeModulo(radians / RADIANS_PER_DEGREE, 360);
}

/** Projects to Web Mercator. `x` grows eastward and `y` southward, both from -180 to 180. */
export function projectCoordinates({ lat, lon }: Coordinates): Point {
  const radians = Math.asinh(Math.tan(clampLatitude(lat) * RADIANS_PER_DEGREE));
  return { x: lon, y: -radians / RADIANS_PER_DEGREE };
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const radians = Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE));
  return {
    lat: clampLatitude(radians / RADIANS_PER_DEGREE),
    lon: wrapLongitude(x),
  };
}

function clampLatitude(lat: number): number {
  return clampValue(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT);
}

function computeNorthKm(from: Coordinates, to: Coordinates): number {
  return (to.lat - from.lat) * KM_PER_LAT_DEGREE;
}

function computeEastKm(from: Coordinates, to: Coordinates): number {
  const meanLat = (from.lat + to.lat) / 2;
  return wrapLongitude(to.lon - from.lon) * computeKmPerLonDegree(meanLat);
}
