import type { ForecastCache } from '../../types/weather';
import { MS_PER_HOUR } from '../../utils/calendar';
import { getDateRange } from '../../utils/timeZone';
import { countHoursBefore, parseWeatherHours } from '../scoring/weatherHours';

const MAX_FRESH_AGE_MS = MS_PER_HOUR;
const MIN_HOUR_COUNT = 20;

/** Returns whether `cache` has enough hours of `date` to score it. */
export function isDateCovered(
  cache: ForecastCache,
  timeZone: string,
  date: string,
): boolean {
  const hours = parseWeatherHours(cache.hours);
  const { start, end } = getDateRange(timeZone, date);
  const hourCount =
    countHoursBefore(hours, end) - countHoursBefore(hours, start);
  return hourCount >= MIN_HOUR_COUNT;
}

export function countCoveredDates(
  cache: ForecastCache,
  timeZone: string,
  dates: readonly string[],
): number {
  return dates.filter(date => isDateCovered(cache, timeZone, date)).length;
}

/** A `fetchedAt` after `now` means that the clock was set back, so the age is unknown. */
export function isForecastExpired(cache: ForecastCache, now: number): boolean {
  const ageMs = now - Date.parse(cache.fetchedAt);
  return ageMs < 0 || ageMs >= MAX_FRESH_AGE_MS;
}
