import type { Coordinates } from '../../types/location';
import type { Camera, Point, Size, TownData } from '../../types/map';
import { clampValue } from '../../utils/math';
import { findTownsInSquare } from './findNearestTown';
import {
  computeKmPerLonDegree,
  projectCoordinates,
  unprojectPoint,
  wrapLongitude,
} from './geometry';

export const MIN_SPAN_DEG = 0.1;
export const MAX_SPAN_DEG = 50;

const EUROPE_CAMERA: Camera = { lat: 51, lon: 11, spanDeg: 40 };
const CLOSE_UP_WIDTHS_KM = [30, 60, 120, 240];
const REMOTE_WIDTH_KM = 480;
const MIN_VISIBLE_TOWN_COUNT = 8;

/** Shows the country of an ISO 3166-1 alpha-2 `countryCode`, or Europe if the code is unknown. */
export function getCountryCamera(
  mapData: TownData,
  countryCode: string,
): Camera {
  return mapData.countries[countryCode.toUpperCase()]?.camera ?? EUROPE_CAMERA;
}

/** Shows 30 km around `position`, or more until 8 towns are in view. */
export function createCloseUpCamera(
  mapData: TownData,
  position: Coordinates,
): Camera {
  const widthKm = CLOSE_UP_WIDTHS_KM.find(
    width =>
      findTownsInSquare(mapData, position, width / 2).length >=
      MIN_VISIBLE_TOWN_COUNT,
  );
  const { lat, lon } = position;
  const spanDeg = (widthKm ?? REMOTE_WIDTH_KM) / computeKmPerLonDegree(lat);
  return { lat, lon, spanDeg: clampSpan(spanDeg) };
}

/** Returns the camera after the map was dragged by `translation` points. */
export function panCamera(
  camera: Camera,
  translation: Point,
  size: Size,
): Camera {
  const center = projectCoordinates(camera);
  const degreesPerPoint = camera.spanDeg / size.width;
  return {
    ...camera,
    ...unprojectPoint({
      x: center.x - translation.x * degreesPerPoint,
      y: center.y - translation.y * degreesPerPoint,
    }),
  };
}

/** Magnifies the map by `factor` around its centre. */
export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, spanDeg: clampSpan(camera.spanDeg / factor) };
}

/** Returns a function from a position to points from the top left corner of the map. */
export function createScreenProjection(
  camera: Camera,
  size: Size,
): (position: Coordinates) => Point {
  const center = projectCoordinates(camera);
  const pointsPerDegree = size.width / camera.spanDeg;
  return position => {
    const { x, y } = projectCoordinates(position);
    return {
      x: size.width / 2 + wrapLongitude(x - center.x) * pointsPerDegree,
      y: size.height / 2 + (y - center.y) * pointsPerDegree,
    };
  };
}

function clampSpan(spanDeg: number): number {
  return clampValue(spanDeg, MIN_SPAN_DEG, MAX_SPAN_DEG);
}
