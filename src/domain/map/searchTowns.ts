import type { Coordinates } from '../../types/location';
import type { Town, TownData } from '../../types/map';
import { foldSearchKey, WORD_START } from './foldSearchKey';
import { computeDistanceKm } from './geometry';
import {
  decodePopulation,
  decodeTown,
  getCellSouth,
  getCellWest,
  KEY_SEPARATOR,
  KEYS_END,
  RECORD_START,
} from './townEncoding';

interface Query {
  key: string;
  /** Longest first, each with its `WORD_START`. */
  words: string[];
}

interface Match {
  record: string;
  /** The points for the match and the population. */
  points: number;
}

export const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 8;
const MAX_DECODED_COUNT = 40;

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
  // Ranking by the distance of the cell first limits the number of records to decode.
  const candidates = [];
  for (const cellIndex of mapData.cellIndexes) {
    const matches = findMatches(mapData.cells[cellIndex] ?? '', query);
    if (matches.length > 0) {
      const cellPoints = computeDistancePoints(
        center,
        getCellCenter(cellIndex),
      );
      for (const match of matches) {
        candidates.push({ match, cellIndex, rank: match.points + cellPoints });
      }
    }
  }
  return selectHighestRanks(candidates, MAX_DECODED_COUNT)
    .map(({ match, cellIndex }) => {
      const town = decodeTown(match.record, cellIndex);
      return { town, rank: match.points + computeDistancePoints(center, town) };
    })
    .sort((first, second) => second.rank - first.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ town }) => town);
}

function parseQuery(text: string): Query | null {
  const key = foldSearchKey(text);
  const words = key
    .split(WORD_START)
    .filter(word => word !== '')
    .sort((first, second) => second.length - first.length);
  return words.some(word => word.length >= MIN_QUERY_LENGTH)
    ? { key, words: words.map(word => WORD_START + word) }
    : null;
}

/** Returns the records of `cell` in which each word of `query` starts a word. */
function findMatches(cell: string, query: Query): Match[] {
  const longestWord = query.words[0] ?? query.key;
  const matches: Match[] = [];
  let index = cell.indexOf(longestWord);
  while (index !== -1) {
    const start = cell.lastIndexOf(RECORD_START, index) + 1;
    const keysEnd = cell.indexOf(KEYS_END, index);
    const nextStart = cell.indexOf(RECORD_START, keysEnd);
    const keys = cell.slice(start, keysEnd);
    if (query.words.every(word => keys.includes(word))) {
      matches.push({
        record: cell.slice(start, nextStart === -1 ? cell.length : nextStart),
        points:
          computeMatchPoints(keys, query.key) +
          Math.log10(decodePopulation(cell, keysEnd)),
      });
    }
    index = cell.indexOf(longestWord, keysEnd);
  }
  return matches;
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
function computeDistancePoints(from: Coordinates, to: Coordinates): number {
  return (
    POINTS_PER_TENFOLD_DISTANCE * Math.log10(computeDistanceKm(from, to) + 20)
  );
}

function getCellCenter(cellIndex: number): Coordinates {
  return {
    lat: getCellSouth(cellIndex) + 0.5,
    lon: getCellWest(cellIndex) + 0.5,
  };
}

/** Keeps ties. A typed array sorts natively, without a comparator call per pair. */
function selectHighestRanks<Item extends { rank: number }>(
  items: Item[],
  count: number,
): Item[] {
  const ranks = new Float64Array(items.map(item => item.rank)).sort();
  const minRank = ranks[ranks.length - count] ?? -Infinity;
  return items.filter(item => item.rank >= minRank);
}
