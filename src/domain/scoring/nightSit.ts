import { getSpecies } from '../../data/species';
import type { AdjacentAstroDays, AstroDay } from '../../types/astro';
import type { Location } from '../../types/location';
import type {
  LegalNights,
  MoonlightHour,
  MoonlightLevel,
  SitWindow,
} from '../../types/score';
import type { SpeciesId } from '../../types/species';
import type { TimeRange } from '../../types/time';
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

export interface NightSit {
  /** From nautical dusk to the next nautical dawn. */
  range: TimeRange;
  isPolarNight: boolean;
  /** Null in polar night, and when `findSitWindow` finds none. */
  window: SitWindow | null;
  /** One entry per weather hour that overlaps `range`. */
  moonlightHours: MoonlightHour[];
  /** The level of the mean brightness during `window`, or during `range` without one. */
  moonlightLevel: MoonlightLevel;
}

interface NightSitInput {
  location: Location;
  /** The ISO date on whose evening the night starts. */
  date: string;
  forecast: ForecastCache;
  speciesId: SpeciesId;
}

/** On a date that gets no nautical twilight, solar noon separates two nights. */
function getNightBoundary(
  day: AstroDay,
  event: 'nauticalDawn' | 'nauticalDusk',
): number | null {
  return day.missingSunEventReasons.nautical === 'staysBelow'
    ? day.solarNoon
    : day[event];
}

/** Returns null when the sun rises on the current date, or twilight lasts all night. */
function getPolarNightRange({
  current,
  next,
}: AdjacentAstroDays): TimeRange | null {
  if (current.missingSunEventReasons.horizon !== 'staysBelow') {
    return null;
  }
  const start = getNightBoundary(current, 'nauticalDusk');
  const end = getNightBoundary(next, 'nauticalDawn');
  return start === null || end === null ? null : { start, end };
}

/** Returns the date on whose evening the night starts: the previous one from midnight to dawn of `date`. */
export function getNightSitDate(
  location: Location,
  date: string,
  now: number,
): string {
  const day = computeAstroDay(location, date);
  const dawn = getNightBoundary(day, 'nauticalDawn');
  const isBeforeDawn = dawn !== null && now >= day.range.start && now < dawn;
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
  const polarNightRange = getPolarNightRange(context.days);
  const range = polarNightRange ?? getSitRanges(context.days)?.night;
  if (!range || range.end - range.start < MIN_WINDOW_MS) {
    return null;
  }
  const weatherHours = getWeatherHoursInRange(context.weatherHours, range);
  if (weatherHours.length === 0) {
    return null;
  }

  const model = getActivityModel(speciesId, date, location.lat);
  const isPolarNight = polarNightRange !== null;
  // A date without a sunrise has no windows.
  const slots = isPolarNight ? [] : listSlotConditions(context, range);
  const window = findSitWindow('night', slots, model, NO_LEGAL_NIGHTS);
  const moonlightHours = weatherHours.map(hour =>
    computeMoonlightHour(location, hour),
  );
  return {
    range,
    isPolarNight,
    window,
    moonlightHours,
    moonlightLevel: getMeanMoonlightLevel(moonlightHours, window ?? range),
  };
}
