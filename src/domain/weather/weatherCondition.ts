import type { WeatherValues } from '../../types/weather';

export type WeatherCondition =
  | 'clear'
  | 'partlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'showers'
  | 'snow'
  | 'thunderstorm';

/** WMO weather interpretation codes, ascending by the highest code of each condition. */
const CODE_RANGES: readonly { maxCode: number; condition: WeatherCondition }[] =
  [
    { maxCode: 1, condition: 'clear' },
    { maxCode: 2, condition: 'partlyCloudy' },
    { maxCode: 44, condition: 'cloudy' },
    { maxCode: 48, condition: 'fog' },
    { maxCode: 57, condition: 'drizzle' },
    { maxCode: 67, condition: 'rain' },
    { maxCode: 77, condition: 'snow' },
    { maxCode: 82, condition: 'showers' },
    { maxCode: 94, condition: 'snow' },
    { maxCode: 99, condition: 'thunderstorm' },
  ];

/** Returns null for a missing or unknown `weatherCode`. */
export function getWeatherCondition({
  weatherCode,
}: Pick<WeatherValues, 'weatherCode'>): WeatherCondition | null {
  if (weatherCode === null) {
    return null;
  }
  const range = CODE_RANGES.find(({ maxCode }) => weatherCode <= maxCode);
  return range?.condition ?? null;
}
