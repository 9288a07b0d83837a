import type { CoordinateError, CoordinateFailure } from './coordinateError';
import type { LocationDraft } from './locationDraft';
import {
  isCoordinateInput,
  parseCoordinateField,
  parseCoordinates,
} from './parseCoordinates';
import { parseLocationName, type NameError } from './parseLocationName';

export interface DraftErrors {
  query?: CoordinateError;
  lat?: CoordinateError;
  lon?: CoordinateError;
  name?: NameError;
}

/** Returns the error of each field. `name` is the typed name or the proposed one. */
export function validateDraft(
  { query, fields }: LocationDraft,
  name: string,
): DraftErrors {
  const nameResult = parseLocationName(name);
  return {
    query: isCoordinateInput(query)
      ? getError(parseCoordinates(query))
      : undefined,
    lat: getError(parseCoordinateField(fields.lat, 'lat')),
    lon: getError(parseCoordinateField(fields.lon, 'lon')),
    name: 'error' in nameResult ? nameResult.error : undefined,
  };
}

/** Keeps the errors to show before a save: a refused query, and what more typing cannot resolve. */
export function selectImmediateErrors(errors: DraftErrors): DraftErrors {
  return {
    query: errors.query,
    lat: keepRangeError(errors.lat),
    lon: keepRangeError(errors.lon),
    name: errors.name === 'tooLong' ? errors.name : undefined,
  };
}

function getError(
  result: object | CoordinateFailure,
): CoordinateError | undefined {
  return 'error' in result ? result.error : undefined;
}

function keepRangeError(error?: CoordinateError): CoordinateError | undefined {
  return error?.kind === 'outOfRange' ? error : undefined;
}
