import type { AdjacentAstroDays } from '../../types/astro';
import type { TimeRange } from '../../types/time';
import { MS_PER_DAY } from '../../utils/calendar';

/** A day from sunrise to sunset, or a night from sunset to sunrise. */
export interface SunInterval extends TimeRange {
  isDay: boolean;
}

export type SunIntervals = Record<
  'previousDay' | 'previousNight' | 'day' | 'night' | 'nextDay',
  SunInterval
>;

/**
 * Returns the consecutive days and nights around the current date, or null when it has no sunrise or
 * no sunset. An event that an adjacent date lacks is the current date's, shifted by 24 h.
 */
export function getSunIntervals({
  previous,
  current,
  next,
}: AdjacentAstroDays): SunIntervals | null {
  const { sunrise, sunset } = current;
  if (sunrise === null || sunset === null) {
    return null;
  }
  const previousSunrise = previous.sunrise ?? sunrise - MS_PER_DAY;
  const previousSunset = previous.sunset ?? sunset - MS_PER_DAY;
  const nextSunrise = next.sunrise ?? sunrise + MS_PER_DAY;
  const nextSunset = next.sunset ?? sunset + MS_PER_DAY;
  return {
    previousDay: { start: previousSunrise, end: previousSunset, isDay: true },
    previousNight: { start: previousSunset, end: sunrise, isDay: false },
    day: { start: sunrise, end: sunset, isDay: true },
    night: { start: sunset, end: nextSunrise, isDay: false },
    nextDay: { start: nextSunrise, end: nextSunset, isDay: true },
  };
}
