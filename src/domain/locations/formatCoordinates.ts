import type { Coordinates } from '../../types/location';
import type { Translate } from '../../types/translate';
import { formatNumber } from '../format/formatNumber';

/** Returns "51.770° N, 9.580° E". */
export function formatCoordinates(
  t: Translate,
  { lat, lon }: Coordinates,
): string {
  const latLetter = t(`format.compassPoint.${lat < 0 ? 's' : 'n'}`);
  const lonLetter = t(`format.compassPoint.${lon < 0 ? 'w' : 'e'}`);
  return `${formatNumber(t, Math.abs(lat), 3)}° ${latLetter}, ${formatNumber(t, Math.abs(lon), 3)}° ${lonLetter}`;
}

/** Returns signed decimal degrees with up to 5 decimals, which is about 1 m. */
export function formatCoordinateField(t: Translate, degrees: number): string {
  return formatNumber(t, degrees, 5).replace(/[.,]?0+$/, '');
}
