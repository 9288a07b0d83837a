import { MAP_DATA } from '../../../data/mapData';
import { decodeRecord, decodeTown, getCellCorner } from '../townEncoding';

export const ALL_TOWNS = Object.entries(MAP_DATA.cells).flatMap(
  ([cellKey, cell]) => {
    const corner = getCellCorner(Number(cellKey));
    return [...cell.matchAll(/\|/g)].map(({ index }) =>
      decodeTown(decodeRecord(cell, index, corner)),
    );
  },
);
