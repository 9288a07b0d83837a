import type { Coordinates } from '../../types/location';
import type { TownData, TownRecord } from '../../types/map';
import {
  decodePopulation,
  decodeRecord,
  getCellIndex,
  KEYS_END,
} from './townEncoding';

interface Area {
  center: Coordinates;
  latRadiusDeg: number;
  lonRadiusDeg: number;
}

/**
 * Returns the towns in `area` that have at least `minPopulation` inhabitants. Where `area` crosses
 * the antimeridian, their `lon` continues beyond ±180.
 */
export function findTownsInArea(
  mapData: TownData,
  { center, latRadiusDeg, lonRadiusDeg }: Area,
  minPopulation: number,
): TownRecord[] {
  const south = center.lat - latRadiusDeg;
  const north = center.lat + latRadiusDeg;
  const west = center.lon - lonRadiusDeg;
  const east = center.lon + lonRadiusDeg;
  const records: TownRecord[] = [];

  /** A cell lists its largest towns first, so the scan ends at the first that is too small. */
  function scanCell(cell: string, corner: Coordinates): void {
    let keysEnd = cell.indexOf(KEYS_END);
    while (keysEnd !== -1 && decodePopulation(cell, keysEnd) >= minPopulation) {
      const record = decodeRecord(cell, keysEnd, corner);
      const { lat, lon } = record;
      if (lat >= south && lat <= north && lon >= west && lon <= east) {
        records.push(record);
      }
      keysEnd = cell.indexOf(KEYS_END, keysEnd + 1);
    }
  }

  for (let lat = Math.floor(south); lat <= north; lat++) {
    for (let lon = Math.floor(west); lon <= east; lon++) {
      const cell = mapData.cells[getCellIndex(lat, lon)];
      if (cell !== undefined) {
        scanCell(cell, { lat, lon });
      }
    }
  }
  return records;
}
