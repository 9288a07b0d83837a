import type { Coordinates } from '../../types/location';

/** Returns `51.770° N, 9.580° E`, or `51,770° N, 9,580° O` if `language` is `de`. */
export function formatCoordinates(
  { lat, lon }: Coordinates,
  language: string,
): string {
  const eastLetter = language === 'de' ? 'O' : 'E';
  const latText = localizeDecimal(Math.abs(lat).toFixed(3), language);
  const lonText = localizeDecimal(Math.abs(lon).toFixed(3), language);
  return `${latText}° ${lat < 0 ? 'S' : 'N'}, ${lonText}° ${lon < 0 ? 'W' : eastLetter}`;
}

/** Returns signed decimal degrees with up to 5 decimals, which is about 1 m. */
export function formatCoordinateField(
  degrees: number,
  language: string,
): string {
  return localizeDecimal(String(Number(degrees.toFixed(5))), language);
}

function localizeDecimal(numberText: string, language: string): string {
  return language === 'de' ? numberText.replace('.', ',') : numberText;
}
