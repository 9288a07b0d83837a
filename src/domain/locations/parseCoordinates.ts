import type { Coordinates } from '../../types/location';
import {
  convertAngle,
  findUnknownWord,
  getMarkedAxis,
  normalizeNotation,
  parseAngle,
  type Angle,
} from './angleNotation';
import type { Axis, CoordinateFailure } from './coordinateError';
import { hasAmbiguousDirection } from './directionWords';
import { containsLink, extractLinkPair } from './mapLink';

type AnglePair = readonly [Angle, Angle];

const MAX_TEXT_LENGTH = 2000;
/** Bounds the quadratic cost of trying each split. The longest notation has about 60 characters. */
const MAX_NOTATION_LENGTH = 100;
/** The start of a UTM or MGRS reference, such as `32u 540021` or `32unc 40021`. */
const GRID_ZONE_PATTERN = /\d ?[a-z][a-z ]{0,4}\d{4}/;
const UNSUPPORTED: CoordinateFailure = { error: { kind: 'unsupported' } };

/** Parses a pair in decimal degrees, minutes or seconds, a geo URI or a map URL. */
export function parseCoordinates(
  text: string,
): Coordinates | CoordinateFailure {
  if (text.length > MAX_TEXT_LENGTH) {
    return UNSUPPORTED;
  }
  const pairText = containsLink(text) ? extractLinkPair(text) : text;
  if (pairText === null) {
    return UNSUPPORTED;
  }
  if (hasAmbiguousDirection(pairText)) {
    return { error: { kind: 'ambiguousDirection' } };
  }
  const notation = normalizeNotation(pairText);
  return validateLength(notation) ?? parsePair(notation);
}

/** Parses the text of the latitude field or the longitude field. */
export function parseCoordinateField(
  text: string,
  axis: Axis,
): { value: number } | CoordinateFailure {
  const notation = normalizeNotation(text);
  const lengthFailure = validateLength(notation);
  if (lengthFailure) {
    return lengthFailure;
  }
  const angle = parseAngle(notation);
  return angle ? convertAngle(angle, axis) : diagnoseNotation(notation);
}

/** Distinguishes an attempt at coordinates, valid or not, from a town name or a postcode. */
export function isCoordinateInput(text: string): boolean {
  const numberCount = text.match(/\d+/g)?.length ?? 0;
  const words = normalizeNotation(text).match(/[a-z]{3,}/g) ?? [];
  const hasName = words.some(word => word !== 'lat' && word !== 'lon');
  const isOneAngle = numberCount === 1 && !hasName && !/\d{4}/.test(text);
  return containsLink(text) || numberCount > 1 || isOneAngle;
}

function validateLength(notation: string): CoordinateFailure | null {
  if (notation === '') {
    return { error: { kind: 'empty' } };
  }
  return notation.length > MAX_NOTATION_LENGTH ? UNSUPPORTED : null;
}

/** Returns the reason why `notation` has no reading. */
function diagnoseNotation(notation: string): CoordinateFailure {
  const word = findUnknownWord(notation);
  return word === undefined || GRID_ZONE_PATTERN.test(notation)
    ? UNSUPPORTED
    : { error: { kind: 'unknownWord', word } };
}

function parsePair(notation: string): Coordinates | CoordinateFailure {
  if (parseAngle(notation.replace(/[,;]$/, ''))) {
    return { error: { kind: 'missingValue' } };
  }
  const [pair, ...otherPairs] = findAnglePairs(separateAngles(notation));
  if (!pair) {
    return diagnoseNotation(notation);
  }
  if (isGridReference(pair)) {
    return UNSUPPORTED;
  }
  return otherPairs.length > 0
    ? { error: { kind: 'ambiguous' } }
    : convertPair(pair);
}

/** Inserts the separator that `51.77n9.58e` and `n51.77e9.58` lack. */
function separateAngles(notation: string): string {
  return notation.replace(/([\d°'"])([nseow])(?=\d)/, '$1 $2 ');
}

/**
 * Returns each reading of `notation` as two angles of the same style. A comma can be a decimal
 * separator or a list separator, so the text is split at each separator in turn.
 */
function findAnglePairs(notation: string): AnglePair[] {
  const separators = notation.matchAll(/ ?[,;/|] ?| /g);
  const pairs: AnglePair[] = [];
  for (const { 0: separator, index } of separators) {
    const first = parseAngle(notation.slice(0, index));
    const second = parseAngle(notation.slice(index + separator.length));
    if (first && second && haveSameStyle(first, second)) {
      pairs.push([first, second]);
    }
  }
  return pairs;
}

function haveSameStyle(first: Angle, second: Angle): boolean {
  if (first.marker || second.marker) {
    return first.marker !== '' && second.marker !== '';
  }
  return first.hasDegreeSign === second.hasDegreeSign;
}

/** An easting and a northing in metres, as in UTM, have at least five digits each. */
function isGridReference(pair: AnglePair): boolean {
  return pair.every(angle => angle.degrees >= 10000);
}

function convertPair(pair: AnglePair): Coordinates | CoordinateFailure {
  const [first, second] = pair;
  const isLongitudeFirst = getMarkedAxis(first) === 'lon';
  const lat = convertAngle(isLongitudeFirst ? second : first, 'lat');
  if ('error' in lat) {
    return lat;
  }
  const lon = convertAngle(isLongitudeFirst ? first : second, 'lon');
  return 'error' in lon ? lon : { lat: lat.value, lon: lon.value };
}
