/**
 * A cell is one string, so that loading the data creates no object per town. Each town is a record
 * `;searchKeys|PYYXXRRRname`, in which P (population), YY and XX (offset in the cell) and RRR
 * (region index) are base-36 numbers. Search keys are separated by commas. The name is omitted
 * when it equals the capitalized search key. Otherwise it is percent-encoded, because Hermes stores
 * a string in half the size if all of it is ASCII.
 *
 * The decoders take a cell and `keysEnd`, the index of the record's `|`, so that a scan reads single
 * fields without splitting the cell.
 */
import type { Coordinates } from '../../types/location';
import type { Town, TownRecord } from '../../types/map';
import { computeModulo } from '../../utils/math';
import { foldSearchKey, WORD_START } from './foldSearchKey';

const RECORD_START = ';';
export const KEY_SEPARATOR = ',';
export const KEYS_END = '|';

const RADIX = 36;
/** 1/1296° is 86 m of latitude. */
const STEPS_PER_DEGREE = RADIX ** 2;
const POPULATION_BASE = 1.6;
/** The value of each digit by character code. A look-up is faster than `slice` and `parseInt`. */
const DIGIT_VALUES = Array.from(
  { length: 128 },
  (_, code) => parseInt(String.fromCharCode(code), RADIX) || 0,
);
const POPULATIONS = DIGIT_VALUES.map(digit =>
  Math.round(POPULATION_BASE ** digit),
);

export function getCellIndex(lat: number, lon: number): number {
  return Math.floor(lat + 90) * 360 + computeModulo(Math.floor(lon) + 180, 360);
}

/** Returns the south-west corner. */
export function getCellCorner(cellIndex: number): Coordinates {
  return {
    lat: Math.floor(cellIndex / 360) - 90,
    lon: (cellIndex % 360) - 180,
  };
}

export function encodeTown(town: Town, aliases: readonly string[]): string {
  const keys = [town.name, ...aliases].map(foldSearchKey).join(KEY_SEPARATOR);
  const exponent = Math.log(town.population) / Math.log(POPULATION_BASE);
  return [
    RECORD_START,
    keys,
    KEYS_END,
    encodeNumber(Math.round(exponent), 1),
    encodeNumber(computeModulo(town.lat, 1) * STEPS_PER_DEGREE, 2),
    encodeNumber(computeModulo(town.lon, 1) * STEPS_PER_DEGREE, 2),
    encodeNumber(town.regionIndex, 3),
    town.name === capitalizeKey(keys) ? '' : encodeName(town.name),
  ].join('');
}

/** `corner` is the south-west corner of `cell`. */
export function decodeRecord(
  cell: string,
  keysEnd: number,
  corner: Coordinates,
): TownRecord {
  return {
    population: decodePopulation(cell, keysEnd),
    lat: corner.lat + decodeOffset(cell, keysEnd + 2),
    lon: corner.lon + decodeOffset(cell, keysEnd + 4),
    cell,
    keysEnd,
  };
}

export function decodeTown(record: TownRecord): Town {
  const { lat, lon, population, cell, keysEnd } = record;
  const regionIndex = parseInt(cell.slice(keysEnd + 6, keysEnd + 9), RADIX);
  return { name: decodeName(record), lat, lon, population, regionIndex };
}

export function decodeName({ cell, keysEnd }: TownRecord): string {
  const nextStart = cell.indexOf(RECORD_START, keysEnd);
  const name = cell.slice(
    keysEnd + 9,
    nextStart === -1 ? cell.length : nextStart,
  );
  return name
    ? decodeURIComponent(name)
    : capitalizeKey(decodeKeys(cell, keysEnd));
}

export function decodeKeys(cell: string, keysEnd: number): string {
  return cell.slice(cell.lastIndexOf(RECORD_START, keysEnd) + 1, keysEnd);
}

export function decodePopulation(cell: string, keysEnd: number): number {
  return POPULATIONS[cell.charCodeAt(keysEnd + 1)] ?? 0;
}

function encodeName(name: string): string {
  return name.replace(/[^ -~]|[%;|]/gu, encodeURIComponent);
}

function encodeNumber(value: number, digitCount: number): string {
  return Math.min(Math.floor(value), RADIX ** digitCount - 1)
    .toString(RADIX)
    .padStart(digitCount, '0');
}

function decodeOffset(cell: string, index: number): number {
  const highDigit = DIGIT_VALUES[cell.charCodeAt(index)] ?? 0;
  const lowDigit = DIGIT_VALUES[cell.charCodeAt(index + 1)] ?? 0;
  return (highDigit * RADIX + lowDigit + 0.5) / STEPS_PER_DEGREE;
}

function capitalizeKey(key: string): string {
  return key
    .slice(1)
    .split(WORD_START)
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
