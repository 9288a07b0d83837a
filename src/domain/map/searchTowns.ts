import type { Coordinates } from '../../types/location';
import type { Town, TownData } from '../../types/map';
import { foldSearchKey, WORD_START } from './foldSearchKey';
import { computeDistanceKm, KM_PER_LAT_DEGREE } from './geometry';
import { findCandidateCells } from './prefixIndex';
import {
  decodeKeys,
  decodePopulation,
  decodeRecord,
  decodeTown,
  getCellCorner,
  getCellIndex,
  KEY_SEPARATOR,
  KEYS_END,
} from './townEncoding';

interface Query {
  key: string;
  /** Each with its `WORD_START`. */
  words: string[];
  longestWord: string;
}

interface RankedTown {
  town: Town;
  points: number;
}

export const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 8;
const MAX_CELL_DIAGONAL_KM = Math.SQRT2 * KM_PER_LAT_DEGREE;

// One point equals a tenfold population.
const WHOLE_NAME_POINTS = 2.5;
const WHOLE_WORD_POINTS = 1.25;
const NAME_PREFIX_POINTS = 0.75;
const POINTS_PER_TENFOLD_DISTANCE = -1.5;

/** A postcode, a region or country after a comma, and prepositions that a town's name can lack. */
const OPTIONAL_PARTS_PATTERN =
  /(?:\b[a-z]{1,2}-)?\d+|,.*| (?:am|an der|im|in)(?= )/gi;

/** Returns the best towns for `text`, ranked by match, population and distance from `center`. */
export function searchTowns(
  mapData: TownData,
  text: string,
  center: Coordinates,
): Town[] {
  const towns = rankTowns(mapData, text, center);
  const shortText = text.replace(OPTIONAL_PARTS_PATTERN, '');
  return towns.length === 0 && shortText !== text
    ? rankTowns(mapData, shortText, center)
    : towns;
}

function rankTowns(
  mapData: TownData,
  text: string,
  center: Coordinates,
): Town[] {
  const query = parseQuery(text);
  if (!query) {
    return [];
  }
  const ranking: RankedTown[] = [];
  for (const cellIndex of listCells(mapData, query, center)) {
    const cell = mapData.cells[cellIndex] ?? '';
    addCellMatches(ranking, cell, cellIndex, query, center);
  }
  return ranking.map(({ town }) => town);
}

/** Starts at the latitude of `center`, so that the ranking gets high-scoring matches early. */
function listCells(
  mapData: TownData,
  query: Query,
  center: Coordinates,
): number[] {
  const cellIndexes = findCandidateCells(mapData, query.longestWord);
  const centerIndex = getCellIndex(center.lat, center.lon);
  return [
    ...cellIndexes.filter(index => index <= centerIndex).reverse(),
    ...cellIndexes.filter(index => index > centerIndex),
  ];
}

function parseQuery(text: string): Query | null {
  const key = foldSearchKey(text);
  const words = key.split(WORD_START).filter(word => word !== '');
  const [longestWord = ''] = [...words].sort(
    (first, second) => second.length - first.length,
  );
  if (longestWord.length < MIN_QUERY_LENGTH) {
    return null;
  }
  return {
    key,
    words: words.map(word => WORD_START + word),
    longestWord: WORD_START + longestWord,
  };
}

/**
 * Adds to `ranking` the towns of `cell` in which each word of `query` starts a word. The cell lists
 * its largest towns first, so the scan ends at the first town that is too small to enter `ranking`.
 */
function addCellMatches(
  ranking: RankedTown[],
  cell: string,
  cellIndex: number,
  query: Query,
  center: Coordinates,
): void {
  let wordIndex = cell.indexOf(query.longestWord);
  if (wordIndex === -1) {
    return;
  }
  const corner = getCellCorner(cellIndex);
  const maxDistancePoints = computeDistancePoints(
    Math.max(0, computeDistanceKm(center, corner) - MAX_CELL_DIAGONAL_KM),
  );
  while (wordIndex !== -1) {
    const keysEnd = cell.indexOf(KEYS_END, wordIndex);
    const populationPoints = Math.log10(decodePopulation(cell, keysEnd));
    const lowestPoints = ranking[MAX_RESULT_COUNT - 1]?.points ?? -Infinity;
    const minMatchPoints = lowestPoints - populationPoints - maxDistancePoints;
    if (minMatchPoints > WHOLE_NAME_POINTS) {
      return;
    }
    const keys = decodeKeys(cell, keysEnd);
    const matchPoints = computeMatchPoints(keys, query.key);
    if (
      matchPoints >= minMatchPoints &&
      query.words.every(word => keys.includes(word))
    ) {
      const town = decodeTown(decodeRecord(cell, keysEnd, corner));
      const distancePoints = computeDistancePoints(
        computeDistanceKm(center, town),
      );
      ranking.push({
        town,
        points: matchPoints + populationPoints + distancePoints,
      });
      ranking.sort((first, second) => second.points - first.points);
      ranking.splice(MAX_RESULT_COUNT);
    }
    wordIndex = cell.indexOf(query.longestWord, keysEnd);
  }
}

function computeMatchPoints(keys: string, queryKey: string): number {
  const list = KEY_SEPARATOR + keys + KEY_SEPARATOR;
  if (list.includes(KEY_SEPARATOR + queryKey + KEY_SEPARATOR)) {
    return WHOLE_NAME_POINTS;
  }
  const isNamePrefix = list.includes(KEY_SEPARATOR + queryKey);
  const isWholeWord =
    list.includes(queryKey + WORD_START) ||
    list.includes(queryKey + KEY_SEPARATOR);
  return (
    (isNamePrefix ? NAME_PREFIX_POINTS : 0) +
    (isWholeWord ? WHOLE_WORD_POINTS : 0)
  );
}

/** The 20 km offset keeps the nearest village from outranking every city. */
function computeDistancePoints(distanceKm: number): number {
  return POINTS_PER_TENFOLD_DISTANCE * Math.log10(distanceKm + 20);
}
