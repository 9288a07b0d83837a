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

export function computeAdjacentAstroDays(
  location: Location,
  date: string,
): AdjacentAstroDays {
  return {
    previous: computeAstroDay(location, addDays(date, -1)),
    current: computeAstroDay(location, date),
    next: computeAstroDay(location, addDays(date, 1)),
  };
}
