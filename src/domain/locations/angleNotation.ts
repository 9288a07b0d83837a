import type { Axis, CoordinateFailure } from './coordinateError';
import { abbreviateDirections, listWords } from './directionWords';

/** One value as written, before any range check. */
export interface Angle {
  /** A hemisphere letter, `lat`, `lon` or an empty string. */
  marker: string;
  hasMinusSign: boolean;
  hasDegreeSign: boolean;
  degrees: number;
  minutes: number;
  seconds: number;
}

const MAX_DEGREES: Record<Axis, number> = { lat: 90, lon: 180 };

const AXIS_BY_MARKER: Record<string, Axis> = {
  n: 'lat',
  s: 'lat',
  lat: 'lat',
  e: 'lon',
  o: 'lon',
  w: 'lon',
  lon: 'lon',
};

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, ''],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[º˚]/g, '°'],
  [/[‘’′´`]/g, "'"],
  [/[“”„″]|''/g, '"'],
  [/[()[\]{}<>\s]+/g, ' '],
  [/^ ?(?:coordinates|koordinaten|gps|position):?/, ''],
  [/\b(?:latitude|lat|breitengrad|breite)(?: ?[:=])?/g, 'lat'],
  [/\b(?:longitude|long?|lng|längengrad|länge)(?: ?[:=])?/g, 'lon'],
];

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  [
    '^(lat|lon|[nseow])? ?([+-])?',
    `${NUMBER}(?: ?°)?`,
    `(?:(?: ?° ?| )${NUMBER}(?: ?')?`,
    `(?:(?: ?' ?| )${NUMBER}(?: ?")?)?)?`,
    ' ?([nseow])?$',
  ].join(''),
);

/** Returns `text` in lower case, with single spaces and one spelling for each symbol and word. */
export function normalizeNotation(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    abbreviateDirections(text.toLowerCase()),
  ).trim();
}

/** Returns null unless the whole of `normalizedText` is one angle. */
export function parseAngle(normalizedText: string): Angle | null {
  const match = ANGLE_PATTERN.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [, prefix, sign, degrees = '', minutes, seconds, suffix] = match;
  const marker = prefix ?? suffix ?? '';
  const hasDegreeSign = normalizedText.includes('°');

  const hasTwoMarkers = prefix && suffix;
  const hasInnerFraction =
    (minutes && hasFraction(degrees)) || (seconds && hasFraction(minutes));
  // Without a marker or a degree sign, `51 9` is a pair and not 51° 9′.
  const isPlainPair = minutes && !marker && !hasDegreeSign;
  if (hasTwoMarkers || hasInnerFraction || isPlainPair) {
    return null;
  }
  return {
    marker,
    hasMinusSign: sign === '-',
    hasDegreeSign,
    degrees: parseDecimal(degrees),
    minutes: parseDecimal(minutes),
    seconds: parseDecimal(seconds),
  };
}

/** Returns the first word that is neither a hemisphere letter nor the label of an axis. */
export function findUnknownWord(normalizedText: string): string | undefined {
  const markers = Object.keys(AXIS_BY_MARKER);
  return listWords(normalizedText).find(word => !markers.includes(word));
}

export function getMarkedAxis(angle: Angle): Axis | undefined {
  return AXIS_BY_MARKER[angle.marker];
}

/** Converts `angle` to signed decimal degrees within the range of `axis`. */
export function convertAngle(
  angle: Angle,
  axis: Axis,
): { value: number } | CoordinateFailure {
  if ((getMarkedAxis(angle) ?? axis) !== axis) {
    return { error: { kind: 'wrongAxis' } };
  }
  const isSouthOrWest = angle.marker === 's' || angle.marker === 'w';
  if (isSouthOrWest && angle.hasMinusSign) {
    return { error: { kind: 'ambiguous' } };
  }
  for (const part of ['minutes', 'seconds'] as const) {
    if (angle[part] >= 60) {
      return { error: { kind: 'outOfRange', part, value: angle[part] } };
    }
  }
  const magnitude = angle.degrees + angle.minutes / 60 + angle.seconds / 3600;
  // Rounding to 10 decimals removes the floating-point error of the sum.
  const rounded = Number(magnitude.toFixed(10));
  const isNegative = (isSouthOrWest || angle.hasMinusSign) && rounded > 0;
  const value = isNegative ? -rounded : rounded;
  return rounded > MAX_DEGREES[axis]
    ? { error: { kind: 'outOfRange', part: axis, value } }
    : { value };
}

function hasFraction(numberText = ''): boolean {
  return /[.,]/.test(numberText);
}

function parseDecimal(numberText = '0'): number {
  return Number(numberText.replace(',', '.'));
}
