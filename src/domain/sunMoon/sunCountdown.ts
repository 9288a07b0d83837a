import type { AdjacentAstroDays } from '../../types/astro';
import type { LegalNights } from '../../types/score';
import type { Translate } from '../../types/translate';
import { formatCountdown } from '../today/formatCountdown';
import { findNextLightChange, type LightChange } from '../today/lightChanges';

/** The row of the sun table that has the texts of each cause. */
const ROW_IDS = {
  horizon: 'horizon',
  shootingLight: 'civil',
  legalNight: 'legalNight',
} as const;

interface CountdownEvent extends Omit<LightChange, 'cause'> {
  cause: keyof typeof ROW_IDS;
}

function findNextSunriseOrSunset(
  { previous, current, next }: AdjacentAstroDays,
  now: number,
): CountdownEvent | null {
  for (const { sunrise, sunset } of [previous, current, next]) {
    if (sunrise !== null && sunrise > now) {
      return { cause: 'horizon', period: 'dawn', time: sunrise };
    }
    if (sunset !== null && sunset > now) {
      return { cause: 'horizon', period: 'dusk', time: sunset };
    }
  }
  return null;
}

/**
 * Returns a text such as "Sunset in 2 h 54 min", or null when `days` have no event after `now`.
 * A boundary of legal night takes precedence over a simultaneous sunrise or sunset.
 */
export function formatSunCountdown(
  t: Translate,
  days: AdjacentAstroDays,
  legalNights: LegalNights,
  now: number,
): string | null {
  const [event] = [
    findNextLightChange(days, legalNights, now),
    findNextSunriseOrSunset(days, now),
  ]
    .filter(candidate => candidate !== null)
    .sort((first, second) => first.time - second.time);
  if (!event) {
    return null;
  }
  return t('sunMoon.countdown', {
    event: t(`sunMoon.row.${ROW_IDS[event.cause]}.${event.period}`),
    duration: formatCountdown(t, now, event.time),
  });
}
