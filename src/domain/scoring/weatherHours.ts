import type { HourlyWeather } from '../../types/score';
import type { TimeRange } from '../../types/time';
import type { WeatherHour } from '../../types/weather';
import { MS_PER_HOUR } from '../../utils/calendar';

const parsedHoursCache = new WeakMap<
  readonly WeatherHour[],
  readonly HourlyWeather[]
>();

/** Converts each `time` to epoch milliseconds. The dates of one forecast share the result. */
export function parseWeatherHours(
  hours: readonly WeatherHour[],
): readonly HourlyWeather[] {
  let parsedHours = parsedHoursCache.get(hours);
  if (!parsedHours) {
    parsedHours = hours.map(hour => ({ ...hour, time: Date.parse(hour.time) }));
    parsedHoursCache.set(hours, parsedHours);
  }
  return parsedHours;
}

/** Returns the number of the ascending `hours` that start before `timestamp`, by binary search. */
export function countHoursBefore(
  hours: readonly HourlyWeather[],
  timestamp: number,
): number {
  let low = 0;
  let high = hours.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const hour = hours[middle];
    if (hour && hour.time < timestamp) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns those of the ascending `hours` that overlap `range`. */
export function getWeatherHoursInRange(
  hours: readonly HourlyWeather[],
  range: TimeRange,
): HourlyWeather[] {
  const earliestTime = range.start - MS_PER_HOUR + 1;
  return hours.slice(
    countHoursBefore(hours, earliestTime),
    countHoursBefore(hours, range.end),
  );
}
