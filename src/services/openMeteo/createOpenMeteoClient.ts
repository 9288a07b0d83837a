import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { WeatherClient } from '../../types/services';
import type { ForecastError } from '../../types/weather';
import {
  HOURLY_VARIABLES,
  parseForecastResponse,
} from './parseForecastResponse';

const FREE_BASE_URL = 'https://api.open-meteo.com';
const FORECAST_TIMEOUT_MS = 10_000;
/** About 1 km, so that the exact position stays on the device. */
const COORDINATE_DECIMAL_COUNT = 2;

interface OpenMeteoOptions {
  baseUrl?: string;
  apiKey?: string;
  adapter?: AxiosAdapter;
}

function classifyRequestError(error: unknown): ForecastError {
  if (!axios.isAxiosError(error)) {
    return 'invalid';
  }
  if (error.response) {
    return 'refused';
  }
  return error.code === AxiosError.ECONNABORTED ? 'timeout' : 'offline';
}

export function createOpenMeteoClient({
  baseUrl = FREE_BASE_URL,
  apiKey,
  adapter,
}: OpenMeteoOptions): WeatherClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    timeout: FORECAST_TIMEOUT_MS,
    adapter,
  });

  return {
    async fetchForecast(location, dayCount) {
      const params = {
        latitude: Number(location.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
        longitude: Number(location.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
        hourly: HOURLY_VARIABLES.join(','),
        wind_speed_unit: 'kmh',
        timezone: 'auto',
        // ISO labels use one UTC offset per response, which is wrong after a DST change.
        timeformat: 'unixtime',
        past_days: 1,
        forecast_days: dayCount,
        apikey: apiKey,
      };
      try {
        const response = await httpClient.get('/v1/forecast', { params });
        return parseForecastResponse(response.data, location);
      } catch (error) {
        // An AxiosError contains `apiKey`, so only its class is returned.
        return { error: classifyRequestError(error) };
      }
    },
  };
}
