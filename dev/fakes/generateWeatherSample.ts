import type { HourlyVariable } from '../../src/services/openMeteo/parseForecastResponse';
import type { Coordinates } from '../../src/types/location';
import { MS_PER_HOUR } from '../../src/utils/calendar';
import { clampValue, computeModulo } from '../../src/utils/math';

export type WeatherSample = Record<HourlyVariable, number | null>;

const HOURS_PER_YEAR = 365.25 * 24;
/** 20 July, the warmest date north of the equator. */
const WARMEST_HOUR_OF_YEAR = 200 * 24;
const WARMEST_SOLAR_HOUR = 15;

/** Returns a pseudo-random value in [-1, 1) that depends only on the arguments. */
function hashGridPoint(seed: number, index: number): number {
  return 2 * computeModulo(Math.sin(index * 91.7 + seed * 47.3) * 9973, 1) - 1;
}

/** Returns value noise in [-1, 1] that changes smoothly over `periodHours`. */
function computeNoise(seed: number, hour: number, periodHours: number): number {
  const index = Math.floor(hour / periodHours);
  const weight = (1 - Math.cos(Math.PI * (hour / periodHours - index))) / 2;
  return (
    hashGridPoint(seed, index) * (1 - weight) +
    hashGridPoint(seed, index + 1) * weight
  );
}

function computeCycle(hoursFromPeak: number, periodHours: number): number {
  return Math.cos((2 * Math.PI * hoursFromPeak) / periodHours);
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Returns the WMO code of snow, thunderstorm, rain or drizzle. */
function getPrecipitationCode(precipMm: number, tempC: number): number {
  if (tempC < 1) {
    return 73;
  }
  if (precipMm > 2.5 && tempC > 14) {
    return 95;
  }
  return precipMm > 0.5 ? 63 : 51;
}

/** Returns the WMO code of fog, or 0 to 3 by cloud cover. */
function getDryCode(cloudPct: number, isFoggy: boolean): number {
  return isFoggy ? 45 : Math.min(3, Math.floor(cloudPct / 25));
}

/** Returns plausible weather with fronts, calm evenings and storms; the same for the same arguments. */
export function generateWeatherSample(
  { lat, lon }: Coordinates,
  timestamp: number,
): WeatherSample {
  const utcHour = timestamp / MS_PER_HOUR;
  // A front arrives later in the east and in the south.
  const hour = utcHour - 9 * lon + 14 * lat;
  const front =
    0.75 * computeNoise(1, hour, 26) + 0.25 * computeNoise(2, hour, 7);
  const dailyCycle = computeCycle(utcHour + lon / 15 - WARMEST_SOLAR_HOUR, 24);
  const yearlyCycle = computeCycle(
    utcHour - WARMEST_HOUR_OF_YEAR,
    HOURS_PER_YEAR,
  );

  const tempC =
    26 -
    0.006 * lat ** 2 +
    0.17 * lat * yearlyCycle +
    (3.5 - 2 * front) * dailyCycle +
    5 * computeNoise(3, hour, 60);
  const precipMm = roundToTenth(Math.max(0, 6 * (front - 0.3)));
  const windKmh = 4 + 10 * (front + 1) ** 2 + 2.5 * dailyCycle;
  const cloudPct = clampValue(55 + 110 * front, 0, 100);

  return {
    temperature_2m: roundToTenth(tempC),
    precipitation: precipMm,
    wind_speed_10m: roundToTenth(windKmh),
    wind_direction_10m: Math.round(
      computeModulo(255 + 110 * computeNoise(4, hour, 18), 360),
    ),
    wind_gusts_10m: roundToTenth(3 + 1.7 * windKmh),
    pressure_msl: roundToTenth(1014 - 13 * computeNoise(1, hour - 4, 26)),
    cloud_cover: Math.round(cloudPct),
    weather_code:
      precipMm > 0
        ? getPrecipitationCode(precipMm, tempC)
        : getDryCode(cloudPct, windKmh < 2.5),
  };
}
