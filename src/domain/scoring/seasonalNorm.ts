import type { Coordinates } from '../../types/location';
import { getOrdinalDay, MS_PER_DAY, MS_PER_HOUR } from '../../utils/calendar';

const WARMEST_ORDINAL_DAY = 201;
const WARMEST_SOLAR_HOUR = 15;
const DAILY_AMPLITUDE_C = 3;
const LONGITUDE_DEG_PER_HOUR = 15;

/** Returns the usual temperature in °C around `date`, as a function of time. It is fitted to central Europe. */
export function createSeasonalNorm(
  { lat, lon }: Coordinates,
  elevationM: number,
  date: string,
): (timestamp: number) => number {
  const annualMeanC = 27 - 0.0058 * lat ** 2 - 0.0055 * elevationM;
  const yearAngle =
    (2 * Math.PI * (getOrdinalDay(date) - WARMEST_ORDINAL_DAY)) / 365.25;
  const dailyMeanC = annualMeanC + 0.17 * lat * Math.cos(yearAngle);

  return timestamp => {
    const utcHour = (timestamp % MS_PER_DAY) / MS_PER_HOUR;
    const solarHour = utcHour + lon / LONGITUDE_DEG_PER_HOUR;
    const dayAngle = (2 * Math.PI * (solarHour - WARMEST_SOLAR_HOUR)) / 24;
    return dailyMeanC + DAILY_AMPLITUDE_C * Math.cos(dayAngle);
  };
}
