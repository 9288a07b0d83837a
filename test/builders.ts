import type { Location } from '../src/types/location';
import type { ForecastCache, WeatherHour } from '../src/types/weather';
import { addDays, formatIsoDateTime, MS_PER_HOUR } from '../src/utils/calendar';
import { getDateRange } from '../src/utils/timeZone';

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: 'solling',
    name: 'Solling North',
    lat: 51.77,
    lon: 9.58,
    timeZone: 'Europe/Berlin',
    isDefault: true,
    createdAt: '2027-09-01T08:00:00.000Z',
    ...overrides,
  };
}

export function buildWeatherHour(
  overrides: Partial<WeatherHour> = {},
): WeatherHour {
  return {
    locationId: 'solling',
    time: '2027-10-09T12:00:00.000Z',
    tempC: 10,
    precipMm: 0,
    windKmh: 6,
    windDirDeg: 270,
    gustKmh: 14,
    pressureHpa: 1017,
    cloudPct: 0,
    weatherCode: 0,
    ...overrides,
  };
}

interface ForecastOptions extends Partial<ForecastCache> {
  location?: Location;
  /** The forecast covers the date before `date`, and `dayCount` dates from `date` on. */
  date?: string;
  dayCount?: number;
  getHourOverrides?: (timestamp: number) => Partial<WeatherHour>;
}

/** Returns a calm, dry forecast with constant values unless `getHourOverrides` changes them. */
export function buildForecast({
  location = buildLocation(),
  date = '2027-10-09',
  dayCount = 2,
  getHourOverrides = () => ({}),
  ...overrides
}: ForecastOptions = {}): ForecastCache {
  const { start } = getDateRange(location.timeZone, addDays(date, -1));
  const { end } = getDateRange(location.timeZone, addDays(date, dayCount - 1));
  const hourCount = (end - start) / MS_PER_HOUR;
  return {
    locationId: location.id,
    fetchedAt: `${date}T13:40:00.000Z`,
    elevationM: 300,
    hours: Array.from({ length: hourCount }, (_, index) => {
      const timestamp = start + index * MS_PER_HOUR;
      return buildWeatherHour({
        locationId: location.id,
        time: formatIsoDateTime(timestamp),
        ...getHourOverrides(timestamp),
      });
    }),
    ...overrides,
  };
}
