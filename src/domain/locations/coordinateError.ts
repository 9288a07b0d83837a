export type Axis = 'lat' | 'lon';

export type CoordinateError =
  | { kind: 'empty' }
  /** The text holds one value where a pair is required. */
  | { kind: 'missingValue' }
  /** The text has more than one reading, such as `51,7,9` or `-9 W`. */
  | { kind: 'ambiguous' }
  /** A hemisphere letter or a label contradicts the axis of its value. */
  | { kind: 'wrongAxis' }
  | { kind: 'unsupported' }
  | { kind: 'outOfRange'; part: Axis | 'minutes' | 'seconds'; value: number };

export interface CoordinateFailure {
  error: CoordinateError;
}
