/**
 * The prefix index maps the first two letters of a word, such as `_be`, to the cells that contain
 * such a word. A list holds the differences between its ascending cell indexes, which halves its size.
 */
import type { TownData } from '../../types/map';

const PREFIX_PATTERN = /_[a-z0-9]{2}/g;
const PREFIX_LENGTH = 3;

export function buildPrefixIndex(
  cells: TownData['cells'],
): TownData['prefixIndex'] {
  const prefixIndex: TownData['prefixIndex'] = {};
  const lastCellIndexes: Record<string, number> = {};
  for (const [cellKey, cell] of Object.entries(cells)) {
    for (const prefix of new Set(cell.match(PREFIX_PATTERN))) {
      const difference = Number(cellKey) - (lastCellIndexes[prefix] ?? 0);
      const list = prefixIndex[prefix];
      prefixIndex[prefix] = list ? `${list},${difference}` : `${difference}`;
      lastCellIndexes[prefix] = Number(cellKey);
    }
  }
  return prefixIndex;
}

/** Returns the ascending indexes of the cells that can contain `word`, a word of a search key. */
export function findCandidateCells(mapData: TownData, word: string): number[] {
  const list = mapData.prefixIndex[word.slice(0, PREFIX_LENGTH)];
  let cellIndex = 0;
  return (list?.split(',') ?? []).map(difference => {
    cellIndex += Number(difference);
    return cellIndex;
  });
}
