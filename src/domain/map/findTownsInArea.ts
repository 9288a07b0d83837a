import type { Coordinates } from '../../types/location';
import type { Town, TownData } from '../../types/map';
import {
  decodePopulation,
  decodeTown,
  getCellIndex,
  KEYS_END,
  RECORD_START,
} from './townEncoding';

interface Area {
  center: Coordinates;
  latRadiusDeg: number;
  lonRadiusDeg: number;
}

/** The records of one cell, and the towns that have been decoded from the first of them. */
interface DecodedCell {
  records: string[];
  towns: Town[];
}

const cellCaches = new WeakMap<TownData, Map<number, DecodedCell>>();

/** Returns the towns in `area` that have at least `minPopulation` inhabitants. */
export function findTownsInArea(
  mapData: TownData,
  { center, latRadiusDeg, lonRadiusDeg }: Area,
  minPopulation: number,
): Town[] {
  const south = center.lat - latRadiusDeg;
  const north = center.lat + latRadiusDeg;
  const west = center.lon - lonRadiusDeg;
  const east = center.lon + lonRadiusDeg;

  const towns: Town[] = [];
  for (let lat = Math.floor(south); lat <= north; lat++) {
    for (let lon = Math.floor(west); lon <= east; lon++) {
      towns.push(...readCell(mapData, getCellIndex(lat, lon), minPopulation));
    }
  }
  return towns.filter(town => {
    const lonDifference = Math.abs(town.lon - center.lon);
    return (
      town.lat >= south &&
      town.lat <= north &&
      Math.min(lonDifference, 360 - lonDifference) <= lonRadiusDeg
    );
  });
}

/** Decodes only as far as `minPopulation`, because the records are sorted by population. */
function readCell(
  mapData: TownData,
  cellIndex: number,
  minPopulation: number,
): Town[] {
  const text = mapData.cells[cellIndex];
  if (
    text === undefined ||
    decodePopulation(text, text.indexOf(KEYS_END)) < minPopulation
  ) {
    return [];
  }
  const cache = cellCaches.get(mapData) ?? new Map<number, DecodedCell>();
  const cell = cache.get(cellIndex) ?? {
    records: text.slice(1).split(RECORD_START),
    towns: [],
  };
  cellCaches.set(mapData, cache.set(cellIndex, cell));

  const endIndex = cell.records.findIndex((record, index) => {
    const town = (cell.towns[index] ??= decodeTown(record, cellIndex));
    return town.population < minPopulation;
  });
  return endIndex === -1 ? cell.towns : cell.towns.slice(0, endIndex);
}
