import type { AdjacentAstroDays } from '../../types/astro';
import type { Location } from '../../types/location';
import type { HourlyWeather } from '../../types/score';
import type { TimeRange } from '../../types/time';
import type { ForecastCache } from '../../types/weather';
import { MS_PER_HOUR } from '../../utils/calendar';
import { computeAdjacentAstroDays } from '../astro/computeAstroDay';
import { createAstroTermsFunction, type AstroTerms } from './astroTerms';
import { SLOT_MS } from './bestRun';
import { createSeasonalNorm } from './seasonalNorm';
import { getWeatherHoursInRange, parseWeatherHours } from './weatherHours';
import {
  computeWeatherTerms,
  LOOKBACK_HOUR_COUNT,
  LOOKBACK_MS,
  type WeatherTerms,
} from './weatherTerms';

/** The inputs of every score of one location and date. */
export interface ScoringContext {
  days: AdjacentAstroDays;
  weatherHours: readonly HourlyWeather[];
  getAstroTerms: (timestamp: number) => AstroTerms;
  getSeasonalNorm: (timestamp: number) => number;
}

/** The terms of one hour or one slot, evaluated at its start. The nine scores share them. */
export interface Conditions extends TimeRange {
  weather: WeatherTerms;
  astro: AstroTerms;
}

export function createScoringContext(
  location: Location,
  date: string,
  forecast: ForecastCache,
): ScoringContext {
  const days = computeAdjacentAstroDays(location, date);
  return {
    days,
    weatherHours: parseWeatherHours(forecast.hours),
    getAstroTerms: createAstroTermsFunction(days),
    getSeasonalNorm: createSeasonalNorm(location, forecast.elevationM, date),
  };
}

/** Returns the terms of each weather hour that overlaps `range`. */
function listWeatherTerms(
  context: ScoringContext,
  range: TimeRange,
): WeatherTerms[] {
  const hoursWithLookback = getWeatherHoursInRange(context.weatherHours, {
    start: range.start - LOOKBACK_MS,
    end: range.end,
  });
  return getWeatherHoursInRange(hoursWithLookback, range).map(hour => {
    const earlierHours = hoursWithLookback
      .slice(0, hoursWithLookback.indexOf(hour))
      .slice(-LOOKBACK_HOUR_COUNT);
    return computeWeatherTerms(
      hour,
      earlierHours,
      context.getSeasonalNorm(hour.time),
    );
  });
}

/** Returns the conditions of each weather hour that starts on the context's date. */
export function listHourConditions(context: ScoringContext): Conditions[] {
  const { range } = context.days.current;
  return listWeatherTerms(context, range)
    .filter(({ hour }) => hour.time >= range.start)
    .map(weather => {
      const start = weather.hour.time;
      return {
        start,
        end: start + MS_PER_HOUR,
        weather,
        astro: context.getAstroTerms(start),
      };
    });
}

/** Returns the 10-minute slots of the local clock that lie wholly in `range` and have weather data. */
export function listSlotConditions(
  context: ScoringContext,
  range: TimeRange,
): Conditions[] {
  const midnight = context.days.current.range.start;
  const slots: Conditions[] = [];
  for (const weather of listWeatherTerms(context, range)) {
    const earliestStart = Math.max(range.start, weather.hour.time);
    const hourEnd = weather.hour.time + MS_PER_HOUR;
    let start =
      midnight + Math.ceil((earliestStart - midnight) / SLOT_MS) * SLOT_MS;
    while (start < hourEnd && start + SLOT_MS <= range.end) {
      slots.push({
        start,
        end: start + SLOT_MS,
        weather,
        astro: context.getAstroTerms(start),
      });
      start += SLOT_MS;
    }
  }
  return slots;
}
