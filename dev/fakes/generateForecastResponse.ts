import lookUpTimeZone from '@photostructure/tz-lookup';
import { HOURLY_VARIABLES } from '../../src/services/openMeteo/parseForecastResponse';
import { addDays, MS_PER_HOUR } from '../../src/utils/calendar';
import { getDateRange, getLocalDate } from '../../src/utils/timeZone';
import {
  generateWeatherSample,
  type WeatherSample,
} from './generateWeatherSample';

export interface ForecastParams {
  latitude: number;
  longitude: number;
  past_days: number;
  forecast_days: number;
}

interface ForecastResponse {
  timezone: string;
  elevation: number;
  hourly: Record<string, (number | null)[]>;
}

/** Returns the body that Open-Meteo would send for `params` at `now`. */
export function generateForecastResponse(
  params: ForecastParams,
  now: number,
  overrides: Partial<WeatherSample> = {},
): ForecastResponse {
  const coordinates = { lat: params.latitude, lon: params.longitude };
  const timezone = lookUpTimeZone(coordinates.lat, coordinates.lon);
  const firstDate = addDays(getLocalDate(timezone, now), -params.past_days);
  const { start } = getDateRange(timezone, firstDate);
  const timestamps = Array.from(
    { length: 24 * (params.past_days + params.forecast_days) },
    (_, index) => start + index * MS_PER_HOUR,
  );
  const samples = timestamps.map(timestamp => ({
    ...generateWeatherSample(coordinates, timestamp),
    ...overrides,
  }));
  const columns = HOURLY_VARIABLES.map(
    name => [name, samples.map(sample => sample[name])] as const,
  );
  return {
    timezone,
    elevation: 180,
    hourly: {
      time: timestamps.map(timestamp => timestamp / 1000),
      ...Object.fromEntries(columns),
    },
  };
}
