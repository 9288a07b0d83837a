import type { WindUnit } from '../../types/settings';
import type { Translate } from '../../types/translate';
import type { WeatherValues } from '../../types/weather';
import { computeModulo } from '../../utils/math';
import { formatNumber } from './formatNumber';

const KMH_PER_UNIT: Readonly<Record<WindUnit, number>> = { kmh: 1, ms: 3.6 };
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const index = computeModulo(Math.round(bearingDeg / 45), 8);
  return COMPASS_POINTS[index] ?? 'n';
}

/** Returns the abbreviation of the nearest of eight compass points, such as "SW". */
export function formatCompassPoint(t: Translate, bearingDeg: number): string {
  return t(`format.compassPoint.${getCompassPoint(bearingDeg)}`);
}

/** Returns the speed in `unit` without the unit's symbol. */
export function formatSpeedValue(
  t: Translate,
  speedKmh: number,
  unit: WindUnit,
): string {
  return formatNumber(t, speedKmh / KMH_PER_UNIT[unit], unit === 'ms' ? 1 : 0);
}

/** Returns "14 km/h" or "3.9 m/s". */
export function formatSpeed(
  t: Translate,
  speedKmh: number,
  unit: WindUnit,
): string {
  return `${formatSpeedValue(t, speedKmh, unit)}\u00A0${t(`format.windUnit.${unit}`)}`;
}

/** Returns "14 km/h W", or the speed alone when the direction is missing. */
export function formatSpeedAndDirection(
  t: Translate,
  { windKmh, windDirDeg }: Pick<WeatherValues, 'windKmh' | 'windDirDeg'>,
  unit: WindUnit,
): string {
  const speed = formatSpeed(t, windKmh, unit);
  return windDirDeg === null
    ? speed
    : `${speed} ${formatCompassPoint(t, windDirDeg)}`;
}
