import { z } from 'zod';
import type { Location } from '../../types/location';
import type { ForecastResult } from '../../types/services';
import type { WeatherHour } from '../../types/weather';
import { formatIsoDateTime } from '../../utils/calendar';
import { isKnownTimeZone } from '../../utils/timeZone';

const SECONDS_PER_HOUR = 3600;
const MAX_UNIX_SECONDS = 10_000_000_000;

const samplesSchema = z.array(z.number().nullable());

const variablesSchema = z.object({
  temperature_2m: samplesSchema,
  precipitation: samplesSchema,
  wind_speed_10m: samplesSchema,
  wind_direction_10m: samplesSchema,
  wind_gusts_10m: samplesSchema,
  pressure_msl: samplesSchema,
  cloud_cover: samplesSchema,
  weather_code: samplesSchema,
});

export const HOURLY_VARIABLES = variablesSchema.keyof().options;

export type HourlyVariable = (typeof HOURLY_VARIABLES)[number];

function isHourlySequence(times: number[]): boolean {
  return times
    .slice(1)
    .every((time, index) => times[index] === time - SECONDS_PER_HOUR);
}

const hourlySchema = variablesSchema
  .extend({
    time: z
      .array(z.int().min(0).max(MAX_UNIX_SECONDS))
      .refine(isHourlySequence),
  })
  .refine(hourly =>
    HOURLY_VARIABLES.every(name => hourly[name].length === hourly.time.length),
  );

const responseSchema = z.object({
  timezone: z.string(),
  elevation: z.number().nullish(),
  hourly: hourlySchema,
});

/** Omits each hour that lacks a value which the score needs. */
function mapWeatherHours(
  hourly: z.infer<typeof hourlySchema>,
  locationId: string,
): WeatherHour[] {
  return hourly.time.flatMap((unixSeconds, index) => {
    // Precipitation, gusts and the weather code describe the hour that precedes their sample.
    const nextIndex = index + 1;
    const tempC = hourly.temperature_2m[index] ?? null;
    const precipMm = hourly.precipitation[nextIndex] ?? null;
    const windKmh = hourly.wind_speed_10m[index] ?? null;
    const pressureHpa = hourly.pressure_msl[index] ?? null;
    if (
      tempC === null ||
      precipMm === null ||
      windKmh === null ||
      pressureHpa === null
    ) {
      return [];
    }
    return {
      locationId,
      time: formatIsoDateTime(unixSeconds * 1000),
      tempC,
      precipMm,
      windKmh,
      windDirDeg: hourly.wind_direction_10m[index] ?? null,
      gustKmh: hourly.wind_gusts_10m[nextIndex] ?? null,
      pressureHpa,
      cloudPct: hourly.cloud_cover[index] ?? null,
      weatherCode: hourly.weather_code[nextIndex] ?? null,
    };
  });
}

export function parseForecastResponse(
  body: unknown,
  location: Location,
): ForecastResult {
  const response = responseSchema.safeParse(body).data;
  if (!response) {
    return { error: 'invalid' };
  }
  return {
    timeZone: isKnownTimeZone(response.timezone)
      ? response.timezone
      : location.timeZone,
    elevationM: response.elevation ?? 0,
    hours: mapWeatherHours(response.hourly, location.id),
  };
}
