import type { Translate } from '../../types/translate';
import type { Axis, CoordinateError } from './coordinateError';
import { formatCoordinateField } from './formatCoordinates';

/** Returns the message for `error` in the search field (`pair`) or in the field of one axis. */
export function formatCoordinateError(
  t: Translate,
  error: CoordinateError,
  field: Axis | 'pair',
): string {
  switch (error.kind) {
    case 'outOfRange':
      return t(`locations.error.outOfRange.${error.part}`, {
        value: formatCoordinateField(t, error.value),
      });
    case 'missingValue':
    case 'wrongAxis':
    case 'ambiguousDirection':
      return t(`locations.error.${error.kind}`);
    case 'unknownWord':
      return t('locations.error.unknownWord', { word: error.word });
    case 'ambiguous':
      return t('locations.error.ambiguous', {
        example: t(`locations.example.${field}`),
      });
    case 'empty':
    case 'unsupported':
      return t(`locations.error.unsupported.${field}`, {
        example: t(`locations.example.${field}`),
      });
  }
}
