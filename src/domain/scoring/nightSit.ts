import { getSpecies } from '../../data/species';
import type { Location } from '../../types/location';
import type { LegalNights, NightSit } from '../../types/score';
import type { SpeciesId } from '../../types/species';
import type { ForecastCache } from '../../types/weather';
import { addDays } from '../../utils/calendar';
import { computeAstroDay } from '../astro/computeAstroDay';
import { getActivityModel } from './activityModel';
import { MIN_WINDOW_MS } from './bestRun';
import { createScoringContext, listSlotConditions } from './conditions';
import { computeMoonlightHour, getMeanMoonlightLevel } from './moonlight';
import { getSitRanges } from './sitRanges';
import { findSitWindow } from './sitWindow';
import { getWeatherHoursInRange } from './weatherHours';

/** Legal night applies to no species that has a night sit. */
const NO_LEGAL_NIGHTS: LegalNights = { morning: null, evening: null };

interface NightSitInput {
  location: Location;
  /** The ISO date on whose evening the night starts. */
  date: string;
  forecast: ForecastCache;
  speciesId: SpeciesId;
}

/** Returns the date on whose evening the night starts: the previous one from midnight to dawn of `date`. */
export function getNightSitDate(
  location: Location,
  date: string,
  now: number,
): string {
  const { range, nauticalDawn } = computeAstroDay(location, date);
  const isBeforeDawn =
    nauticalDawn !== null && now >= range.start && now < nauticalDawn;
  return isBeforeDawn ? addDays(date, -1) : date;
}

/** Returns null when the species has no night sit, or the night is under 60 min or has no weather data. */
export function computeNightSit({
  location,
  date,
  forecast,
  speciesId,
}: NightSitInput): NightSit | null {
  if (!getSpecies(speciesId).hasNightSit) {
    return null;
  }
  const context = createScoringContext(location, date, forecast);
  const range = getSitRanges(context.days)?.night;
  if (!range || range.end - range.start < MIN_WINDOW_MS) {
    return null;
  }
  const weatherHours = getWeatherHoursInRange(context.weatherHours, range);
  if (weatherHours.length === 0) {
    return null;
  }

  const model = getActivityModel(speciesId, date, location.lat);
  const slots = listSlotConditions(context, range);
  const window = findSitWindow('night', slots, model, NO_LEGAL_NIGHTS);
  const moonlightHours = weatherHours.map(hour =>
    computeMoonlightHour(location, hour),
  );
  return {
    range,
    window,
    moonlightHours,
    moonlightLevel: getMeanMoonlightLevel(moonlightHours, window ?? range),
  };
}
