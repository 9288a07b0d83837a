import type { SentAlert } from '../../types/alert';

/** Returns the identifier of the one alert that a location, date and species can have. */
export function getAlertId({
  locationId,
  date,
  speciesId,
}: Pick<SentAlert, 'locationId' | 'date' | 'speciesId'>): string {
  return `${locationId}:${date}:${speciesId}`;
}
