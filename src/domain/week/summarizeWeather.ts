import type { DayForecast, HourlyWeather } from '../../types/score';
import { getWeatherHoursInRange } from '../scoring/weatherHours';
import {
  getWeatherCondition,
  type WeatherCondition,
} from '../weather/weatherCondition';

const MIN_PRECIPITATION_HOUR_COUNT = 2;
const PRECIPITATION_CONDITIONS: readonly WeatherCondition[] = [
  'drizzle',
  'rain',
  'showers',
  'snow',
];

export interface WeatherSummary {
  /** Null when no hour has a known `weatherCode`. */
  condition: WeatherCondition | null;
  maxTempC: number;
  minTempC: number;
}

/** Returns the hours from civil dawn to civil dusk. The date's bound replaces a missing event. */
function listDaylightHours({
  astro,
  range,
  weatherHours,
}: DayForecast): HourlyWeather[] {
  return getWeatherHoursInRange(weatherHours, {
    start: astro.civilDawn ?? range.start,
    end: astro.civilDusk ?? range.end,
  });
}

/** Returns the earliest of equally frequent conditions. */
function findMostFrequentCondition(
  conditions: readonly WeatherCondition[],
): WeatherCondition | null {
  function countHours(condition: WeatherCondition): number {
    return conditions.filter(other => other === condition).length;
  }
  const sortedConditions = [...conditions].sort(
    (first, second) => countHours(second) - countHours(first),
  );
  return sortedConditions[0] ?? null;
}

/** In order of priority: a thunderstorm in any hour, precipitation in 2 hours, the most frequent condition. */
function findMainCondition(
  hours: readonly HourlyWeather[],
): WeatherCondition | null {
  const conditions = hours
    .map(getWeatherCondition)
    .filter(condition => condition !== null);
  if (conditions.includes('thunderstorm')) {
    return 'thunderstorm';
  }
  const precipitationConditions = conditions.filter(condition =>
    PRECIPITATION_CONDITIONS.includes(condition),
  );
  return findMostFrequentCondition(
    precipitationConditions.length >= MIN_PRECIPITATION_HOUR_COUNT
      ? precipitationConditions
      : conditions,
  );
}

/** Returns the main condition in daylight, and the temperature range of the whole date. */
export function summarizeWeather(dayForecast: DayForecast): WeatherSummary {
  const temperatures = dayForecast.weatherHours.map(({ tempC }) => tempC);
  return {
    condition: findMainCondition(listDaylightHours(dayForecast)),
    maxTempC: Math.max(...temperatures),
    minTempC: Math.min(...temperatures),
  };
}
