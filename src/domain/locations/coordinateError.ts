export type Axis = 'lat' | 'lon';

export type CoordinateError =
  | { kind: 'empty' }
  /** The text holds one value where a pair is required. */
  | { kind: 'missingValue' }
  /** The text has more than one reading, such as `51,7,9` or `-9 W`. */
  | { kind: 'ambiguous' }
  /** `O` occurs with a word of a language in which it means west, as in `40.4 Norte 3.7 O`. */
  | { kind: 'ambiguousDirection' }
  /** A hemisphere letter or a label contradicts the axis of its value. */
  | { kind: 'wrongAxis' }
  /** `word` is no known direction, such as `v`, which is west in Swedish and east in Czech. */
  | { kind: 'unknownWord'; word: string }
  | { kind: 'unsupported' }
  | { kind: 'outOfRange'; part: Axis | 'minutes' | 'seconds'; value: number };

export interface CoordinateFailure {
  error: CoordinateError;
}
