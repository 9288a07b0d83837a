/**
 * A cell is one string, so that loading the data creates no object per town. Each town is a record
 * `;searchKeys|PYYXXRRRname`, in which P (population), YY and XX (offset in the cell) and RRR
 * (region index) are base-36 numbers. Search keys are separated by commas. The name is omitted
 * when it equals the capitalized search key. Otherwise it is percent-encoded, because Hermes stores
 * a string in half the size if all of it is ASCII.
 */
import type { Town } from '../../types/map';
import { computeModulo } from '../../utils/math';
import { foldSearchKey, WORD_START } from './foldSearchKey';

export const RECORD_START = ';';
export const KEY_SEPARATOR = ',';
export const KEYS_END = '|';

const RADIX = 36;
/** 1/1296° is 86 m of latitude. */
const STEPS_PER_DEGREE = RADIX ** 2;
const POPULATION_BASE = 1.6;

export function getCellIndex(lat: number, lon: number): number {
  return Math.floor(lat + 90) * 360 + computeModulo(Math.floor(lon) + 180, 360);
}

export function getCellSouth(cellIndex: number): number {
  return Math.floor(cellIndex / 360) - 90;
}

export function getCellWest(cellIndex: number): number {
  return (cellIndex % 360) - 180;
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

/** Decodes `record`, which excludes its leading `RECORD_START`. */
export function decodeTown(record: string, cellIndex: number): Town {
  const keysEnd = record.indexOf(KEYS_END);
  const fields = record.slice(keysEnd + 1);
  const name = fields.slice(8);
  return {
    name: name
      ? decodeURIComponent(name)
      : capitalizeKey(record.slice(0, keysEnd)),
    population: decodePopulation(record, keysEnd),
    lat: getCellSouth(cellIndex) + decodeOffset(fields.slice(1, 3)),
    lon: getCellWest(cellIndex) + decodeOffset(fields.slice(3, 5)),
    regionIndex: parseInt(fields.slice(5, 8), RADIX),
  };
}

/** Decodes only the population of the record whose `KEYS_END` is at index `keysEnd` of `text`. */
export function decodePopulation(text: string, keysEnd: number): number {
  return POPULATION_BASE ** parseInt(text.charAt(keysEnd + 1), RADIX);
}

function encodeName(name: string): string {
  return name.replace(/[^ -~]|[%;|]/gu, encodeURIComponent);
}

function encodeNumber(value: number, digitCount: number): string {
  return Math.min(Math.floor(value), RADIX ** digitCount - 1)
    .toString(RADIX)
    .padStart(digitCount, '0');
}

function decodeOffset(digits: string): number {
  return (parseInt(digits, RADIX) + 0.5) / STEPS_PER_DEGREE;
}

function capitalizeKey(key: string): string {
  return key
    .slice(1)
    .split(WORD_START)
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}
