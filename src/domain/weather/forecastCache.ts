import type { ForecastCache } from '../../types/weather';
import { formatIsoDateTime, MS_PER_HOUR } from '../../utils/calendar';
import { getDateRange } from '../../utils/timeZone';

const MAX_FRESH_AGE_MS = MS_PER_HOUR;
const MIN_HOUR_COUNT = 20;

/** Returns how many of `dates` have enough hours in `cache` to be scored. */
export function countCoveredDates(
  cache: ForecastCache,
  timeZone: string,
  dates: readonly string[],
): number {
  return dates.filter(date => {
    const range = getDateRange(timeZone, date);
    const start = formatIsoDateTime(range.start);
    const end = formatIsoDateTime(range.end);
    const hours = cache.hours.filter(({ time }) => time >= start && time < end);
    return hours.length >= MIN_HOUR_COUNT;
  }).length;
}

/** A `fetchedAt` after `now` means that the clock was set back, so the age is unknown. */
export function isForecastExpired(cache: ForecastCache, now: number): boolean {
  const ageMs = now - Date.parse(cache.fetchedAt);
  return ageMs < 0 || ageMs >= MAX_FRESH_AGE_MS;
}
