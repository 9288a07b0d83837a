import type { AdjacentAstroDays, AstroDay } from '../../types/astro';
import type { Location } from '../../types/location';
import { addDays } from '../../utils/calendar';
import { getDateRange } from '../../utils/timeZone';
import { computeMoonEvents } from './moonEvents';
import { computeDatePhase } from './moonPhase';
import { computeMoonPosition } from './moonPosition';
import { computeSunEvents } from './sunEvents';
import { computeSunPosition } from './sunPosition';
import { samplePositions } from './trajectory';

const astroDayCache = new WeakMap<Location, Map<string, AstroDay>>();

/** `date` is an ISO date in the zone of `location`. */
export function computeAstroDay(location: Location, date: string): AstroDay {
  const range = getDateRange(location.timeZone, date);
  const sunSamples = samplePositions(computeSunPosition, range);
  const moonSamples = samplePositions(computeMoonPosition, range);
  return {
    date,
    locationId: location.id,
    range,
    ...computeSunEvents(sunSamples, location),
    ...computeDatePhase(sunSamples, moonSamples),
    ...computeMoonEvents(moonSamples, location),
  };
}

function getCachedAstroDay(location: Location, date: string): AstroDay {
  const daysByDate = astroDayCache.get(location) ?? new Map<string, AstroDay>();
  const astroDay = daysByDate.get(date) ?? computeAstroDay(location, date);
  astroDayCache.set(location, daysByDate.set(date, astroDay));
  return astroDay;
}

/** Consecutive dates of one `location` object share two of their three days. */
export function computeAdjacentAstroDays(
  location: Location,
  date: string,
): AdjacentAstroDays {
  return {
    previous: getCachedAstroDay(location, addDays(date, -1)),
    current: getCachedAstroDay(location, date),
    next: getCachedAstroDay(location, addDays(date, 1)),
  };
}
