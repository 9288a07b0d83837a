import type { WindUnit } from '../../types/settings';
import type { Translate } from '../../types/translate';
import {
  formatCompassPoint,
  formatSpeed,
  getCompassPoint,
} from '../format/formatWindValues';
import { getDownwindDeg, type SitWeather } from './sitWeather';

export function describeScentDrift(
  t: Translate,
  { windDirDeg }: SitWeather,
): string {
  if (windDirDeg === null) {
    return t('today.wind.noDirection');
  }
  const compassPoint = getCompassPoint(getDownwindDeg(windDirDeg));
  return t('today.wind.scentDrift', {
    direction: t(`today.wind.direction.${compassPoint}`),
  });
}

/** Returns null for a steady wind. `isSwirling` has priority over `turn`, because a weak wind has no reliable direction. */
export function describeWindChange(
  t: Translate,
  { isSwirling, turn }: SitWeather,
): string | null {
  if (isSwirling) {
    return t('today.wind.swirling');
  }
  if (turn) {
    return t('today.wind.turning', {
      from: formatCompassPoint(t, turn.fromDeg),
      to: formatCompassPoint(t, turn.toDeg),
    });
  }
  return null;
}

/** Returns null when the forecast has no gusts for the window. */
export function describeGusts(
  t: Translate,
  { gustKmh }: SitWeather,
  unit: WindUnit,
): string | null {
  return gustKmh === null
    ? null
    : t('today.wind.gusts', { speed: formatSpeed(t, gustKmh, unit) });
}
