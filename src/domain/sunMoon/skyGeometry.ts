import { curveNatural, line } from 'd3-shape';
import type { Coordinates } from '../../types/location';
import { MS_PER_HOUR } from '../../utils/calendar';
import { interpolateClamped, RADIANS_PER_DEGREE } from '../../utils/math';
import { createAltitudeInterpolator, type CelestialBody } from '../astro/sky';
import { NAUTICAL_ALTITUDE_DEG } from '../astro/sunEvents';
import { convertTimeToX, type TimeAxis } from '../chart/hourAxis';

// Distances in points from the chart's top edge
export const HORIZON_Y = 124;
export const PLOT_HEIGHT = 156;
/** Keeps the markers of the sun and the moon below the countdown. */
const HIGHEST_PATH_Y = 40;

const MAX_MOON_DECLINATION_DEG = 29;

export interface SkyViewport extends TimeAxis {
  observer: Coordinates;
}

export interface SkyPoint {
  x: number;
  y: number;
  altitudeDeg: number;
}

type AltitudePoint = Pick<SkyPoint, 'x' | 'altitudeDeg'>;

function isBetween(value: number, bounds: readonly number[]): boolean {
  return value > Math.min(...bounds) && value < Math.max(...bounds);
}

/**
 * The scale depends on `lat` alone, so the dates of a location are comparable.
 * It is linear in the altitude's sine, which keeps a path through the zenith smooth.
 */
function convertAltitudeToY(altitudeDeg: number, lat: number): number {
  const maxAltitudeDeg = Math.min(
    90,
    90 - Math.abs(lat) + MAX_MOON_DECLINATION_DEG,
  );
  const heightRatio =
    Math.sin(altitudeDeg * RADIANS_PER_DEGREE) /
    Math.sin(maxAltitudeDeg * RADIANS_PER_DEGREE);
  return HORIZON_Y - heightRatio * (HORIZON_Y - HIGHEST_PATH_Y);
}

/** Returns the position of `body` as a function of a time in `range`. */
export function createSkyProjection(
  body: CelestialBody,
  { observer, ...axis }: SkyViewport,
): (timestamp: number) => SkyPoint {
  const getAltitudeDeg = createAltitudeInterpolator(body, observer, axis.range);
  return timestamp => {
    const altitudeDeg = getAltitudeDeg(timestamp);
    return {
      x: convertTimeToX(timestamp, axis),
      y: convertAltitudeToY(altitudeDeg, observer.lat),
      altitudeDeg,
    };
  };
}

/** Samples `viewport.range` once per hour, including both ends. */
export function sampleSkyPoints(
  body: CelestialBody,
  viewport: SkyViewport,
): SkyPoint[] {
  const { start, end } = viewport.range;
  const getPoint = createSkyProjection(body, viewport);
  const stepCount = Math.ceil((end - start) / MS_PER_HOUR);
  const stepMs = (end - start) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getPoint(start + index * stepMs),
  );
}

/** Returns the points at which the line from `start` to `end` crosses one of `altitudesDeg`. */
function listCrossings(
  start: AltitudePoint,
  end: AltitudePoint,
  altitudesDeg: readonly number[],
): AltitudePoint[] {
  const domain = [start.altitudeDeg, end.altitudeDeg] as const;
  return altitudesDeg
    .filter(altitudeDeg => isBetween(altitudeDeg, domain))
    .map(altitudeDeg => ({
      x: interpolateClamped(altitudeDeg, domain, [start.x, end.x]),
      altitudeDeg,
    }));
}

/**
 * Returns the stops of a gradient along `points` for a colour scale over `altitudesDeg`: both ends,
 * the points inside the scale, and each crossing of one of its altitudes.
 */
export function listAltitudeStops(
  points: readonly AltitudePoint[],
  altitudesDeg: readonly number[],
): AltitudePoint[] {
  const samples = points.filter(
    ({ altitudeDeg }, index) =>
      index === 0 ||
      index === points.length - 1 ||
      isBetween(altitudeDeg, altitudesDeg),
  );
  const crossings = points.flatMap((point, index) => {
    const nextPoint = points[index + 1];
    return nextPoint ? listCrossings(point, nextPoint, altitudesDeg) : [];
  });
  return [...samples, ...crossings].sort((first, second) => first.x - second.x);
}

/** Returns whether the line through `sunPoints` is below nautical twilight at `x`. */
export function isSkyDarkAt(
  sunPoints: readonly AltitudePoint[],
  x: number,
): boolean {
  const endIndex = sunPoints.findIndex(point => point.x > x);
  const start = sunPoints[endIndex - 1];
  const end = sunPoints[endIndex];
  if (!start || !end) {
    return false;
  }
  const altitudeDeg = interpolateClamped(
    x,
    [start.x, end.x],
    [start.altitudeDeg, end.altitudeDeg],
  );
  return altitudeDeg < NAUTICAL_ALTITUDE_DEG;
}

export function buildSkyPath(points: readonly SkyPoint[]): string {
  return line().curve(curveNatural)(points.map(({ x, y }) => [x, y])) ?? '';
}
