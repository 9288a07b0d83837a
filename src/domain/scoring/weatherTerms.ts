import type { Factor, HourlyWeather } from '../../types/score';
import { MS_PER_HOUR } from '../../utils/calendar';
import { interpolateClamped } from '../../utils/math';
import { roundPoints, type Term } from './term';

/** The number of earlier hours that the precipitation and pressure terms read. */
export const LOOKBACK_HOUR_COUNT = 3;
export const LOOKBACK_MS = LOOKBACK_HOUR_COUNT * MS_PER_HOUR;

/** The distance from the seasonal norm within which temperature gives no points. */
export const MAX_USUAL_ANOMALY_C = 3;

const MAX_DRIZZLE_MM = 0.5;
const DRIZZLE_AFTER_RAIN_POINTS = 5;

export interface WeatherTerms {
  hour: HourlyWeather;
  wind: Term<'wind'>;
  precipitation: Term<'precipitation'>;
  pressure: Factor;
  temperature: Term<'temperature'>;
}

function computeWindTerm({ windKmh, windDirDeg }: HourlyWeather): Term<'wind'> {
  return {
    points: interpolateClamped(windKmh, [10, 40], [10, -20]),
    raw: { windKmh, windDirDeg },
  };
}

function computePrecipitationTerm(
  { time, precipMm }: HourlyWeather,
  earlierHours: readonly HourlyWeather[],
): Term<'precipitation'> {
  const isDrizzleAfterRain =
    precipMm > 0 &&
    precipMm <= MAX_DRIZZLE_MM &&
    earlierHours.some(
      earlier =>
        earlier.time >= time - LOOKBACK_MS && earlier.precipMm > MAX_DRIZZLE_MM,
    );
  return {
    points: isDrizzleAfterRain
      ? DRIZZLE_AFTER_RAIN_POINTS
      : interpolateClamped(precipMm, [0, 2], [0, -15]),
    raw: { precipMm, isDrizzleAfterRain },
  };
}

function computePressureFactor(
  { time, pressureHpa }: HourlyWeather,
  earlierHours: readonly HourlyWeather[],
): Factor {
  const reference = earlierHours.find(
    earlier => earlier.time === time - LOOKBACK_MS,
  );
  if (!reference) {
    return {
      key: 'pressure',
      points: 0,
      raw: { pressureHpa, changeHpa: null },
    };
  }
  const changeHpa = pressureHpa - reference.pressureHpa;
  return {
    key: 'pressure',
    points: roundPoints(interpolateClamped(changeHpa, [-3, -0.5], [-10, 10])),
    raw: { pressureHpa, changeHpa },
  };
}

function computeTemperatureTerm(
  { tempC }: HourlyWeather,
  normC: number,
): Term<'temperature'> {
  const anomalyC = tempC - normC;
  return {
    points:
      anomalyC < 0
        ? interpolateClamped(anomalyC, [-6, -MAX_USUAL_ANOMALY_C], [5, 0])
        : interpolateClamped(anomalyC, [MAX_USUAL_ANOMALY_C, 6], [0, -5]),
    raw: { tempC, anomalyC },
  };
}

/** `earlierHours` precede `hour` and may have gaps. `normC` is the seasonal norm at the start of `hour`. */
export function computeWeatherTerms(
  hour: HourlyWeather,
  earlierHours: readonly HourlyWeather[],
  normC: number,
): WeatherTerms {
  return {
    hour,
    wind: computeWindTerm(hour),
    precipitation: computePrecipitationTerm(hour, earlierHours),
    pressure: computePressureFactor(hour, earlierHours),
    temperature: computeTemperatureTerm(hour, normC),
  };
}
