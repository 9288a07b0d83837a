import { buildForecast, buildLocation } from '../../../../test/builders';
import type { Location } from '../../../types/location';
import type {
  DayForecast,
  Factor,
  FactorKey,
  ScoreHour,
  SitWindow,
} from '../../../types/score';
import type { ScoreId } from '../../../types/species';
import type { WeatherValues } from '../../../types/weather';
import {
  formatIsoDateTime,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '../../../utils/calendar';
import { convertToWallClock, getDateRange } from '../../../utils/timeZone';
import { computeDayForecast } from '../computeDayForecast';
import { createSeasonalNorm } from '../seasonalNorm';

/** At the default location the sun rises at 07:35 and sets at 18:42; nautical twilight is 06:23 to 19:54. */
export const DEFAULT_DATE = '2027-10-09';

interface DayForecastOptions {
  location?: Location;
  date?: string;
  nightOffsetMin?: number;
  /** Overrides calm, dry weather with stable pressure and the seasonal norm's temperature. */
  getWeather?: (hour: number, normC: number) => Partial<WeatherValues>;
  missingHours?: number[];
}

/** An `hour` counts from 00:00 of `date`; it is negative on the previous date. */
export function buildDayForecast({
  location = buildLocation(),
  date = DEFAULT_DATE,
  nightOffsetMin = 90,
  getWeather = () => ({}),
  missingHours = [],
}: DayForecastOptions = {}): DayForecast {
  const midnight = getDateRange(location.timeZone, date).start;
  const getHour = (timestamp: number): number =>
    (timestamp - midnight) / MS_PER_HOUR;
  const getNorm = createSeasonalNorm(location, 0, date);
  const forecast = buildForecast({
    location,
    date,
    elevationM: 0,
    getHourOverrides: timestamp => ({
      tempC: getNorm(timestamp),
      ...getWeather(getHour(timestamp), getNorm(timestamp)),
    }),
  });
  const hours = forecast.hours.filter(
    ({ time }) => !missingHours.includes(getHour(Date.parse(time))),
  );
  return requireValue(
    computeDayForecast({
      location,
      date,
      forecast: { ...forecast, hours },
      nightOffsetMin,
    }),
  );
}

export function buildEveningWindow(
  getWeather?: DayForecastOptions['getWeather'],
): SitWindow {
  return requireValue(
    buildDayForecast({ getWeather }).scores.general.eveningWindow,
  );
}

export function getScoreHour(
  { scores, range }: DayForecast,
  hour: number,
  scoreId: ScoreId = 'general',
): ScoreHour {
  return requireValue(
    scores[scoreId].hours.find(
      ({ time }) => time === range.start + hour * MS_PER_HOUR,
    ),
  );
}

export function findFactor(
  dayForecast: DayForecast,
  key: FactorKey,
  hour: number,
  scoreId?: ScoreId,
): Factor | undefined {
  return getScoreHour(dayForecast, hour, scoreId).factors.find(
    factor => factor.key === key,
  );
}

/** Returns MM-DD HH:MM in Germany, rounded to the minute. */
export function formatGermanTime(timestamp: number | undefined): string {
  const wallClock = convertToWallClock(
    'Europe/Berlin',
    requireValue(timestamp),
  );
  return formatIsoDateTime(wallClock + MS_PER_MINUTE / 2)
    .slice(5, 16)
    .replace('T', ' ');
}

export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error(`Expected a value, received ${value}`);
  }
  return value;
}
