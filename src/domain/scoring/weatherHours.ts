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

/** Returns the hours that overlap `range`. */
export function getWeatherHoursInRange<Hour extends { time: number }>(
  hours: readonly Hour[],
  { start, end }: TimeRange,
): Hour[] {
  return hours.filter(({ time }) => time < end && time + MS_PER_HOUR > start);
}
