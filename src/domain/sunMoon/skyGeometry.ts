import { curveNatural, line } from 'd3-shape';
import type { Coordinates } from '../../types/location';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../utils/calendar';
import { RADIANS_PER_DEGREE } from '../../utils/math';
import { computeMoonAltitude, computeSunAltitude } from '../astro/sky';
import { convertTimeToX, type TimeAxis } from '../chart/hourAxis';

// Distances in points from the chart's top edge
export const HORIZON_Y = 124;
export const PLOT_HEIGHT = 156;
const HIGHEST_PATH_Y = 30;

/** One sample per hour suffices for a path. The sun's samples also position the twilight bands. */
const SAMPLE_STEPS_MS = { sun: 10 * MS_PER_MINUTE, moon: MS_PER_HOUR };
const MAX_MOON_DECLINATION_DEG = 29;
const ALTITUDE_FUNCTIONS = {
  sun: computeSunAltitude,
  moon: computeMoonAltitude,
};

type CelestialBody = keyof typeof ALTITUDE_FUNCTIONS;

export interface SkyViewport extends TimeAxis {
  observer: Coordinates;
}

export interface SkyPoint {
  x: number;
  y: number;
  altitudeDeg: number;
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

export function computeSkyPoint(
  body: CelestialBody,
  { observer, ...axis }: SkyViewport,
  timestamp: number,
): SkyPoint {
  const altitudeDeg = ALTITUDE_FUNCTIONS[body](observer, timestamp);
  return {
    x: convertTimeToX(timestamp, axis),
    y: convertAltitudeToY(altitudeDeg, observer.lat),
    altitudeDeg,
  };
}

/** Samples `viewport.range` at equal intervals, including both ends. */
export function sampleSkyPoints(
  body: CelestialBody,
  viewport: SkyViewport,
): SkyPoint[] {
  const { start, end } = viewport.range;
  const stepCount = Math.ceil((end - start) / SAMPLE_STEPS_MS[body]);
  const stepMs = (end - start) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    computeSkyPoint(body, viewport, start + index * stepMs),
  );
}

/** Returns the points within `altitudeRangeDeg`, their neighbours and the first and last point. */
export function filterPointsByAltitude(
  points: readonly SkyPoint[],
  altitudeRangeDeg: { min: number; max: number },
): SkyPoint[] {
  const { min, max } = altitudeRangeDeg;
  return points.filter(
    (_, index) =>
      index === 0 ||
      index === points.length - 1 ||
      points
        .slice(index - 1, index + 2)
        .some(({ altitudeDeg }) => altitudeDeg > min && altitudeDeg < max),
  );
}

export function buildSkyPath(points: readonly SkyPoint[]): string {
  return line().curve(curveNatural)(points.map(({ x, y }) => [x, y])) ?? '';
}
