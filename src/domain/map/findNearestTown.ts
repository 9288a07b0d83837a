import type { Coordinates } from '../../types/location';
import type { TownData, TownOffset, TownRecord } from '../../types/map';
import { MAX_NAME_LENGTH } from '../locations/parseLocationName';
import { findTownsInArea } from './findTownsInArea';
import {
  computeBearingDeg,
  computeDistanceKm,
  computeKmPerLonDegree,
  KM_PER_LAT_DEGREE,
} from './geometry';
import { decodeTown } from './townEncoding';

/** Growing radii keep the search small where towns are dense. */
const SEARCH_RADII_KM = [10, 30, 100];

/** Returns null if no town of at least `minPopulation` inhabitants is within 100 km. */
export function findNearestTown(
  mapData: TownData,
  position: Coordinates,
  minPopulation = 0,
): TownOffset | null {
  for (const radiusKm of SEARCH_RADII_KM) {
    const [nearest] = findTownsInSquare(
      mapData,
      position,
      radiusKm,
      minPopulation,
    )
      .map(record => ({
        record,
        distanceKm: computeDistanceKm(record, position),
      }))
      .sort((first, second) => first.distanceKm - second.distanceKm);
    if (nearest && nearest.distanceKm <= radiusKm) {
      return {
        town: decodeTown(nearest.record),
        distanceKm: nearest.distanceKm,
        bearingDeg: computeBearingDeg(nearest.record, position),
      };
    }
  }
  return null;
}

/** Returns the name of the nearest town as a valid location name, or null if there is none. */
export function proposeLocationName(
  mapData: TownData,
  position: Coordinates,
): string | null {
  const nearest = findNearestTown(mapData, position);
  return nearest?.town.name.slice(0, MAX_NAME_LENGTH).trim() ?? null;
}

/** Returns the towns up to `radiusKm` north, south, east and west of `center`. */
export function findTownsInSquare(
  mapData: TownData,
  center: Coordinates,
  radiusKm: number,
  minPopulation = 0,
): TownRecord[] {
  const latRadiusDeg = radiusKm / KM_PER_LAT_DEGREE;
  const lonRadiusDeg = radiusKm / computeKmPerLonDegree(center.lat);
  return findTownsInArea(
    mapData,
    { center, latRadiusDeg, lonRadiusDeg },
    minPopulation,
  );
}
